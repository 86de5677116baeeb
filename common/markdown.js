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
    bullet_list_open: () => ({ type: 'list', start: null, blocks: [] }),
    ordered_list_open: (token) => ({
        type: 'list',
        start: Number(token.attrGet('start') ?? 1),
        blocks: [],
    }),
    list_item_open: () => ({ type: 'item', blocks: [] }),
};

/**
 * A paragraph and a heading (with its `level`) have `spans` of `{ text, isBold, isItalic, href }`.
 * A quote, a list (with the number at its `start`, or null) and a list's item have `blocks`.
 */
export const parseMarkdown = (body) => {
    const open = [{ blocks: [] }];
    for (const token of parser.parse(body, {})) {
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
