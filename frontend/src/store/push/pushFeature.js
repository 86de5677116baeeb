import { keepCheckingWhileClosed } from './backgroundCheck';
import { listenForPush } from './pushTask';
import { keepUnreadCountShown } from './unreadTask';

// `remindersFeature` dismisses every notification when the account closes.
export const pushFeature = {
    tasks: [listenForPush, keepUnreadCountShown, keepCheckingWhileClosed],
};
