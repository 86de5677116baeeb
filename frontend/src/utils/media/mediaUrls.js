import { Failure } from '../failures';

const STATUS_CODES = { 401: 'unauthenticated', 403: 'forbidden', 404: 'not_found' };

/** A Media URL is a path on the server; anything else is a local file's `uri`. */
export const isOnServer = (url) => url.startsWith('/media/');

/** Every URL under which a Media may have been cached. */
export const getMediaUrls = ({ url, previewUrl }) => [url, previewUrl].filter(Boolean);

/** Why a download failed, by its HTTP status, if it got one. */
export const toStatusFailure = (status) =>
    new Failure({ code: STATUS_CODES[status] ?? 'unreachable' });
