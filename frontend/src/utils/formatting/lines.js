// A body that is being written is `{ text, start, end }`: its Markdown and the selection in it.

const PREFIXES = {
    heading: /^ *#{1,6} +/,
    bullets: /^ *[-+*] +/,
    numbers: /^ *\d{1,9}[.)] +/,
    quote: /^ *> */,
};

const toLine = (text, start) => {
    const block = Object.keys(PREFIXES).find((name) => PREFIXES[name].test(text));
    const prefix = block ? PREFIXES[block].exec(text)[0] : '';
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

// Markdown would draw a plain line into the list or quote above it.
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

/**
 * The body if `text` is it with Enter pressed in a list or a quote, or else null. The next line
 * takes the same mark, and Enter on an empty one ends the list.
 */
export const continueBlock = (body, text) => {
    if (text !== replaceRange(body.text, body, '\n')) return null;
    const line = readLines(body).find(({ end }) => end >= body.start);
    if (!line.block || line.block === 'heading' || body.start < line.at) return null;
    const [range, inserted] = line.content.trim()
        ? [body, `\n${getPrefix(line.block, line)}`]
        : [line, '\n'];
    const caret = range.start + inserted.length;
    return { text: replaceRange(body.text, range, inserted), start: caret, end: caret };
};
