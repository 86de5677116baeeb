import { getNow } from '../../../../../common/clock';
import { getNotificationPath } from '../../../utils/notificationIds';
import { withTimeLimit } from '../../../utils/timeLimit';
import { setTimeoutUntil } from '../../../utils/timeoutUntil';

// A browser that has refused the service worker never says so.
const WORKER_LIMIT_MS = 10_000;

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' };

// By id, those that this page showed without the service worker.
const ofPage = new Map();
let scheduled = [];
let timer = null;
let reportTap = null;

export const NOTIFIES_WHILE_CLOSED = false;

export const nameNotificationChannel = async () => {};

/** 'unsupported' on plain HTTP, and on an iPhone until the app is added to its home screen. */
export const getNotificationPermission = async () =>
    (window.isSecureContext && PERMISSIONS[window.Notification?.permission]) || 'unsupported';

export const requestNotificationPermission = async () => Notification.requestPermission();

const findWorker = async () => {
    const registration = await navigator.serviceWorker?.getRegistration();
    // In an iPhone's Safari tab, a worker has no notifications.
    return registration?.active && registration.getNotifications ? registration : null;
};

const showFromPage = async (title, options) => {
    try {
        const notification = new Notification(title, options);
        const { tag } = notification;
        notification.onclick = () => {
            window.focus();
            notification.close();
            reportTap?.(tag);
        };
        notification.onclose = () => ofPage.get(tag) === notification && ofPage.delete(tag);
        ofPage.set(tag, notification);
    } catch {
        // Phones' browsers let only a service worker notify.
        const worker = await withTimeLimit(navigator.serviceWorker.ready, WORKER_LIMIT_MS);
        await worker.showNotification(title, options);
    }
};

// The worker's notifications outlive a page, and any tab can clear them. The tag makes one of those
// from several tabs.
export const showNotification = async ({ id, title, body, alert }) => {
    const options = {
        body,
        tag: id,
        icon: '/icon-192.png',
        renotify: alert === 'again',
        ...(alert === 'none' && { silent: true }),
        data: { path: getNotificationPath(id) },
    };
    const worker = await findWorker();
    await (worker ? worker.showNotification(title, options) : showFromPage(title, options));
};

const showWhatIsDue = () => {
    const now = getNow();
    scheduled.filter(({ time }) => time <= now).forEach(showNotification);
    scheduled = scheduled.filter(({ time }) => time > now);

    clearTimeout(timer);
    const times = scheduled.map(({ time }) => time);
    timer = setTimeoutUntil(times, showWhatIsDue);
};

/** One whose time has come shows only if it was already waiting, as in a tab that was asleep. */
export const replaceScheduledNotifications = async (notifications) => {
    const waitingIds = new Set(scheduled.map(({ id }) => id));
    scheduled = notifications.filter(({ id, time }) => time > getNow() || waitingIds.has(id));
    showWhatIsDue();
};

const listShown = async (prefix) => {
    const ofWorker = (await (await findWorker())?.getNotifications()) ?? [];
    return [...ofPage.values(), ...ofWorker].filter(({ tag }) => tag.startsWith(prefix));
};

export const isNotificationShown = async (prefix) => (await listShown(prefix)).length > 0;

export const dismissNotifications = async (prefix, keptId) => {
    for (const notification of await listShown(prefix)) {
        if (notification.tag !== keptId) notification.close();
    }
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
