// A body that is being written is `{ text, start, end }`: its Markdown and the selection in it.

const PREFIXES = {
    heading: /^ *#{1,6} +/,
    bullets: /^ *[-+*][ \t]+/,
    numbers: /^ *\d{1,9}[.)][ \t]+/,
    quote: /^ *> */,
};

// As a word processor's list is pasted. It is no list yet, but makes way for one.
const PASTED_BULLET = /^ *[•·▪][ \t]+/;

const toLine = (text, start) => {
    const block = Object.keys(PREFIXES).find((name) => PREFIXES[name].test(text));
    const prefix = (PREFIXES[block] ?? PASTED_BULLET).exec(text)?.[0] ?? '';
    const content = text.slice(prefix.length);
    return { block, prefix, content, start, at: start + prefix.length, end: start + text.length };
};

/** Each line's `block` and its `prefix`, the `content` that begins `at`, and whether it `isSelected`. */
export const readLines = ({ text, start, end }) => {
    // A selection that reaches just past a line break leaves the next line out.
    const last = end > start && text[end - 1] === '\n' ? end - 1 : end;
    const first = last > start && text[start] === '\n' ? start + 1 : start;
    let offset = 0;
    return text.split('\n').map((each) => {
        const line = toLine(each, offset);
        offset = line.end + 1;
        return { ...line, isSelected: line.end >= first && line.start <= last };
    });
};

export const replaceRange = (text, { start, end }, inserted) =>
    text.slice(0, start) + inserted + text.slice(end);

// Blank lines between paragraphs are passed over.
const listTargets = (lines) => {
    const selected = lines.filter(({ isSelected }) => isSelected);
    const written = selected.filter(({ block, content }) => block || content.trim());
    return written.length > 0 ? written : selected.slice(0, 1);
};

export const hasBlock = (body, block) =>
    listTargets(readLines(body)).every((line) => line.block === block);

const getPrefix = (block, before) => {
    if (block !== 'numbers') return { heading: '## ', bullets: '- ', quote: '> ' }[block] ?? '';
    return `${before?.block === 'numbers' ? parseInt(before.prefix, 10) + 1 : 1}. `;
};

// Other readers of Markdown would draw a plain line into the list or quote above it.
const needsGap = (above, below) =>
    above?.block && above.block !== 'heading' && !below.block && below.content.trim();

/** Makes the selected lines a heading, bullets, numbers or a quote, or plain if all are that. */
export const toggleBlock = (body, wanted) => {
    const block = hasBlock(body, wanted) ? undefined : wanted;
    const lines = readLines(body);
    const targets = listTargets(lines);
    const result = { text: '' };
    let above = null;
    let lastWritten = null;
    for (const line of lines) {
        const isTarget = targets.includes(line);
        const changed = isTarget ? { block, prefix: getPrefix(block, lastWritten) } : {};
        const next = { ...line, ...changed, isTarget };
        if (above) {
            result.text += (isTarget || above.isTarget) && needsGap(above, next) ? '\n\n' : '\n';
        }
        result.text += next.prefix;
        for (const edge of ['start', 'end']) {
            if (body[edge] < line.start || body[edge] > line.end) continue;
            result[edge] = result.text.length + Math.max(0, body[edge] - line.at);
        }
        result.text += next.content;
        above = next;
        if (next.block || next.content.trim()) lastWritten = next;
    }
    return result;
};

/** Puts `inserted` in place of a `range` of the body, with the caret after it. */
export const insert = (body, range, inserted) => {
    const caret = range.start + inserted.length;
    return { text: replaceRange(body.text, range, inserted), start: caret, end: caret };
};

/**
 * The body if `text` is it with Enter pressed where that takes more than a line break, or else null.
 * A list or a quote goes on, and ends on an empty line. Bold and italic end with their line.
 */
export const breakLine = (body, text) => {
    if (text !== replaceRange(body.text, body, '\n')) return null;
    const line = readLines(body).find(({ end }) => end >= body.start);
    const goesOn = line.block && line.block !== 'heading' && body.start >= line.at;
    const next = `\n${goesOn ? getPrefix(line.block, line) : ''}`;
    const rest = body.start === body.end ? body.text.slice(body.end, line.end) : '';
    const isClosing = body.start > line.at && /^\*+$/.test(rest);
    if (isClosing) return insert(body, { start: line.end, end: line.end }, next);
    if (!goesOn) return null;
    return line.content.trim() ? insert(body, body, next) : insert(body, line, '\n');
};
