// The files that wait on the device, for a draft in the chat, a news draft or an outbox item. Each
// has one kept copy, which lasts for as long as a stored record names its id.
import pLimit from 'p-limit';

import { askBeforeClosing } from '../services/device/closingGuard';
import { discardKeptFile, keepFile, listKeptFiles } from '../services/device/storage/keptFiles';
import { accountKey, readValues } from '../services/device/storage/keyValueStore';

import { selectAccountId } from './account/accountSlice';
import { flushStoredState } from './persistence';

// Time for another tab to store the record of a file that it has just copied.
const SWEEP_DELAY_MS = 60_000;

/** Runs work after the drafts' copies that are being made: a copy takes much memory in a browser. */
export const afterCopies = pLimit(1);

/** A file with an `id` is kept already, by the draft that it comes from. Throws a Failure. */
export const keepOnce = (accountId, file) => {
    const { uri: _uri, blob: _blob, ...kept } = file;
    return kept.id ? kept : keepFile(accountId, file);
};

const findUnused = async (accountId, files) => {
    if (files.length === 0) return [];
    await flushStoredState();
    const records = await readValues(accountKey(accountId)).then(JSON.stringify, () => null);
    return files.filter(({ id }) => records && !records.includes(id));
};

/**
 * Deletes those of the kept `files` that no stored record refers to: a draft and an outbox item can
 * share one. It never throws, since a file that stays behind is swept up at the next start.
 */
export const releaseFiles = async (accountId, files) => {
    const unused = await findUnused(accountId, files.filter(Boolean));
    await Promise.allSettled(unused.map((file) => discardKeptFile(accountId, file)));
};

/** Copies a draft's file, and stores what `onKept(kept)` notes, if it still `isWanted()`. Throws a Failure. */
export const keepForDraft = (accountId, file, { isWanted, onKept }) =>
    afterCopies(async () => {
        if (!isWanted()) return;
        const kept = await keepFile(accountId, file);
        if (!isWanted()) return releaseFiles(accountId, [kept]);
        onKept(kept);
        await flushStoredState();
    }).finally(askBeforeClosing());

// An app that is ended between a file's copy and its record leaves a file that nothing refers to.
// One that had a record at the start is spared: it may since have been removed, with Undo on offer.
export const sweepKeptFiles = ({ getState }) => {
    const accountId = selectAccountId(getState());
    const schedule = async () => {
        const files = (await listKeptFiles(accountId)).map((id) => ({ id }));
        const strays = await findUnused(accountId, files);
        return strays.length > 0 && setTimeout(releaseFiles, SWEEP_DELAY_MS, accountId, strays);
    };
    const timer = schedule().catch(() => {});
    return () => timer.then(clearTimeout);
};
