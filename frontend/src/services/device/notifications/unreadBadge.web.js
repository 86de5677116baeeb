import { shortenCount } from '../../../utils/chat/unreadLabel';

let prefix = '';

export const addUnreadCount = (title) => prefix + title;

export const showUnreadCount = async (count) => {
    const title = document.title.slice(prefix.length);
    prefix = count > 0 ? `(${shortenCount(count)}) ` : '';
    document.title = addUnreadCount(title);
    await navigator.setAppBadge?.(count);
};
