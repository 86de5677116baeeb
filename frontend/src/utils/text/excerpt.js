import { findMatches } from '../../../../common/folding';
import { clipText } from '../../../../common/text';

const AROUND_MATCH = { characters: 100, lines: 2 };
const SPACE = /\s/;

// The gap between the two keeps "Read more" from hiding just a line.
const UNFOLDED = { characters: 900, lines: 18 };
const OPENING = { characters: 500, lines: 10 };
const LAST_WORD = /\s\S{0,100}$/;

// It ends at a space, so that no link is cut and leads elsewhere.
const findEdge = (text, from, step) => {
    let [at, lines] = [from, 0];
    for (; text[at] !== undefined; at += step) {
        if (text[at] === '\n') lines += 1;
        const isFar = lines > AROUND_MATCH.lines || Math.abs(at - from) > AROUND_MATCH.characters;
        if (isFar && SPACE.test(text[at])) break;
    }
    return at;
};

/** The few lines of a long `text` around the first match of `query`. */
export const excerptMatch = (text, query) => {
    const [match = { start: 0, end: 0 }] = findMatches(text, query);
    const start = findEdge(text, match.start - 1, -1) + 1;
    const end = findEdge(text, match.end, 1);
    return [start > 0 && '…', text.slice(start, end).trim(), end < text.length && '…']
        .filter(Boolean)
        .join(' ');
};

const takeStart = (text, { characters, lines }) =>
    clipText(text.split('\n', lines).join('\n'), characters);

/** A long text's `opening`, and whether that `cutsWord`. Null if the text is short enough to show. */
export const findOpening = (text) => {
    if (takeStart(text, UNFOLDED) === text) return null;
    const start = takeStart(text, OPENING);
    const end = SPACE.test(text[start.length]) ? start.length : start.search(LAST_WORD);
    return { opening: `${(end > 0 ? start.slice(0, end) : start).trimEnd()} …`, cutsWord: end < 0 };
};

/** At most three blank lines in a row, so that nobody has to scroll through nothing. */
export const squeezeBlankLines = (text) => text.replace(/\n(?:[^\S\n]*\n){4,}/g, '\n\n\n\n');
