import { foldText } from './folding.js';
import { clipText } from './text.js';

const QUOTE_LENGTH = 120;

const getWords = ({ text, fileName, poll }) => [text, fileName, poll?.question].filter(Boolean);

// A poll that is being sent has bare labels.
const getLabels = ({ poll }) => poll?.options.map((option) => option.label ?? option) ?? [];

/** What search looks in, a line each: the text or caption, file name, question and options. */
export const getSearchableText = (message) =>
    [...getWords(message), ...getLabels(message)].map(foldText).join('\n');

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
