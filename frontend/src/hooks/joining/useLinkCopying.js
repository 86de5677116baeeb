import { useTranslation } from 'react-i18next';

import { copyText } from '../../services/device/sharing/clipboard';
import { useNotices } from '../useNotices';

/** Gives a function that copies a link and says how that went. */
export const useLinkCopying = () => {
    const { t } = useTranslation();
    const { notify } = useNotices();
    return async (url) => notify(t((await copyText(url)) ? 'news.linkCopied' : 'chat.copyFailed'));
};
