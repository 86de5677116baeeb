import MarkdownIt from 'markdown-it';

import { OPENABLE_LINK } from './text.js';

// What is not listed, such as HTML, entities and code, stays as it was typed.
const parser = new MarkdownIt('zero').enable([
    'heading',
    'list',
    'blockquote',
    'emphasis',
    'link',
    'image',
    'newline',
    'escape',
]);
parser.validateLink = (address) => OPENABLE_LINK.test(address);

/** Whether the asterisk `at` this place is a times sign, as in 2*3. */
export const isTimesSign = (text, at) => at > 0 && /^\p{N}\*\p{N}/u.test(text.slice(at - 1));

// Editors paste addresses, handles and sums, which Markdown's own rules would cut signs out of.
parser.inline.State = class extends parser.inline.State {
    scanDelims(at, isAsterisk) {
        const run = super.scanDelims(at, isAsterisk);
        const allow = (opens, closes) => ({ ...run, can_open: opens, can_close: closes });
        if (!isAsterisk) {
            const startsWord = at === 0 || /[\s(["«“*]/.test(this.src[at - 1]);
            return allow(run.can_open && startsWord, run.can_close);
        }
        if (isTimesSign(this.src, at)) return allow(false, false);
        // Also "**word **" and "و**«نص»**". Beside "***", only Markdown's rules can tell the pairs.
        return run.length === 2 && !this.src.includes('***') ? allow(true, true) : run;
    }
};

// Markdown would draw an unmarked line into the list or quote above it.
parser.block.ruler.push(
    'unmarked_line',
    ({ parentType, sCount, blkIndent }, line, _end, isAsked) =>
        isAsked && (parentType === 'blockquote' || sCount[line] < blkIndent),
    { alt: ['paragraph', 'blockquote'] }
);

// "* * *" would be three empty lists.
const DIVIDERS = /^[-*](?=( +[-*])+ *$)/gm;

// An underscore inside a word is no mark. Safari 15 has no lookbehind to say so.
const INLINE_MARKS = /[\p{L}\p{N}]_(?=[\p{L}\p{N}])|([\\*[_])/gu;
const LINE_MARKS = /^([ \t]*)(>|(?:#{1,6}|[-+])(?=\s|$))/gm;
const LINE_NUMBERS = /^([ \t]*\d{1,9})([.)](?=\s|$))/gm;

const getText = (token) => {
    if (token.type.endsWith('break')) return '\n';
    if (token.type !== 'image') return token.content;
    return `![${token.content}](${parser.normalizeLinkText(token.attrGet('src'))})`;
};

const readSpans = (tokens) => {
    const spans = [];
    const depths = { strong: 0, em: 0 };
    let href = null;
    for (const token of tokens) {
        if (token.tag === 'a') href = token.attrGet('href');
        else if (token.nesting !== 0) depths[token.tag] += token.nesting;
        else {
            const marks = { isBold: depths.strong > 0, isItalic: depths.em > 0, href };
            const last = spans.at(-1);
            const text = getText(token);
            if (last && Object.keys(marks).every((key) => last[key] === marks[key])) {
                last.text += text;
            } else if (text) spans.push({ text, ...marks });
        }
    }
    return spans;
};

const OPENERS = {
    paragraph_open: () => ({ type: 'paragraph' }),
    heading_open: ({ markup }) => ({ type: 'heading', level: markup.length }),
    blockquote_open: () => ({ type: 'quote', blocks: [] }),
    bullet_list_open: () => ({ type: 'list', blocks: [] }),
    ordered_list_open: () => ({ type: 'list', blocks: [] }),
    list_item_open: ({ info }) => ({
        type: 'item',
        number: info ? Number(info) : null,
        blocks: [],
    }),
};

// Numbers stay as typed, since they may be days or ranks, unless a new line has repeated one.
const renumber = (items) => {
    const [{ number: first }] = items;
    if (new Set(items.map(({ number }) => number)).size === items.length) return;
    items.forEach((item, at) => (item.number = first + at));
};

/**
 * A paragraph and a heading (with its `level`) have `spans` of `{ text, isBold, isItalic, href }`.
 * A quote, a list and a list's item (with its `number`, or null) have `blocks`.
 */
export const parseMarkdown = (body) => {
    const open = [{ blocks: [] }];
    for (const token of parser.parse(body.replace(DIVIDERS, '\\$&'), {})) {
        if (token.type === 'ordered_list_close') renumber(open.at(-1).blocks);
        if (token.nesting < 0) open.pop();
        else if (token.nesting === 0) open.at(-1).spans = readSpans(token.children);
        else {
            const block = OPENERS[token.type](token);
            open.at(-1).blocks.push(block);
            open.push(block);
        }
    }
    return open[0].blocks;
};

export const getBlockText = ({ spans, blocks }) =>
    spans ? spans.map(({ text }) => text).join('') : blocks.map(getBlockText).join('\n');

/** A body's words without its symbols, with a line for each block. */
export const toPlainText = (body, format) =>
    format === 'markdown' ? getBlockText({ blocks: parseMarkdown(body) }) : body;

/** Markdown that reads as this plain text does. It is longer by a backslash for each symbol. */
export const escapeMarkdown = (text) =>
    text
        .replace(INLINE_MARKS, (found, mark) => (mark ? `\\${mark}` : found))
        .replace(LINE_MARKS, '$1\\$2')
        .replace(LINE_NUMBERS, '$1\\$2');
