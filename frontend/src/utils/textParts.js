import { find } from 'linkifyjs';

import { findMatches } from '../../../common/folding';
import { findTextDirection } from '../../../common/text';

const OPENABLE = /^(https?:\/\/|mailto:)/i;

// Linkify takes Arabic punctuation after an address to be part of it.
const ARABIC_PUNCTUATION = /[،؛؟«»]/g;

const findLinks = (text) =>
    find(text.replace(ARABIC_PUNCTUATION, ' '), { defaultProtocol: 'https' }).filter(({ href }) =>
        OPENABLE.test(href)
    );

// The stretches from `from` to `to`, each with the range that covers it, if any.
const cutAt = (ranges, from, to) => {
    const edges = ranges.flatMap(({ start, end }) => [start, end]);
    const cuts = [...new Set([from, ...edges.filter((at) => at > from && at < to), to])];
    return cuts.slice(1).map((end, index) => {
        const start = cuts[index];
        return { start, end, range: ranges.find((each) => each.start <= start && end <= each.end) };
    });
};

/** Cuts a text into `{ href?, pieces }` at its links, and those into `{ text, isMatch }`. */
export const splitIntoParts = (text, { query, hasLinks }) => {
    const matches = query ? findMatches(text, query) : [];
    return cutAt(hasLinks ? findLinks(text) : [], 0, text.length).map((part) => ({
        href: part.range?.href,
        pieces: cutAt(matches, part.start, part.end).map(({ start, end, range }) => ({
            text: text.slice(start, end),
            isMatch: Boolean(range),
        })),
    }));
};

/** Cuts a text between lines that run in different directions, and nowhere else. */
export const splitByDirection = (text) => {
    const passages = [];
    // Blank lines go with the line after them: a browser draws none at the end of a passage.
    for (const line of text.match(/\s*.+/g)) {
        const direction = findTextDirection(line);
        const last = passages.at(-1);
        if (last && (!direction || direction === findTextDirection(last))) {
            passages[passages.length - 1] += line;
        } else passages.push(line.replace(/^\r?\n/, ''));
    }
    return passages;
};
