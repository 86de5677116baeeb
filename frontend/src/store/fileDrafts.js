import { isStillThere } from '../services/device/files/localFiles';
import { openKeptFile } from '../services/device/storage/keptFiles';
import { Failure } from '../utils/failures';

import { selectAccountId } from './account/accountSlice';
import { draftChanged, selectDraft } from './draftsSlice';
import { flushStoredState } from './persistence';
import { afterCopies, keepForDraft, releaseFiles } from './waitingFiles';
import { watchState } from './watching';

export const FILE_DRAFTS = {
    voice: 'roomVoice',
    attachments: 'roomAttachments',
};

const NONE = [];

export const selectFileDrafts = (state, name) => selectDraft(state, name) ?? NONE;

/**
 * The draft `name` as a list of files that outlive a restart. An item is `{ id, file }` with any
 * details of its owner's, and `kept` once the file is copied. It serves only the account open now.
 */
export const openFileDrafts = ({ dispatch, getState, subscribe }, name) => {
    const accountId = selectAccountId(getState());
    const isOpen = () => selectAccountId(getState()) === accountId;
    const list = () => (isOpen() ? selectFileDrafts(getState(), name) : NONE);
    const find = (id) => list().find((item) => item.id === id);
    const store = (value) => isOpen() && dispatch(draftChanged({ name, value }));

    /** Adds an item or changes it, without copying its file. */
    const note = ({ file: { blob: _, ...file }, ...details }) => {
        const old = find(details.id);
        const item = { ...old, ...details, file };
        store(old ? list().map((each) => (each === old ? item : each)) : [...list(), item]);
    };

    /** Notes an item with a copy of its file. Throws a Failure. */
    const keep = (item) =>
        keepForDraft(accountId, item.file, {
            isWanted: isOpen,
            onKept: (kept) => note({ ...item, kept }),
        });

    /** Gives the item's local file. Before it is copied, that is the one that was picked. */
    const open = async ({ file, kept }) => {
        if (kept) return openKeptFile(accountId, kept);
        if (!isStillThere(file)) throw new Failure({ code: 'media_gone' });
        return file;
    };

    // A drop must not overtake the item's copy.
    const drop = (id) =>
        afterCopies(async () => {
            const item = find(id);
            if (!item) return;
            store(list().filter((each) => each !== item));
            await flushStoredState();
            await releaseFiles(accountId, [item.kept]);
        });

    /** Tells the id of each item that goes, as when another tab sends it, until this is stopped. */
    const watchDrops = (onDrop) =>
        watchState({ getState, subscribe }, list, (_, before) => {
            if (isOpen()) before.filter(({ id }) => !find(id)).forEach(({ id }) => onDrop(id));
        });

    return { list, find, note, keep, open, drop, watchDrops };
};

export const dropFileDrafts = (store, ids) => {
    for (const name of Object.values(FILE_DRAFTS)) {
        const { list, drop } = openFileDrafts(store, name);
        for (const { id } of list()) if (ids.includes(id)) drop(id);
    }
};
