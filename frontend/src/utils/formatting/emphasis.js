// Bold and italic within one line of Markdown. The line is read into atoms, their marks are
// changed, and it is written again, so that the asterisks stand only where Markdown accepts them.
import { isTimesSign, toPlainText } from '../../../../common/markdown';

const STARS = { bold: 2, italic: 1 };
const MARKS = Object.keys(STARS);

export const LINK = /\[((?:\\.|[^\]\\])*)\]\(((?:https?:\/\/|mailto:)[^\s)]*)\)/giu;

// An atom is never split: a link, an address, an escape, or a letter or emoji with its signs.
const SIGNS = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}]*';
const ATOM = new RegExp(
    `\\*+|${LINK.source}|https?://[^\\s*]+|\\\\[!-/:-@[-\`{-~]|.${SIGNS}(?:\\u200D.${SIGNS})*`,
    'gius'
);

// Left as they are, these would pair with new asterisks, or escape them.
const LOOSE = /^(\*+|\\)$/;

const isSpace = (text = ' ') => /^\s/.test(text);
const isLetter = (text = ' ') => /^[^\s\p{P}\p{S}]/u.test(text);
const isLink = (text) => text.length > 1 && text.startsWith('[');

const listMarks = (run) => MARKS.filter((mark) => run.length & STARS[mark]);

// A pair that typing has left as "*word *" counts too, if the `caret` is still there.
const pairRuns = (line, parts, caret) => {
    const opened = {};
    parts.forEach((part, at) => {
        if (!/^\*{1,3}$/.test(part.text) || isTimesSign(line, part.start)) return;
        const isFree = part.text === '**';
        const closes = isFree || !isSpace(parts[at - 1]?.text) || part.start === caret;
        for (const mark of listMarks(part.text)) {
            const from = opened[mark];
            if (from !== undefined && closes) {
                parts.slice(from + 1, at).forEach((inner) => (inner[mark] = true));
                parts[from].isMarker = part.isMarker = true;
                delete opened[mark];
            } else if (isFree || !isSpace(parts[at + 1]?.text)) opened[mark] = at;
        }
    });
};

/** A line's `{ text, start, end, bold, italic }`, without the asterisks that mark them. */
export const readAtoms = (line, caret) => {
    const parts = [...line.matchAll(ATOM)].map(({ 0: text, index }) => ({
        text,
        start: index,
        end: index + text.length,
    }));
    pairRuns(line, parts, caret);
    return parts.filter(({ isMarker }) => !isMarker);
};

export const isVisible = ({ text }) => !isSpace(text);

/** The atoms of the word that `caret` is in or touches. */
export const findWord = (atoms, caret) => {
    const isPart = (at) => atoms[at] && (isLetter(atoms[at].text) || isLink(atoms[at].text));
    let from = atoms.filter(({ end }) => end <= caret).length;
    let to = from;
    while (isPart(from - 1)) from -= 1;
    while (isPart(to)) to += 1;
    return atoms.slice(from, to);
};

const listRanges = (atoms, mark, cuts = []) =>
    atoms.reduce((ranges, atom, at) => {
        if (!atom[mark]) return ranges;
        if (ranges.at(-1)?.to === at && !cuts.includes(at)) ranges.at(-1).to += 1;
        else ranges.push({ from: at, to: at + 1 });
        return ranges;
    }, []);

// Markdown takes no asterisk inside of which is a space, nor one between a letter outside and
// punctuation inside, as in "و**«نص»**". The edge then moves inwards, or past a link outwards.
const settle = (texts, { from, to }) => {
    const startsBadly = () => !isLetter(texts[from]) && isLetter(texts[from - 1]);
    const endsBadly = () => /[\p{P}\p{S}]$/u.test(texts[to - 1]) && isLetter(texts[to]);
    while (from < to && (isSpace(texts[from]) || startsBadly())) {
        if (!isLink(texts[from])) from += 1;
        else while (isLetter(texts[from - 1])) from -= 1;
    }
    while (from < to && (isSpace(texts[to - 1]) || endsBadly())) {
        if (!isLink(texts[to - 1])) to -= 1;
        else while (isLetter(texts[to])) to += 1;
    }
    return from < to ? { from, to } : [];
};

// Pairs must nest, so italic that runs out of a bold stretch is cut where that ends.
const listCuts = (bolds, italics) =>
    bolds.flatMap((bold) =>
        italics.flatMap(({ from, to }) => [
            ...(from < bold.from && bold.from < to && to < bold.to ? [bold.from] : []),
            ...(bold.from < from && from < bold.to && bold.to < to ? [bold.to] : []),
        ])
    );

const write = (atoms) => {
    const texts = atoms.map(({ text }) => text);
    const toSettled = (mark, cuts) =>
        listRanges(atoms, mark, cuts).flatMap((range) => settle(texts, range));
    const bold = toSettled('bold');
    const ranges = { bold, italic: toSettled('italic', listCuts(bold, toSettled('italic'))) };
    const getStars = (at) =>
        MARKS.flatMap((mark) =>
            ranges[mark]
                .filter(({ from, to }) => from === at || to === at)
                .map(() => '*'.repeat(STARS[mark]))
        ).join('');

    const isMarked = MARKS.some((mark) => ranges[mark].length > 0);
    const places = new Map();
    let line = '';
    atoms.forEach((atom, at) => {
        line += getStars(at);
        const start = line.length;
        line += isMarked && LOOSE.test(atom.text) ? atom.text.replace(/./g, '\\$&') : atom.text;
        places.set(atom, { start, end: line.length });
    });
    return { line: line + getStars(atoms.length), places };
};

const markWholeWords = (atoms) => {
    const words = [[]];
    atoms.forEach((atom) => (isVisible(atom) ? words.at(-1).push(atom) : words.push([])));
    for (const mark of MARKS) {
        const marked = words.filter((word) => word.some((atom) => atom[mark]));
        marked.flat().forEach((atom) => (atom[mark] = true));
    }
    return atoms;
};

const countStars = (text) => text.split('*').length;

/** Gives the `line`, and by atom its `{ start, end }` there. */
export const writeAtoms = (atoms) => {
    const written = write(atoms);
    const bare = atoms.map(({ text }) => text).join('');
    // Markdown cannot tell every meeting of bold and italic inside one word.
    const showsStars = countStars(toPlainText(written.line, 'markdown')) > countStars(bare);
    return showsStars || written.line.includes('****') ? write(markWholeWords(atoms)) : written;
};
