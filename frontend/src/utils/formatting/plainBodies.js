import { escapeMarkdown } from '../../../../common/markdown';

/** A plain body as Markdown that reads the same, with the same words selected. */
export const toMarkdownBody = ({ text: plain, start, end }) => {
    const text = escapeMarkdown(plain);
    // Escaping only adds backslashes, so each sign of the plain text is found again in turn.
    const follow = (position) =>
        plain
            .slice(0, position)
            .split('')
            .reduce((at, sign) => text.indexOf(sign, at) + 1, 0);
    return { text, start: follow(start), end: follow(end) };
};
