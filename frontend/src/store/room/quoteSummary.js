import { KIND_ICONS, LINK_ICONS } from '../../constants/messageKinds';
import { SERVER_URL } from '../../services/device/serverAddress';
import { displayFileName } from '../../utils/media/fileNames';
import { splitOffCards } from '../../utils/text/forumLinks';

/**
 * The `words` that stand for a quoted message, with an `icon` unless it is a plain text. One that is
 * only a card also gives its `link`.
 */
export const summariseQuote = (t, { deletedAt, isBlocked, type, text }) => {
    if (deletedAt) return { icon: 'cancel', words: t('chat.removed') };
    if (isBlocked) return { icon: 'eye-off-outline', words: t('chat.blocked') };

    const { cards, words } = splitOffCards(
        type === 'file' && text ? displayFileName(text) : text,
        SERVER_URL
    );
    const [link] = cards;
    if (type !== 'text') return { icon: KIND_ICONS[type], words: words || t(`chat.kinds.${type}`) };
    const icon = LINK_ICONS[link?.kind];
    return words || !link ? { icon, words } : { icon, link, words: t(`links.${link.kind}.unread`) };
};
