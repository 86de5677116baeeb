/** The icon of each message type, and of the two filters that are not types. */
export const KIND_ICONS = {
    all: 'forum-outline',
    text: 'text-box-outline',
    voice: 'microphone-outline',
    video: 'video-outline',
    image: 'image-outline',
    file: 'file-outline',
    poll: 'poll',
    mine: 'account-outline',
};

/** The icon of each kind of thing that a message can show as a card. */
export const LINK_ICONS = { news: 'newspaper-variant-outline', gathering: 'calendar-outline' };
