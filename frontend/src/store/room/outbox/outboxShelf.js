import {
    discardKeptFile,
    keepFile,
    openKeptFile,
} from '../../../services/device/storage/keptFiles';
import {
    accountKey,
    readValue,
    readValues,
    removeValue,
    writeValue,
} from '../../../services/device/storage/keyValueStore';
import { watchOtherTabs } from '../../../services/device/storage/otherTabs';
import { Failure } from '../../../utils/failures';

/** One account's outbox on the device. With a key for each item, tabs cannot undo each other. */
export const openShelf = (accountId) => {
    const getKey = (id = '') => accountKey(accountId, `outbox:${id}`);

    const discardFiles = (attachment) =>
        Promise.allSettled(
            [attachment?.file, attachment?.poster]
                .filter(Boolean)
                .map((kept) => discardKeptFile(accountId, kept))
        );

    return {
        readAll: () => readValues(getKey()),
        read: (id) => readValue(getKey(id)),
        write: (item) =>
            writeValue(getKey(item.id), item).catch(() => {
                throw new Failure({ code: 'device_full' });
            }),
        remove: (id) => removeValue(getKey(id)),
        watchOtherTabs: (onChange) =>
            watchOtherTabs(getKey(), (item, key) => onChange(key.slice(getKey().length), item)),

        discardFiles,
        async keepFiles({ kind, file, poster, waveform = null }) {
            const kept = { kind, waveform, file: await keepFile(accountId, file), poster: null };
            try {
                return poster ? { ...kept, poster: await keepFile(accountId, poster) } : kept;
            } catch (failure) {
                await discardFiles(kept);
                throw failure;
            }
        },
        openFiles: async ({ file, poster, ...details }) => ({
            ...details,
            file: await openKeptFile(accountId, file),
            poster: poster && (await openKeptFile(accountId, poster)),
        }),
    };
};
