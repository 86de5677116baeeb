import { isMemberPresent } from '../../services/device/notifications/presence';
import { showUnreadCount } from '../../services/device/notifications/unreadBadge';
import { selectUnreadNewsCount } from '../news/unreadNews';
import { selectNotificationPermission } from '../reminders/remindersSlice';
import { selectUnreadCount } from '../room/roomSelectors';
import { stopAll, watchState } from '../watching';

import { keepCheckingWhileClosed } from './backgroundCheck';
import { listenForPush } from './pushTask';

// In front, the count would blink for each message that is read as it arrives.
const SETTLING_MS = 600;

const selectUnreadTotal = (state) => selectUnreadCount(state) + selectUnreadNewsCount(state);

// A browser or a launcher may have no badge.
const show = (count) => showUnreadCount(count).catch(() => {});

const keepUnreadCountShown = (store) => {
    let timer = null;
    const showTotal = () => show(selectUnreadTotal(store.getState()));
    const update = () => {
        clearTimeout(timer);
        if (isMemberPresent()) timer = setTimeout(showTotal, SETTLING_MS);
        else showTotal();
    };

    showTotal();
    return stopAll([
        watchState(store, selectUnreadTotal, update),
        // An iPhone takes no count until notifications are allowed.
        watchState(store, selectNotificationPermission, showTotal),
        () => {
            clearTimeout(timer);
            show(0);
        },
    ]);
};

// `remindersFeature` dismisses every notification when the account closes.
export const pushFeature = {
    tasks: [listenForPush, keepUnreadCountShown, keepCheckingWhileClosed],
};
