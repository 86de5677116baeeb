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
