import { createStore, del, get, keys, set } from 'idb-keyval';

import { MEDIA_LIMITS } from '../../../../../common/limits';
import { Failure } from '../../../utils/failures';
import { createRandomId } from '../randomId';

import { HAS_INDEXED_DB } from './browserStorage.web';

const openDatabase = () => {
    const store = createStore('kept-files', 'copies');
    return {
        get: (key) => get(key, store),
        set: (key, bytes) => set(key, bytes, store),
        delete: (key) => del(key, store),
        keys: () => keys(store),
    };
};

const copies = HAS_INDEXED_DB ? openDatabase() : new Map();

// One blob: URL for each opened copy, so that it can be revoked.
const openUrls = new Map();

const getKey = (accountId, id = '') => `${accountId}:${id}`;

const remove = async (key) => {
    URL.revokeObjectURL(openUrls.get(key));
    openUrls.delete(key);
    await copies.delete(key);
};

// Bytes, since a stored File only points at the disk, and Safari's private windows refuse blobs.
// An uncompressed video may not fit in memory, so it is streamed into a blob of its own.
const toStorable = (blob) =>
    blob.size > MEDIA_LIMITS.video.bytes ? new Response(blob.stream()).blob() : blob.arrayBuffer();

export const keepFile = async (accountId, { uri, blob, ...details }) => {
    const id = createRandomId();
    const bytes = await toStorable(blob).catch(() => {
        throw new Failure({ code: 'media_gone' });
    });
    try {
        await copies.set(getKey(accountId, id), bytes);
    } catch {
        throw new Failure({ code: 'device_full' });
    }
    return { ...details, id };
};

export const openKeptFile = async (accountId, { id, ...details }) => {
    const key = getKey(accountId, id);
    const bytes = await copies.get(key);
    if (!bytes) throw new Failure({ code: 'media_gone' });
    const blob = new Blob([bytes], { type: details.mimeType });
    if (!openUrls.has(key)) openUrls.set(key, URL.createObjectURL(blob));
    return { ...details, blob, uri: openUrls.get(key) };
};

export const discardKeptFile = (accountId, { id }) => remove(getKey(accountId, id));

export const listKeptFiles = async (accountId) => {
    const prefix = getKey(accountId);
    const owned = [...(await copies.keys())].filter((key) => key.startsWith(prefix));
    return owned.map((key) => key.slice(prefix.length));
};

export const eraseKeptFiles = async (accountId) => {
    const ids = await listKeptFiles(accountId);
    await Promise.all(ids.map((id) => discardKeptFile(accountId, { id })));
};
