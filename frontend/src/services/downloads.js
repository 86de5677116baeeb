// The downloads under way, by Media URL. They outlive their rows, which a list drops as it scrolls.
const downloads = new Map();
const listeners = new Set();

const announce = () => listeners.forEach((listener) => listener());

export const watchDownloads = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

/** From 0 to 1 in hundredths, or null when `url` is not being downloaded. */
export const getDownloadProgress = (url) => downloads.get(url)?.progress ?? null;

export const cancelDownload = (url) => {
    downloads.get(url)?.controller.abort();
    downloads.delete(url);
    announce();
};

/** Runs `work({ signal, onProgress })` unless `url` is under way. Once cancelled, it fails no more. */
export const runDownload = async (url, work) => {
    if (downloads.has(url)) return;
    const download = { controller: new AbortController(), progress: 0 };
    const { signal } = download.controller;
    const onProgress = ({ bytesWritten, totalBytes }) => {
        if (totalBytes <= 0) return;
        download.progress = Math.min(Math.floor((100 * bytesWritten) / totalBytes) / 100, 1);
        announce();
    };

    downloads.set(url, download);
    announce();
    try {
        await work({ signal, onProgress });
    } catch (error) {
        if (!signal.aborted) throw error;
    } finally {
        if (!signal.aborted) downloads.delete(url);
        announce();
    }
};
