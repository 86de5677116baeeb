import { foldText } from './folding.js';
import { toPlainText } from './markdown.js';

/** What a reader sees of an item, folded. No query holds a line break, so none spans two parts. */
export const toSearchText = ({ title, body, translation, format, captions = [] }) =>
    [{ title, body }, translation]
        .flatMap((version) => (version ? [version.title, toPlainText(version.body, format)] : []))
        .concat(captions)
        .map(foldText)
        .join('\n');
