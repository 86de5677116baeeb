export const MB = 1_048_576;

// Lengths are Unicode code points.
export const TEXT_LIMITS = {
    displayName: { min: 2, max: 40 },
    email: { max: 254 },
    password: { min: 8, max: 200 },
    bio: { max: 160 },
    newsTitle: { max: 120 },
    newsBody: { max: 5000 },
    newsCaption: { max: 200 },
    gatheringTitle: { max: 120 },
    gatheringTopic: { max: 300 },
    placeName: { max: 120 },
    message: { max: 4000 },
    pollQuestion: { max: 200 },
    pollOption: { max: 80 },
    reminderTitle: { max: 80 },
    reminderNote: { max: 300 },
    search: { max: 100 },
    reportNote: { max: 300 },
    communityRules: { max: 5000 },
    forumName: { max: 60 },
    forumContact: { max: 200 },
};

export const PHONE_DIGITS = { min: 6, max: 15 };
export const NEWS_PICTURES = { min: 1, max: 10 };
export const POLL_OPTIONS = { min: 2, max: 10 };
export const MOST_MENTIONS = 50;
export const MOST_INVITATION_USES = 10_000;

// The database enforces these, so a change to one needs a migration.
export const EDIT_HOURS = 48;
export const MOST_PINS = 5;
export const MOST_OPEN_REPORTS = 3;

export const MEDIA_LIMITS = {
    image: { bytes: 10 * MB },
    video: { bytes: 50 * MB, seconds: 60 },
    voice: { bytes: 20 * MB, seconds: 300 },
    file: { bytes: 20 * MB },
};

export const PICTURE_EDGE_PX = 2048;

// A voice note's waveform is this many whole numbers from 0 to `peak`.
export const WAVEFORM = { bars: 48, peak: 100 };

// The server stops counting a member's unread messages, and listing their unread news, here,
// however long they were away.
export const MOST_UNREAD = 1000;

export const PAGE_SIZES = { news: 20, messages: 50, standard: 50, max: 100 };

/** The limit that an upload of this kind breaks, as a refusal's code and values, or null. */
export const findBrokenMediaLimit = (kind, { bytes, seconds }) => {
    const limit = MEDIA_LIMITS[kind];
    if (Math.round(seconds) > limit.seconds) {
        return { code: 'too_long', kind, maxSeconds: limit.seconds };
    }
    return bytes > limit.bytes ? { code: 'too_large', kind, maxMb: limit.bytes / MB } : null;
};
