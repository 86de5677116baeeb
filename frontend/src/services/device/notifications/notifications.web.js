import { getNow } from '../../../../../common/clock';
import { getNotificationPath } from '../../../utils/notificationIds';
import { withTimeLimit } from '../../../utils/timeLimit';

// A long timer overflows, and stands still while the computer sleeps.
const LONGEST_WAIT_MS = 30_000;
// A browser that has refused the service worker never says so.
const WORKER_LIMIT_MS = 10_000;

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' };

// By id. Only the tab that made one can close it, so the tabs tell each other what to dismiss.
const shown = new Map();
const otherTabs = window.BroadcastChannel && new BroadcastChannel('dismissed-notifications');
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
export const showNotification = async ({ id, title, body, alert }) => {
    const options = {
        body,
        tag: id,
        icon: '/icon-192.png',
        renotify: alert === 'again',
        ...(alert === 'none' && { silent: true }),
        data: { path: getNotificationPath(id) },
    };
    try {
        const notification = new Notification(title, options);
        notification.onclick = () => {
            window.focus();
            notification.close();
            reportTap?.(id);
        };
        notification.onclose = () => shown.get(id) === notification && shown.delete(id);
        shown.set(id, notification);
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

const listOwn = (prefix) => [...shown.values()].filter(({ tag }) => tag.startsWith(prefix));

const listShown = async (prefix) => {
    const registration = await navigator.serviceWorker?.getRegistration();
    // In a Safari tab, a worker has no notifications.
    const ofWorker = (await registration?.getNotifications?.()) ?? [];
    return [...listOwn(prefix), ...ofWorker.filter(({ tag }) => tag.startsWith(prefix))];
};

const close = (notifications, keptId) =>
    notifications.forEach((notification) => notification.tag === keptId || notification.close());

otherTabs?.addEventListener('message', ({ data }) => close(listOwn(data.prefix), data.keptId));

export const isNotificationShown = async (prefix) => (await listShown(prefix)).length > 0;

export const dismissNotifications = async (prefix, keptId) => {
    otherTabs?.postMessage({ prefix, keptId });
    close(await listShown(prefix), keptId);
};

export const dismissShownNotifications = () => dismissNotifications('');

export const watchNotificationTaps = (onTap) => {
    const hearWorker = ({ data }) => data.tappedId && onTap(data.tappedId);
    reportTap = onTap;
    navigator.serviceWorker?.addEventListener('message', hearWorker);
    return () => {
        reportTap = null;
        navigator.serviceWorker?.removeEventListener('message', hearWorker);
    };
};
