import { Failure } from '../../utils/failures';
import { appendFile } from '../device/files/localFiles';

import { callAsMember } from './memberCalls';

const STALL_LIMIT_MS = 30_000;

const toForm = ({ kind, file, poster, waveform }) => {
    const form = new FormData();
    // React Native percent-encodes the name of a file part.
    if (kind === 'file') form.append('fileName', file.name);
    if (waveform) form.append('waveform', JSON.stringify(waveform));
    if (poster) appendFile(form, 'poster', poster);
    appendFile(form, 'file', file);
    return form;
};

/** Gives the Media. `onProgress` gets 0 to 1. However slow, it gives up only once nothing moves. */
export const uploadAttachment = async (attachment, { onProgress, signal } = {}) => {
    const request = new AbortController();
    const abort = () => request.abort();
    let stall = setTimeout(abort, STALL_LIMIT_MS);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    try {
        return await callAsMember({
            method: 'post',
            url: '/media',
            params: { kind: attachment.kind },
            data: toForm(attachment),
            headers: { 'Content-Type': 'multipart/form-data' },
            timeout: 0,
            signal: request.signal,
            onUploadProgress: ({ progress = 0 }) => {
                if (stall === null) return;
                clearTimeout(stall);
                stall = setTimeout(abort, STALL_LIMIT_MS);
                onProgress?.(Math.min(progress, 1));
            },
        });
    } catch (failure) {
        const hasStalled = request.signal.aborted && !signal?.aborted;
        throw hasStalled ? new Failure({ code: 'unreachable' }) : failure;
    } finally {
        clearTimeout(stall);
        stall = null;
        signal?.removeEventListener('abort', abort);
    }
};
