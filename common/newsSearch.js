import { foldText } from './folding.js';
import { toPlainText } from './markdown.js';

/** The titles, bodies and captions of an item, as a reader sees them. */
export const listNewsTexts = ({ title, body, translation, format, captions = [] }) =>
    [{ title, body }, translation]
        .flatMap((version) => (version ? [version.title, toPlainText(version.body, format)] : []))
        .concat(captions);

/** Those texts, folded. No query holds a line break, so none spans two of them. */
export const toSearchText = (item) => listNewsTexts(item).map(foldText).join('\n');
