// The one way by which updates reach the store.
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { getMediaUrls } from '../../utils/media/mediaUrls';
import { selectAccountId } from '../account/accountSlice';

import { listUrlsOfOthers } from './messageRecords';
import { roomUpdated, selectRoom } from './roomSlice';
import { findById, listMessages } from './roomTables';
import { listBroughtMessages } from './roomUpdates';

// What has changed since each unanswered request was made.
const journals = new Set();

// A message's media goes with its removal, or when a video's copy takes its place.
const listErasedUrls = (room, accounts) =>
    accounts.flatMap(({ id, deletedAt, media }) => {
        const held = (deletedAt || media) && findById(room, id)?.media;
        return held && (deletedAt || held.url !== media.url) ? getMediaUrls(held) : [];
    });

const listDroppedUrls = (room, updates) =>
    updates.flatMap(({ kind, items }) =>
        kind === 'freshStart' ? listUrlsOfOthers(listMessages(room, 1), items) : []
    );

export const applyUpdates = ({ dispatch, getState }, updates) => {
    const state = getState();
    const brought = listBroughtMessages(updates);
    const room = selectRoom(state);
    const erasedUrls = [
        ...listErasedUrls(room, [...updates.map((update) => update.source ?? update), ...brought]),
        ...listDroppedUrls(room, updates),
    ];
    const deliveredIds = brought
        .filter(({ senderId }) => senderId === selectAccountId(state))
        .map(({ clientId }) => clientId);

    dispatch(roomUpdated({ updates, deliveredIds }));
    if (erasedUrls.length > 0) forgetCachedMedia(erasedUrls);
};

/** Marks updates as news: what has happened in the room, as opposed to how a part of it stood. */
export const recordAsLive = (updates) => {
    for (const journal of journals) journal.push(...updates);
    return updates;
};

/** Answers that are on their way describe a room that the device no longer holds. */
export const ignoreAwaitedAnswers = () => journals.clear();

/**
 * Makes a request and applies `toUpdates(answer)`. An answer can be older than news that overtook
 * it, which found nothing to change at the time, so that news is applied again on top.
 */
export const askAndApply = async (store, ask, toUpdates) => {
    const journal = [];
    journals.add(journal);
    try {
        const answer = await ask();
        if (journals.delete(journal)) applyUpdates(store, [...toUpdates(answer), ...journal]);
        return answer;
    } finally {
        journals.delete(journal);
    }
};
