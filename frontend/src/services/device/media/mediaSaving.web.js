import { isOnServer, toStatusFailure } from '../../../utils/media/mediaUrls';
import { withAccessToken } from '../../api/signInKeeper';
import { SERVER_URL } from '../serverAddress';

import { findCachedPicture } from './mediaCache';

export const SAVING = { icon: 'download-outline', labelKey: 'pictures.download' };

const DOWNLOAD_START_MS = 60_000;

const fetchBlob = (url) =>
    withAccessToken(async (token) => {
        const headers = { Authorization: `Bearer ${token}` };
        const answer = await fetch(SERVER_URL + url, { headers }).catch(() => null);
        const blob = answer?.ok && (await answer.blob().catch(() => null));
        if (!blob) throw toStatusFailure(answer?.status);
        return blob;
    });

const startDownload = (href, fileName) =>
    Object.assign(document.createElement('a'), { href, download: fileName }).click();

export const saveMedia = async ({ url, fileName }) => {
    if (!isOnServer(url)) return startDownload(url, fileName);

    const blob = (await (await findCachedPicture(url))?.blob()) ?? (await fetchBlob(url));
    // With no type of its own, the copy can never run as a page of this origin.
    const href = URL.createObjectURL(new Blob([blob], { type: 'application/octet-stream' }));
    startDownload(href, fileName);
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};
