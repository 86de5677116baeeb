// Part of the service worker, which is the only one to hear of a tap on a notification that it showed.
const openApp = async ({ tag, data }) => {
    const [page] = await self.clients.matchAll({ type: 'window' });
    if (!page) return self.clients.openWindow(data?.path ?? '/app/reminders');
    page.postMessage({ tappedId: tag });
    return page.focus();
};

self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openApp(event.notification));
});
