import { Share } from 'react-native';

export const LINK_SHARING = { icon: 'share-variant-outline', labelKey: 'news.shareLink' };

/** Gives the key of a notice to show, if the system shows nothing itself. */
export const shareLink = async ({ title, url }) => {
    // Android shares only the message.
    await Share.share({ message: `${title}\n${url}` });
    return null;
};

export const openShareSheet = shareLink;
