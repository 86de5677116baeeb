import { setStringAsync } from 'expo-clipboard';

export const LINK_SHARING = { icon: 'link-variant', labelKey: 'news.copyLink' };

export const shareLink = async ({ url }) =>
    (await setStringAsync(url)) ? 'news.linkCopied' : 'failures.internal';
