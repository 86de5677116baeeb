import { useTranslation } from 'react-i18next';

import { copyText } from '../services/device/sharing/clipboard';

import { useNotices } from './useNotices';

/** Gives a function that copies a text, says `doneKey` or that it failed, and resolves to which. */
export const useCopying = (doneKey = 'chat.copied') => {
    const { t } = useTranslation();
    const { notify } = useNotices();
    return async (text) => {
        const isCopied = await copyText(text);
        notify(t(isCopied ? doneKey : 'chat.copyFailed'));
        return isCopied;
    };
};
