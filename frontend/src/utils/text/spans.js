import { getBlockText } from '../../../../common/markdown';

import { splitByDirection } from './textParts';

const sliceSpans = (spans, from, to) => {
    let end = 0;
    return spans.flatMap((span) => {
        const start = end;
        end += span.text.length;
        if (end <= from || to <= start) return [];
        return { ...span, text: span.text.slice(Math.max(0, from - start), to - start) };
    });
};

// A link with a bold word in its name is still one link.
const joinRuns = (spans) => {
    const runs = [];
    for (const span of spans) {
        if (runs.at(-1)?.href !== span.href) runs.push({ href: span.href, text: '', spans: [] });
        runs.at(-1).text += span.text;
        runs.at(-1).spans.push(span);
    }
    return runs;
};

/** Cuts Markdown's spans as `splitByDirection` cuts a text, into `{ text, runs: [{ href, text, spans }] }`. */
export const splitSpans = (spans) => {
    const whole = getBlockText({ spans });
    if (whole.trim() === '') return [];
    let end = 0;
    return splitByDirection(whole).map((text) => {
        const start = whole.indexOf(text, end);
        end = start + text.length;
        return { text, runs: joinRuns(sliceSpans(spans, start, end)) };
    });
};
