import { copyText } from './clipboard.web';

export const LINK_SHARING = { icon: 'link-variant', labelKey: 'news.copyLink' };

export const shareLink = async ({ url }) =>
    (await copyText(url)) ? 'news.linkCopied' : 'chat.copyFailed';

const ignoreClosing = (error) => {
    if (error.name !== 'AbortError') throw error;
};

/** Undefined in a browser that has no share sheet. */
export const openShareSheet =
    navigator.share &&
    (({ title, url }) => navigator.share({ text: title, url }).catch(ignoreClosing));
