import { findWord, isVisible, readAtoms, writeAtoms } from './emphasis';
import { readLines, replaceRange } from './lines';

// With nothing selected, a mark acts on the word at the caret.
const readSelected = (body) =>
    readLines(body)
        .filter(({ isSelected }) => isSelected)
        .map((line) => {
            const [from, to] = [body.start - line.at, body.end - line.at];
            const atoms = readAtoms(line.content, from);
            const chosen =
                from === to
                    ? findWord(atoms, from)
                    : atoms.filter(({ start, end }) => end > from && start < to);
            const previous = atoms.findLast(({ end }) => end <= from);
            return { ...line, atoms, chosen, previous };
        });

const listVisible = (lines) => lines.flatMap(({ chosen }) => chosen).filter(isVisible);

// Punctuation at an edge may have had to stay outside, so only the words count if there are any.
const isMarked = (atoms, mark) => {
    const words = atoms.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
    return atoms.length > 0 && (words.length > 0 ? words : atoms).every((atom) => atom[mark]);
};

// As after choosing Bold and typing: the same button then ends it.
const isAtEndOfMark = (body, [{ previous, at }], mark) =>
    body.start === body.end &&
    previous?.[mark] &&
    at + previous.end === body.start &&
    body.text[body.start] === '*';

/** Whether what is selected is `bold` or `italic`. */
export const hasMark = (body, mark) => {
    const lines = readSelected(body);
    return Boolean(isAtEndOfMark(body, lines, mark)) || isMarked(listVisible(lines), mark);
};

const rewrite = (body, lines) => {
    const places = new Map();
    let { text } = body;
    for (const { atoms, at, end } of lines) {
        const shift = text.length - body.text.length;
        const written = writeAtoms(atoms);
        text = replaceRange(text, { start: at + shift, end: end + shift }, written.line);
        for (const [atom, place] of written.places) {
            places.set(atom, { start: at + shift + place.start, end: at + shift + place.end });
        }
    }
    return { text, places };
};

const keepCaret = (body, [line]) => {
    const { text, places } = rewrite(body, [line]);
    const next = line.atoms[line.atoms.indexOf(line.previous) + 1];
    const caret = next ? places.get(next).start : line.end + text.length - body.text.length;
    return { text, start: caret, end: caret };
};

/** Sets or clears `bold` or `italic`. Where there is no word, it adds the `sample`, selected. */
export const toggleMark = (body, mark, sample) => {
    const lines = readSelected(body);
    if (isAtEndOfMark(body, lines, mark)) return keepCaret(body, lines);

    const visible = listVisible(lines);
    if (visible.length === 0) {
        const start = Math.max(body.end, lines.at(-1).at);
        const text = replaceRange(body.text, { start, end: start }, sample);
        return toggleMark({ text, start, end: start + sample.length }, mark);
    }

    const isOn = !isMarked(visible, mark);
    lines.flatMap(({ chosen }) => chosen).forEach((atom) => (atom[mark] = isOn));
    if (body.start === body.end) return keepCaret(body, lines);
    const { text, places } = rewrite(body, lines);
    return { text, start: places.get(visible[0]).start, end: places.get(visible.at(-1)).end };
};
