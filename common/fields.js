// The fields of each input, for the app's forms and the server alike.
import { MOST_MENTIONS, NEWS_PICTURES, POLL_OPTIONS, TEXT_LIMITS } from './limits.js';
import {
    accept,
    boolean,
    chain,
    email,
    instant,
    integerWithin,
    knownPassword,
    line,
    listOf,
    newPassword,
    numberWithin,
    oneOf,
    opaque,
    optional,
    paragraphs,
    phone,
    plainLine,
    refuse,
    shape,
    uuid,
    withDefault,
} from './rules.js';
import {
    DEVICE_PLATFORMS,
    LANGUAGES,
    MESSAGE_TYPES,
    NEWS_FORMATS,
    NEWS_LANGUAGES,
    REACTIONS,
    REPEATS,
    REPORT_REASONS,
    ROLES,
} from './vocabulary.js';

const MINUTES_IN_A_YEAR = 366 * 24 * 60;

const displayName = plainLine(TEXT_LIMITS.displayName);
const setupCode = line({ max: 200 });

const timeZone = chain(opaque, (value) => {
    try {
        new Intl.DateTimeFormat('en', { timeZone: value });
        return accept(value);
    } catch {
        return refuse('malformed');
    }
});

export const REGISTRATION_FIELDS = {
    displayName,
    email,
    phone: optional(phone),
    password: newPassword,
    language: withDefault(oneOf(LANGUAGES), 'system'),
    setupCode: optional(setupCode),
};
export const CREDENTIAL_FIELDS = { email, password: knownPassword };
export const RESET_REQUEST_FIELDS = { email };
export const NEW_PASSWORD_FIELDS = { token: opaque, password: newPassword };
export const PASSWORD_CHANGE_FIELDS = { password: knownPassword, newPassword };
export const ACCOUNT_DELETION_FIELDS = { password: knownPassword };
export const EDITOR_CLAIM_FIELDS = { code: setupCode };
export const PROFILE_FIELDS = {
    displayName,
    phone: optional(phone),
    bio: optional(paragraphs(TEXT_LIMITS.bio)),
    avatarUrl: optional(opaque),
    language: oneOf(LANGUAGES),
};
export const MEMBERSHIP_FIELDS = { role: oneOf(ROLES), suspended: boolean };
export const DEVICE_TOKEN_FIELDS = { token: opaque, platform: oneOf(DEVICE_PLATFORMS) };
export const FORUM_FIELDS = {
    name: optional(plainLine(TEXT_LIMITS.forumName)),
    rules: optional(paragraphs(TEXT_LIMITS.communityRules)),
    contact: optional(line(TEXT_LIMITS.forumContact)),
    registrationOpen: boolean,
};

export const NEWS_TEXT_FIELDS = {
    title: line(TEXT_LIMITS.newsTitle),
    body: paragraphs(TEXT_LIMITS.newsBody),
};
export const newsCaption = chain(optional(line(TEXT_LIMITS.newsCaption)), (text) =>
    accept(text ?? '')
);
export const NEWS_FIELDS = {
    ...NEWS_TEXT_FIELDS,
    language: optional(oneOf(NEWS_LANGUAGES)),
    translation: optional(shape(NEWS_TEXT_FIELDS)),
    format: withDefault(oneOf(NEWS_FORMATS), 'plain'),
    imageUrls: listOf(opaque, { ...NEWS_PICTURES, dropsRepeats: true }),
    captions: withDefault(listOf(newsCaption, { max: NEWS_PICTURES.max, keepsRepeats: true }), []),
    coverFocus: optional(shape({ x: numberWithin(0, 1), y: numberWithin(0, 1) })),
    gatheringId: optional(uuid),
    publishAt: optional(instant),
};

export const GATHERING_FIELDS = {
    title: line(TEXT_LIMITS.gatheringTitle),
    topic: paragraphs(TEXT_LIMITS.gatheringTopic),
    startsAt: instant,
    endsAt: instant,
    placeName: line(TEXT_LIMITS.placeName),
    lat: numberWithin(-90, 90),
    lng: numberWithin(-180, 180),
};

export const REMINDER_FIELDS = {
    title: line(TEXT_LIMITS.reminderTitle),
    note: optional(paragraphs(TEXT_LIMITS.reminderNote)),
    fireAt: instant,
    repeat: oneOf(REPEATS),
    timeZone,
    gatheringId: optional(uuid),
    leadMinutes: optional(integerWithin(0, MINUTES_IN_A_YEAR)),
};

export const POLL_FIELDS = {
    question: line(TEXT_LIMITS.pollQuestion),
    options: listOf(line(TEXT_LIMITS.pollOption), POLL_OPTIONS),
    multiple: withDefault(boolean, false),
    closesAt: optional(instant),
};

const messageText = paragraphs(TEXT_LIMITS.message);
const mentionIds = listOf(uuid, { max: MOST_MENTIONS, dropsRepeats: true });
const ANY_MESSAGE_FIELDS = {
    clientId: uuid,
    type: oneOf(MESSAGE_TYPES),
    replyToId: optional(uuid),
    mentionIds: withDefault(mentionIds, []),
};

export const getMessageFields = (type) => {
    if (type === 'text') return { ...ANY_MESSAGE_FIELDS, text: messageText };
    if (type === 'poll') return { ...ANY_MESSAGE_FIELDS, poll: shape(POLL_FIELDS) };
    return {
        ...ANY_MESSAGE_FIELDS,
        text: optional(messageText),
        mediaUrl: opaque,
        albumId: optional(uuid),
    };
};

export const VOTE_FIELDS = {
    messageId: uuid,
    optionIds: listOf(opaque, { max: POLL_OPTIONS.max }),
};
export const MESSAGE_ID_FIELDS = { messageId: uuid };
// Only a caption may be left empty. Without `mentionIds`, the mentions stay as they are.
export const EDIT_FIELDS = {
    messageId: uuid,
    text: optional(messageText),
    mentionIds: optional(mentionIds),
};
export const PIN_FIELDS = { messageId: uuid, pinned: boolean };
export const SAVE_FIELDS = { messageId: uuid, saved: withDefault(boolean, true) };
export const REACTION_FIELDS = { messageId: uuid, emoji: optional(oneOf(REACTIONS)) };
export const REPORT_FIELDS = {
    messageId: uuid,
    reason: oneOf(REPORT_REASONS),
    note: optional(paragraphs(TEXT_LIMITS.reportNote)),
};
