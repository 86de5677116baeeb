// The service worker fills this cache and answers from it.
const CACHE_NAME = 'pictures';

const startedWithWorker = Boolean(navigator.serviceWorker?.controller);

// There is no cache on plain HTTP or in Lockdown Mode, and a browser may refuse or run out of room.
const withCache = async (work) => {
    try {
        return await work(await caches.open(CACHE_NAME));
    } catch {
        return undefined;
    }
};

export const findCachedPicture = (url) =>
    withCache((cache) => cache.match(url, { ignoreVary: true }));

/** On the first visit, pictures load before the service worker is there to keep them. */
export const rememberSeenPicture = async (url) => {
    if (startedWithWorker || __DEV__ || (await findCachedPicture(url))) return;
    await withCache((cache) => cache.add(url));
};

export const forgetCachedMedia = (urls) =>
    withCache((cache) => Promise.all(urls.map((url) => cache.delete(url, { ignoreVary: true }))));

export const eraseCachedMedia = () => withCache(() => caches.delete(CACHE_NAME));
