// A row is a message as screens show it: with its sender, its quote and the member's pending
// changes. It is built again only when one of those changes, so lists can skip the others.
import { quoteMessage } from '../../../../common/messageWords';
import { keepsName } from '../../utils/media/shownMedia';
import { isSameList } from '../memoizing';
import { isFromBlocked } from '../safety/blockSelectors';

import { pickPerson, toMessageRecord } from './messageRecords';
import { withPendingChanges } from './pendingChanges';
import { findById, findQuote } from './roomTables';

const NONE = [];

const createMemory = () => {
    const built = new WeakMap();
    return (source, parts, build) => {
        const last = built.get(source);
        if (last && isSameList(last.parts, parts)) return last.value;
        const value = build();
        built.set(source, { parts, value });
        return value;
    };
};

const reuseRow = createMemory();
const reuseQuote = createMemory();
const reuseBucket = createMemory();
const reuseReferences = createMemory();

const findSender = ({ room, account }, id) => {
    const known = room.people[id];
    return known ? known.person : id === account?.id ? account : null;
};

const describeSender = (context, message) => {
    const sender = findSender(context, message.senderId);
    return {
        sender: sender && pickPerson(sender),
        senderId: sender && sender.id,
        isBlocked: isFromBlocked(context.blocked, message),
    };
};

const listSenderParts = (context, message) => [
    findSender(context, message.senderId),
    isFromBlocked(context.blocked, message),
];

export const toQuote = (context, id) => {
    const source = id && (findQuote(context.room, id) ?? findById(context.room, id));
    if (!source) return null;
    const changes = context.changes[id] ?? NONE;
    return reuseQuote(source, [...listSenderParts(context, source), ...changes], () => ({
        ...quoteMessage(withPendingChanges({ reactions: NONE, ...source }, changes)),
        ...describeSender(context, source),
    }));
};

const listMentioned = (context, { mentionIds }) =>
    mentionIds?.length > 0 ? mentionIds.flatMap((id) => findSender(context, id) ?? []) : NONE;

/** Why another's message concerns the member: 'mention', 'reply' or null. */
const findConcern = ({ account, blocked }, message, replyTo) => {
    if (!account || message.senderId === account.id || isFromBlocked(blocked, message)) return null;
    if (message.mentionIds?.includes(account.id)) return 'mention';
    return message.replyToId && replyTo?.senderId === account.id ? 'reply' : null;
};

const assemble = (context, { revs: _, myOptionIds, ...message }, replyTo) => {
    const isOwn = message.senderId === context.account?.id;
    return {
        ...message,
        ...describeSender(context, message),
        key: isOwn ? message.clientId : message.id,
        isOwn,
        concern: findConcern(context, message, replyTo),
        mentioned: listMentioned(context, message),
        poll: message.poll && { ...message.poll, myOptionIds },
        replyTo: message.replyToId && replyTo,
        saved: Boolean(message.savedAt),
    };
};

// An edit that was made before the message was sent names it by its clientId.
const listChanges = ({ changes }, { id, clientId }) =>
    changes[clientId] ? [...changes[clientId], ...(changes[id] ?? NONE)] : (changes[id] ?? NONE);

/** `context` is `{ room, account, blocked, changes }`, the last two by id. */
export const toRow = (context, message) => {
    const savedAt = context.room.savedAt[message.id] ?? null;
    const changes = listChanges(context, message);
    const replyTo = toQuote(context, message.replyToId);
    const people = [...listSenderParts(context, message), ...listMentioned(context, message)];
    return reuseRow(message, [savedAt, replyTo, ...people, ...changes], () => ({
        ...assemble(context, withPendingChanges({ ...message, savedAt }, changes), replyTo),
        localStatus: 'sent',
        failure: null,
        attachment: null,
    }));
};

const findReferences = (room, bucket) =>
    reuseReferences(bucket, NONE, () => {
        const messages = Object.values(bucket);
        const quotedIds = messages.flatMap(({ replyToId }) => replyToId ?? []);
        const authored = [...messages, ...quotedIds.flatMap((id) => findQuote(room, id) ?? [])];
        return {
            quotedIds,
            messageIds: new Set([
                ...messages.flatMap(({ id, clientId }) => [id, clientId]),
                ...quotedIds,
            ]),
            personIds: [
                ...new Set(
                    authored.flatMap(({ senderId, mentionIds }) => [
                        senderId,
                        ...(mentionIds ?? NONE),
                    ])
                ),
            ],
        };
    });

/** The rows of one bucket of the table. Its messages are not looked at unless it may have changed. */
export const toBucketRows = (context, bucket) => {
    const { room, account, blocked, changes } = context;
    const { quotedIds, messageIds, personIds } = findReferences(room, bucket);
    const parts = [
        account,
        blocked,
        room.savedAt,
        ...personIds.map((id) => room.people[id]),
        ...quotedIds.map((id) => findQuote(room, id)),
        ...Object.keys(changes).flatMap((id) => (messageIds.has(id) ? changes[id] : NONE)),
    ];
    return reuseBucket(bucket, parts, () =>
        Object.values(bucket).map((message) => toRow(context, message))
    );
};

const draftPoll = ({ options, ...poll }) => ({
    ...poll,
    voterCount: 0,
    options: options.map((label, index) => ({ id: String(index), label, votes: 0 })),
});

const draftMessage = ({ payload, queuedAt, attachment }, senderId) =>
    toMessageRecord({
        albumId: null,
        mentionIds: [],
        ...payload,
        id: null,
        seq: null,
        senderId,
        text: payload.text ?? null,
        poll: payload.poll && draftPoll(payload.poll),
        media: null,
        mediaUrl: null,
        mediaDurationSec: attachment?.file.durationSec
            ? Math.round(attachment.file.durationSec)
            : null,
        fileName: attachment && keepsName(attachment) ? attachment.file.name : null,
        fileSize: attachment?.file.size ?? null,
        reactions: [],
        createdAt: queuedAt,
        editedAt: null,
        pinnedAt: null,
        deletedAt: null,
        savedAt: null,
    });

export const toUnsentRow = (context, item, attachment = null) => {
    const senderId = context.account?.id;
    const replyTo = toQuote(context, item.payload.replyToId);
    return reuseRow(item, [attachment, replyTo, findSender(context, senderId)], () => ({
        ...assemble(context, draftMessage(item, senderId), replyTo),
        localStatus: item.failure ? 'failed' : 'pending',
        failure: item.failure,
        attachment,
    }));
};
