// How a change to a message looks before the server has it. Each is worked out against the message
// as the server knows it, so it stops counting the moment that it arrives.
import { SENT_EVENTS } from '../../../../common/events';
import { isPollClosed } from '../../../../common/polls';

import { CORRECTION } from './outbox/outboxItems';

const ERASED = {
    text: null,
    mediaUrl: null,
    mediaDurationSec: null,
    fileName: null,
    fileSize: null,
    media: null,
    poll: null,
    replyToId: null,
    reactions: [],
    myOptionIds: [],
    myReaction: null,
    mentionIds: [],
    editedAt: null,
    pinnedAt: null,
};

const withVote = (message, { optionIds }) => {
    const { poll, myOptionIds } = message;
    if (!poll) return message;
    const shift = (isIn) => Number(isIn(optionIds)) - Number(isIn(myOptionIds));
    const options = poll.options.map((option) => ({
        ...option,
        votes: option.votes + shift((ids) => ids.includes(option.id)),
    }));
    const voterCount = poll.voterCount + shift((ids) => ids.length > 0);
    const totals = { ...poll, options, voterCount };
    return { ...message, myOptionIds: optionIds, poll: totals, hasPendingVote: true };
};

export const withReaction = (message, { emoji: chosen }) => {
    const { reactions, myReaction, deletedAt } = message;
    if (deletedAt) return message;
    const isListed = !chosen || reactions.some(({ emoji }) => emoji === chosen);
    const counted = [...reactions, ...(isListed ? [] : [{ emoji: chosen, count: 0 }])].map(
        ({ emoji, count }) => ({
            emoji,
            count: count + Number(emoji === chosen) - Number(emoji === myReaction),
        })
    );
    return { ...message, myReaction: chosen, reactions: counted.filter(({ count }) => count > 0) };
};

const withEdit = (message, { text, mentionIds }, queuedAt) =>
    message.deletedAt || message.text === text
        ? message
        : {
              ...message,
              text,
              mentionIds: mentionIds ?? message.mentionIds,
              editedAt: queuedAt,
              hasPendingEdit: true,
          };

const withPin = (message, { pinned }, queuedAt) => ({
    ...message,
    pinnedAt: pinned && !message.deletedAt ? (message.pinnedAt ?? queuedAt) : null,
});

const withClosedPoll = (message, _, queuedAt) =>
    !message.poll || isPollClosed(message.poll)
        ? message
        : { ...message, poll: { ...message.poll, closesAt: queuedAt } };

const PREVIEWS = {
    [SENT_EVENTS.editMessage]: withEdit,
    [CORRECTION]: withEdit,
    [SENT_EVENTS.pinMessage]: withPin,
    [SENT_EVENTS.closePoll]: withClosedPoll,
    [SENT_EVENTS.votePoll]: withVote,
    [SENT_EVENTS.reactToMessage]: withReaction,
    [SENT_EVENTS.saveMessage]: (message, { saved }, queuedAt) => ({
        ...message,
        savedAt: saved ? (message.savedAt ?? queuedAt) : null,
    }),
    [SENT_EVENTS.deleteMessage]: (message, _, queuedAt) => ({
        ...message,
        ...ERASED,
        deletedAt: message.deletedAt ?? queuedAt,
    }),
};

export const changesMessage = ({ event }) => event in PREVIEWS;

export const withPendingChanges = (message, items) =>
    items.reduce(
        (changed, { event, payload, queuedAt }) => PREVIEWS[event](changed, payload, queuedAt),
        message
    );
