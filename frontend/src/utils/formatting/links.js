import { escapeMarkdown, toPlainText } from '../../../../common/markdown';
import { accept, chain, email, opaque, refuse } from '../../../../common/rules';

import { findWord, isVisible, LINK, readAtoms, writeAtoms } from './emphasis';
import { insert, readLines, replaceRange } from './lines';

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

// A link cannot leave its line, and the spaces around its words stay outside it. A caret stands for
// the word that it is in, unless that is one just typed.
const findWords = (body) => {
    const line = readLines(body).find(({ isSelected }) => isSelected);
    const [from, to] = [body.start - line.at, body.end - line.at];
    const atoms = readAtoms(line.content);
    const word = findWord(atoms, from);
    const isInWord = from === to && word.at(-1)?.end > from;
    const chosen = isInWord ? word : atoms.filter(({ start, end }) => end > from && start < to);
    const [first, last] = [chosen.find(isVisible), chosen.findLast(isVisible)];
    const at = first ? atoms.indexOf(first) : atoms.filter(({ end }) => end <= to).length;
    const words = atoms.slice(at, first ? atoms.indexOf(last) + 1 : at);
    return { line, atoms, at, words, label: words.map(({ text }) => text).join('') };
};

/** The `name` and `address` of the link at the selection, or those that a new one starts from. */
export const readLink = (body) => {
    const { label, address } = findLink(body) ?? findWords(body);
    const name = toPlainText(label, 'markdown');
    if (address) return { name, address, isNew: false };
    return { ...(linkAddress(name).value ? { name: '', address: name } : { name }), isNew: true };
};

export const setLink = (body, { name, address }) => {
    const label = escapeMarkdown(name ?? address.replace(/^mailto:/, '')).replaceAll(']', '\\]');
    const text = `[${label}](${address})`;
    const existing = findLink(body);
    if (existing) return insert(body, existing, text);

    const { line, atoms, at, words } = findWords(body);
    const link = { ...words[0], text };
    // Straight after "!" it would be read as a picture.
    if (atoms[at - 1]?.text === '!') atoms[at - 1].text = '\\!';
    atoms.splice(at, words.length, link);
    const written = writeAtoms(atoms);
    const caret = line.at + written.places.get(link).end;
    const range = { start: line.at, end: line.end };
    return { text: replaceRange(body.text, range, written.line), start: caret, end: caret };
};

export const removeLink = (body) => {
    const link = findLink(body);
    return insert(body, link, link.label);
};
