// Saves are private and so not in the room's log. The device knows of them all by their marks, but
// fetches only the latest messages, for reading offline, and those that a screen asks for.
import pLimit from 'p-limit';

import { PAGE_SIZES } from '../../../../common/limits';
import { fetchSavedMarks, fetchSavedMessages } from '../../services/api/roomService';
import { startServerJob } from '../serverJob';
import { stopAll } from '../watching';

import { MAX_MESSAGES } from './roomCache';
import { askAndApply } from './roomFeed';
import { selectRoom } from './roomSlice';
import { findById, listSavedIds } from './roomTables';

const listLacking = (store, ids) => ids.filter((id) => !findById(selectRoom(store.getState()), id));

const fetchPage = (store, ids) =>
    askAndApply(
        store,
        () => fetchSavedMessages(ids),
        ({ items }) =>
            ids.map((id) => {
                const message = items.find((item) => item.id === id);
                return message
                    ? { kind: 'message', message, isRequested: true }
                    : { kind: 'saved', id, savedAt: null };
            })
    );

const oneAtATime = pLimit(1);

/** Fetches a page of those of `ids` that the device lacks. Loads take turns, so none comes twice. */
export const loadSavedMessages = (ids) => (dispatch, getState) => {
    const store = { dispatch, getState };
    return oneAtATime(async () => {
        const lacking = listLacking(store, ids).slice(0, PAGE_SIZES.messages);
        if (lacking.length > 0) await fetchPage(store, lacking);
        return lacking.length;
    });
};

const refreshMarks = async (store) => {
    const { rev, savedVersion } = selectRoom(store.getState());
    if (rev === null) return;
    await askAndApply(
        store,
        () => fetchSavedMarks(savedVersion),
        (list) => (list ? [{ kind: 'savedMarks', marks: list.items, version: list.version }] : [])
    );
};

const loadLatest = async (store) => {
    const latest = listSavedIds(selectRoom(store.getState())).slice(0, MAX_MESSAGES);
    if ((await store.dispatch(loadSavedMessages(latest))) > 0) await loadLatest(store);
};

/** Gives `{ request, stop }`. */
export const followSaves = (store) => {
    const marks = startServerJob(store, {
        work: () => refreshMarks(store),
        isUpToDate: ({ versions }) => versions.saves === selectRoom(store.getState()).savedVersion,
    });
    const latest = startServerJob(store, {
        work: () => loadLatest(store),
        dueWhen: [(state) => selectRoom(state).savedAt],
    });
    return { request: marks.request, stop: stopAll([marks.stop, latest.stop]) };
};
