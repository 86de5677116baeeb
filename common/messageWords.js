import { foldText } from './folding.js';
import { clipText } from './text.js';

const QUOTE_LENGTH = 120;

const getWords = ({ text, fileName, poll }) => [text, fileName, poll?.question].filter(Boolean);

/** What search looks in: the text or caption, the file's name and the poll's question. */
export const getSearchableText = (message) => getWords(message).map(foldText).join('\n');

/** The short `replyTo` form of a message. */
export const quoteMessage = (message) => ({
    id: message.id,
    seq: message.seq,
    senderId: message.senderId,
    sender: message.sender,
    type: message.type,
    text: message.deletedAt ? null : clipText(getWords(message)[0] ?? '', QUOTE_LENGTH) || null,
    deletedAt: message.deletedAt,
});
