import { NEIGHBOUR } from './exampleRoom';

/** The message with this seq as the server sends it: the neighbour's, unless `content` differs. */
export const serverMessage = (seq, { sender = NEIGHBOUR, ...content } = {}) => ({
    id: `${seq.toString(16).padStart(2, '0').slice(-2)}000000-0000-4000-8000-${String(seq).padStart(12, '0')}`,
    clientId: `client-${seq}`,
    seq,
    rev: seq,
    sender,
    senderId: sender.id,
    type: 'text',
    text: `Note ${seq}`,
    media: null,
    poll: null,
    replyToId: null,
    replyTo: null,
    reactions: [],
    albumId: null,
    mentionIds: [],
    createdAt: '2027-01-01T12:00:00.000Z',
    editedAt: null,
    pinnedAt: null,
    deletedAt: null,
    ...content,
});

/** That message once it is removed. */
export const removedMessage = (seq, overrides) =>
    serverMessage(seq, { text: null, deletedAt: '2027-01-02T12:00:00.000Z', ...overrides });

/** A page with `items`, which are given oldest first. */
export const serverPage = (items, overrides) => ({
    items: [...items].reverse(),
    nextCursor: null,
    pins: [],
    epoch: 'example',
    rev: items.at(-1)?.rev ?? 0,
    lastReadSeq: 0,
    unreadCount: 0,
    ...overrides,
});

export const serverMessages = (first, last, getContent = () => ({})) =>
    Array.from({ length: last - first + 1 }, (_, index) =>
        serverMessage(first + index, getContent(first + index))
    );
