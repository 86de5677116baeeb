import { find } from 'linkifyjs';

import { findMatches } from '../../../../common/folding';
import { dropDirectionOverrides, findTextDirection, OPENABLE_LINK } from '../../../../common/text';

import { findMentions } from './mentions';
import { findPhoneNumbers } from './phoneNumbers';
import { cutAt } from './textRanges';

// Linkify takes Arabic punctuation after an address to be part of it.
const ARABIC_PUNCTUATION = /[،؛؟«»]/g;

export const findLinks = (text) =>
    find(text.replace(ARABIC_PUNCTUATION, ' '), { defaultProtocol: 'https' }).filter(({ href }) =>
        OPENABLE_LINK.test(href)
    );

const addPhoneNumbers = (links, text) => {
    const isOutsideLinks = ({ start, end }) =>
        links.every((link) => end <= link.start || link.end <= start);
    const numbers = findPhoneNumbers(text).filter(isOutsideLinks);
    return [...links, ...numbers].sort((one, other) => one.start - other.start);
};

/** Cuts a text into `{ href?, isPhoneNumber, pieces }`, and those into `{ text, isMatch, person? }`. */
export const splitIntoParts = (written, { query, hasLinks, mentioned }) => {
    const plain = dropDirectionOverrides(written);
    const links = hasLinks ? findLinks(plain) : [];
    // An override in or before a link would show another address than the one that opens.
    const text = links.length > 0 ? plain : written;
    const matches = query ? findMatches(text, query) : [];
    const marks = [...matches, ...(mentioned?.length > 0 ? findMentions(text, mentioned) : [])];
    const ranges = addPhoneNumbers(links, text);
    return cutAt(ranges, 0, text.length).map((part) => ({
        href: part.range?.href,
        isPhoneNumber: Boolean(part.range && !part.range.href),
        pieces: cutAt(marks, part.start, part.end).map(({ start, end, range }) => ({
            text: text.slice(start, end),
            isMatch: Boolean(range && !range.person),
            person: range?.person,
        })),
    }));
};

/** A text's direction. The names of the `mentioned` decide it only where there are no other words. */
export const findWordsDirection = (text, mentioned) => {
    const words = cutAt(findMentions(text, mentioned ?? []), 0, text.length)
        .filter(({ range }) => !range)
        .map(({ start, end }) => text.slice(start, end));
    return findTextDirection(words.join('')) ?? findTextDirection(text);
};

/** Cuts a text between lines that run in different directions, and nowhere else. */
export const splitByDirection = (text, mentioned) => {
    const passages = [];
    // Blank lines go with the line after them: a browser draws none at the end of a passage.
    for (const line of text.match(/\s*.+/g)) {
        const direction = findWordsDirection(line, mentioned);
        const last = passages.at(-1);
        if (last && (!direction || direction === findWordsDirection(last, mentioned))) {
            passages[passages.length - 1] += line;
        } else passages.push(line.replace(/^\r?\n/, ''));
    }
    return passages;
};
