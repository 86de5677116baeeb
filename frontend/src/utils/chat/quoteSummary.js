import { KIND_ICONS } from '../../constants/messageKinds';
import { displayFileName } from '../media/fileNames';

/** The `words` that stand for a quoted message, with an `icon` unless it is a plain text. */
export const summariseQuote = (t, { deletedAt, isBlocked, type, text }) => {
    if (deletedAt) return { icon: 'cancel', words: t('chat.removed') };
    if (isBlocked) return { icon: 'eye-off-outline', words: t('chat.blocked') };
    if (type === 'text') return { words: text };
    const words = text && type === 'file' ? displayFileName(text) : text;
    return { icon: KIND_ICONS[type], words: words ?? t(`chat.kinds.${type}`) };
};
