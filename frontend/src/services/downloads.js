import { createWatchers } from '../utils/watchers';

// The downloads under way, by Media URL. They outlive their rows, which a list drops as it scrolls.
const downloads = new Map();
const watchers = createWatchers();

export const watchDownloads = watchers.watch;

/** From 0 to 1 in hundredths, or null when `url` is not being downloaded. */
export const getDownloadProgress = (url) => downloads.get(url)?.progress ?? null;

export const cancelDownload = (url) => {
    downloads.get(url)?.controller.abort();
    downloads.delete(url);
    watchers.tell();
};

/** Runs `work({ signal, onProgress })` unless `url` is under way. Once cancelled, it fails no more. */
export const runDownload = async (url, work) => {
    if (downloads.has(url)) return;
    const download = { controller: new AbortController(), progress: 0 };
    const { signal } = download.controller;
    const onProgress = ({ bytesWritten, totalBytes }) => {
        if (totalBytes <= 0) return;
        download.progress = Math.min(Math.floor((100 * bytesWritten) / totalBytes) / 100, 1);
        watchers.tell();
    };

    downloads.set(url, download);
    watchers.tell();
    try {
        await work({ signal, onProgress });
    } catch (error) {
        if (!signal.aborted) throw error;
    } finally {
        if (!signal.aborted) downloads.delete(url);
        watchers.tell();
    }
};
