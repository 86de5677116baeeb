import { failAsUnreachable, Failure } from '../../utils/failures';
import { keepsName } from '../../utils/media/shownMedia';
import { withStallLimit } from '../../utils/stallLimit';
import { readRange } from '../device/files/fileRanges';
import { appendFile } from '../device/files/localFiles';
import { SERVER_URL } from '../device/serverAddress';

import { callAsMember } from './memberCalls';
import { getAccessToken, withAccessToken } from './signInKeeper';

// One chunk is all that is in memory at a time, and all that a cut can waste: Chromium repeats a cut
// request by itself, from its old offset.
const CHUNK_BYTES = 262_144;
const ENDPOINT = `${SERVER_URL}/uploads`;

// On a phone, tus's own reader would load the whole file into a native Blob.
const fileReader = {
    openFile: async (file) => ({
        size: file.size,
        slice: async (start, end) => {
            const bytes = await readRange(file, start, end);
            // tus reads a chunk's length from `size`.
            return { value: Object.assign(bytes, { size: bytes.length }), done: end >= file.size };
        },
        close: () => {},
    }),
};

const readRefusal = (response) => {
    try {
        return JSON.parse(response.getBody()).error;
    } catch {
        return null;
    }
};

// Only the status tells what an answer to HEAD means, since it has no body.
const toFailure = ({ causingError, originalResponse: response }, uploadId) => {
    if (causingError instanceof Failure) return causingError;
    const status = response?.getStatus();
    if (status === 401) return new Failure({ code: 'unauthenticated' });
    if (uploadId && [404, 410].includes(status)) {
        return new Failure({ code: 'not_found', reason: 'media_gone' });
    }
    const refusal = response && readRefusal(response);
    return new Failure(refusal?.code ? refusal : { code: 'unreachable' });
};

/** Sends the bytes that the server lacks. Sets `upload.id` if the upload is new. */
const sendBytes = async (upload, signal, onActivity) => {
    const { attachment, onCreated, onOffset, onProgress } = upload;
    const { Upload } = await import('tus-js-client').catch(failAsUnreachable);
    await new Promise((resolve, reject) => {
        const transfer = new Upload(attachment.file, {
            // Given both, tus would start afresh after any failed HEAD, even a 502.
            ...(upload.id ? { uploadUrl: `${ENDPOINT}/${upload.id}` } : { endpoint: ENDPOINT }),
            metadata: { kind: attachment.kind },
            chunkSize: CHUNK_BYTES,
            fileReader,
            retryDelays: null,
            storeFingerprintForResuming: false,
            onBeforeRequest: async (request) => {
                request.setHeader('Authorization', `Bearer ${await getAccessToken()}`);
                // tus ignores an abort that comes between two requests.
                if (signal.aborted) throw new Failure({ code: 'cancelled' });
            },
            onAfterResponse: (_, response) => {
                onActivity();
                onOffset(Number(response.getHeader('Upload-Offset')));
            },
            onUploadUrlAvailable: () => {
                if (upload.id) return;
                upload.id = transfer.url.split('/').pop();
                onCreated(upload.id);
            },
            onProgress: (sent, size) => {
                onActivity();
                if (!signal.aborted) onProgress(sent / size);
            },
            onSuccess: resolve,
            onError: (error) => reject(toFailure(error, upload.id)),
        });
        signal.addEventListener('abort', () => transfer.abort());
        transfer.start();
    });
};

const makeMedia = ({ id, attachment }, signal, onActivity) => {
    const { kind, file, poster, waveform } = attachment;
    const form = new FormData();
    form.append('uploadId', id);
    if (keepsName(attachment)) form.append('fileName', file.name);
    if (waveform) form.append('waveform', JSON.stringify(waveform));
    if (poster) appendFile(form, 'poster', poster);
    return callAsMember({
        method: 'post',
        url: '/media',
        params: { kind },
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal,
        onUploadProgress: onActivity,
    });
};

/**
 * Uploads an attachment, or the rest of it if it has an `uploadId`, and gives the Media.
 * `onCreated` gets the id to resume with, `onOffset` the bytes that the server has, and
 * `onProgress` 0 to 1. It makes no retries.
 */
export const uploadAttachment = async (attachment, { uploadId, signal, ...listeners }) => {
    const upload = { id: uploadId, attachment, ...listeners };
    const run = (step) => withStallLimit(signal, (...limits) => step(upload, ...limits));
    try {
        for (;;) {
            await withAccessToken(() => run(sendBytes));
            // A busy server can take minutes to convert, and asking again joins that conversion. The
            // HEAD that each round begins with shows that the server is still there.
            const media = await run(makeMedia).catch((failure) => {
                if (!failure.hasStalled) throw failure;
            });
            if (media) return media;
        }
    } catch (failure) {
        const isGone = failure.reason === 'media_gone';
        if (isGone && uploadId) return uploadAttachment(attachment, { signal, ...listeners });
        if (isGone || failure.reason === 'upload_unfinished')
            throw new Failure({ code: 'internal' });
        throw failure;
    }
};
