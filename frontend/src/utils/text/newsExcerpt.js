import { findMatches, foldText } from '../../../../common/folding';
import { toPlainText } from '../../../../common/markdown';
import { listNewsTexts } from '../../../../common/newsSearch';
import { clipText } from '../../../../common/text';

// Enough characters to fill a card's two lines at any width.
const EXCERPT_LENGTH = 260;

// So few that the match is on a narrow card's first two lines.
const LEAD_LENGTH = 20;
const UNFINISHED_LINE = /([^\p{P}\s])\s*\n\s*(?=\S)/gu;

const toOneLine = (text) => clipText(text.replace(/\s+/g, ' '), EXCERPT_LENGTH);

const startNear = (text, query) => {
    const start = findMatches(text, query)[0]?.start ?? 0;
    if (start <= LEAD_LENGTH) return text;
    const gap = text.slice(start - LEAD_LENGTH, start).search(/\s/);
    return `… ${text.slice(gap < 0 ? start : start - LEAD_LENGTH + gap)}`;
};

/**
 * The lines under a card's title, for the `body` that is shown. With a `query` they start near its
 * match, which may be in the other language or a caption, unless that title shows why it was found.
 */
export const excerptNews = (item, { title, body }, query) => {
    const own = toPlainText(body, item.format);
    const hasMatch = (text) => foldText(text).includes(foldText(query).trim());
    const found = query && [own, title, ...listNewsTexts(item)].find(hasMatch);
    if (found && found !== title) return toOneLine(startNear(found, query));
    // Without the dots, a heading or a list would run into the next sentence.
    return toOneLine(item.format === 'markdown' ? own.replace(UNFINISHED_LINE, '$1 · ') : own);
};
