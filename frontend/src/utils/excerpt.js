import { findMatches } from '../../../common/folding';

const REACH = { characters: 100, lines: 2 };
const SPACE = /\s/;

// It ends at a space, so that no link is cut and leads elsewhere.
const findEdge = (text, from, step) => {
    let [at, lines] = [from, 0];
    for (; text[at] !== undefined; at += step) {
        if (text[at] === '\n') lines += 1;
        const isFar = lines > REACH.lines || Math.abs(at - from) > REACH.characters;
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
