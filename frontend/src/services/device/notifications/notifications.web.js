import { getNow } from '../../../../../common/clock';
import { withTimeLimit } from '../../../utils/timeLimit';

// A long timer overflows, and stands still while the computer sleeps.
const LONGEST_WAIT_MS = 30_000;
// A browser that has refused the service worker never says so.
const WORKER_LIMIT_MS = 10_000;

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' };

const shown = new Set();
let scheduled = [];
let timer = null;
let reportTap = null;

export const NOTIFIES_WHILE_CLOSED = false;

export const nameNotificationChannel = async () => {};

/** 'unsupported' on plain HTTP, and on an iPhone until the app is added to its home screen. */
export const getNotificationPermission = async () =>
    (window.isSecureContext && PERMISSIONS[window.Notification?.permission]) || 'unsupported';

export const requestNotificationPermission = async () => Notification.requestPermission();

// The tag makes one notification of those from several tabs.
export const showNotification = async ({ id, title, body }) => {
    const options = { body, tag: id, icon: '/icon-192.png' };
    try {
        const notification = new Notification(title, options);
        notification.onclick = () => {
            window.focus();
            notification.close();
            reportTap?.(id);
        };
        notification.onclose = () => shown.delete(notification);
        shown.add(notification);
    } catch {
        // Phones' browsers let only a service worker notify.
        const worker = await withTimeLimit(navigator.serviceWorker.ready, WORKER_LIMIT_MS);
        await worker.showNotification(title, options);
    }
};

const showWhatIsDue = () => {
    const now = getNow();
    scheduled.filter(({ time }) => time <= now).forEach(showNotification);
    scheduled = scheduled.filter(({ time }) => time > now);

    clearTimeout(timer);
    if (scheduled.length === 0) return;
    const wait = Math.min(LONGEST_WAIT_MS, ...scheduled.map(({ time }) => time - now));
    timer = setTimeout(showWhatIsDue, wait);
};

/** One whose time has come shows only if it was already waiting, as in a tab that was asleep. */
export const replaceScheduledNotifications = async (notifications) => {
    const waitingIds = new Set(scheduled.map(({ id }) => id));
    scheduled = notifications.filter(({ id, time }) => time > getNow() || waitingIds.has(id));
    showWhatIsDue();
};

export const dismissShownNotifications = async () => {
    const registration = await navigator.serviceWorker?.getRegistration();
    // In a Safari tab, a worker has no notifications.
    const ofWorker = (await registration?.getNotifications?.()) ?? [];
    [...shown, ...ofWorker].forEach((notification) => notification.close());
};

export const watchNotificationTaps = (onTap) => {
    const hearWorker = ({ data }) => data.tappedId && onTap(data.tappedId);
    reportTap = onTap;
    navigator.serviceWorker?.addEventListener('message', hearWorker);
    return () => {
        reportTap = null;
        navigator.serviceWorker?.removeEventListener('message', hearWorker);
    };
};
