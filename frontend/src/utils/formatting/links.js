import { escapeMarkdown, toPlainText } from '../../../../common/markdown';
import { accept, chain, email, opaque, refuse } from '../../../../common/rules';

import { LINK } from './emphasis';
import { readLines, replaceRange } from './lines';

const WEB_ADDRESS = /^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#].*)?$/i;

const percentEncode = (sign) => `%${sign.charCodeAt(0).toString(16)}`;

/** A web or email address as people type it, as a link's target. */
export const linkAddress = chain(opaque, (input) => {
    const typed = input.replace(/\p{Cf}/gu, '').trim();
    const match = WEB_ADDRESS.exec(typed);
    if (match) {
        const address = match[1] ? typed : `https://${typed}`;
        return accept(address.replace(/[ ()<>\\]/g, percentEncode));
    }
    const { value } = email(typed.replace(/^mailto:/i, ''));
    return value ? accept(`mailto:${value}`) : refuse('link');
});

export const findLink = ({ text, start, end }) =>
    [...text.matchAll(LINK)]
        .map(({ 0: whole, 1: label, 2: address, index }) => ({
            start: index,
            end: index + whole.length,
            label,
            address,
        }))
        .find(
            (link) => link.start <= start && end <= link.end && start < link.end && end > link.start
        );

// A link cannot leave its line, and the spaces and asterisks around its words stay outside it.
const findWords = (body) => {
    const line = readLines(body).find(({ isSelected }) => isSelected);
    const from = Math.max(body.start, line.at);
    const selected = body.text.slice(from, Math.max(from, Math.min(body.end, line.end)));
    const [, before, label] = /^([\s*]*)(.*?)(?:\s|(?<!\\)\*)*$/s.exec(selected);
    const start = from + before.length;
    return { start, end: start + label.length, label };
};

/** The `name` and `address` of the link at the selection, or those that a new one starts from. */
export const readLink = (body) => {
    const { label, address } = findLink(body) ?? findWords(body);
    const name = toPlainText(label, 'markdown');
    if (address) return { name, address, isNew: false };
    return { ...(linkAddress(name).value ? { name: '', address: name } : { name }), isNew: true };
};

const put = (body, range, inserted) => {
    const caret = range.start + inserted.length;
    return { text: replaceRange(body.text, range, inserted), start: caret, end: caret };
};

export const setLink = (body, { name, address }) => {
    const range = findLink(body) ?? findWords(body);
    const label = escapeMarkdown(name ?? address.replace(/^mailto:/, '')).replaceAll(']', '\\]');
    const link = `[${label}](${address})`;
    // Straight after "!" it would be read as a picture.
    return body.text[range.start - 1] === '!'
        ? put(body, { ...range, start: range.start - 1 }, `\\!${link}`)
        : put(body, range, link);
};

export const removeLink = (body) => {
    const link = findLink(body);
    return put(body, link, link.label);
};
