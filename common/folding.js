import { toWesternDigits } from './text.js';

const IGNORED = /[\p{M}\p{Cf}\u0640]/gu;
const SAME_LETTER = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك', ς: 'σ' };

/**
 * The form in which texts are compared by search. Decomposing splits hamza and madda from their
 * alef, so they go with the other marks.
 */
export const foldText = (text) =>
    toWesternDigits(text.normalize('NFKD').toLowerCase().replace(IGNORED, ''))
        .replace(/[ٱىیةکς]/g, (letter) => SAME_LETTER[letter])
        .replace(/\s/g, ' ');

/** Where `query` occurs in `text` once both are folded, as `{ start, end }` offsets in `text`. */
export const findMatches = (text, query) => {
    const wanted = foldText(query).trim();
    if (!wanted) return [];

    let folded = '';
    const origins = [];
    let offset = 0;
    for (const character of text) {
        const part = foldText(character);
        folded += part;
        origins.push(...Array(part.length).fill(offset));
        offset += character.length;
    }

    const matches = [];
    let at = folded.indexOf(wanted);
    while (at >= 0) {
        const after = at + wanted.length;
        const start = origins[at];
        const end = origins[after] ?? text.length;
        if (end > start) matches.push({ start, end });
        at = folded.indexOf(wanted, after);
    }
    return matches;
};
