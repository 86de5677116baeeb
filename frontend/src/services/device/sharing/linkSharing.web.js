import { copyText } from './clipboard.web';

export const LINK_SHARING = { icon: 'link-variant', labelKey: 'news.copyLink' };

export const shareLink = async ({ url }) =>
    (await copyText(url)) ? 'news.linkCopied' : 'chat.copyFailed';
