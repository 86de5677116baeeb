import { isOnServer, toStatusFailure } from '../../../utils/media/mediaUrls';
import { withStallLimit } from '../../../utils/stallLimit';
import { withAccessToken } from '../../api/signInKeeper';
import { SERVER_URL } from '../serverAddress';

import { findCachedPicture } from './mediaCache';

export const SAVING = { icon: 'download-outline', labelKey: 'pictures.download' };

const DOWNLOAD_START_MS = 60_000;

const readBody = async ({ body, headers }, onProgress) => {
    const totalBytes = Number(headers.get('Content-Length'));
    const reader = body.getReader();
    const pieces = [];
    let bytesWritten = 0;
    for (let piece; (piece = (await reader.read()).value);) {
        pieces.push(piece);
        bytesWritten += piece.length;
        onProgress({ bytesWritten, totalBytes });
    }
    return new Blob(pieces);
};

const fetchBlob = (url, { signal: cancelled = new AbortController().signal, onProgress }) =>
    withAccessToken((token) =>
        withStallLimit(cancelled, async (signal, onActivity) => {
            const headers = { Authorization: `Bearer ${token}` };
            const report = (progress) => {
                onActivity();
                onProgress?.(progress);
            };
            const answer = await fetch(SERVER_URL + url, { headers, signal }).catch(() => null);
            const blob = answer?.ok && (await readBody(answer, report).catch(() => null));
            if (!blob) throw toStatusFailure(answer?.status);
            return blob;
        })
    );

const startDownload = (href, fileName) =>
    Object.assign(document.createElement('a'), { href, download: fileName }).click();

const saveBlob = (blob, fileName) => {
    const href = URL.createObjectURL(blob);
    startDownload(href, fileName);
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};

/** `transfer` has a download's `signal` and `onProgress`. */
export const saveMedia = async ({ url, fileName }, transfer = {}) => {
    if (!isOnServer(url)) return startDownload(url, fileName);

    const blob = (await (await findCachedPicture(url))?.blob()) ?? (await fetchBlob(url, transfer));
    // With no type of its own, the copy can never run as a page of this origin.
    saveBlob(new Blob([blob], { type: 'application/octet-stream' }), fileName);
};

export const saveText = async ({ text, fileName, type }) =>
    saveBlob(new Blob([text], { type }), fileName);
