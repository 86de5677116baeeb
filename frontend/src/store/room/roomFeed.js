// The one way by which updates reach the store.
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { getMediaUrls } from '../../utils/media/mediaUrls';
import { selectAccountId } from '../account/accountSlice';

import { listUrlsOfOthers } from './messageRecords';
import { selectItems } from './outbox/outboxSlice';
import { eraseItem } from './outbox/outboxStorage';
import { roomUpdated, selectRoom } from './roomSlice';
import { findById, listMessages } from './roomTables';
import { listUpdatedMessages } from './roomUpdates';

// For each unanswered request, the updates that have been applied since it was made.
const journals = new Set();

// A message's media goes with its removal, or when a video's copy takes its place.
const listReplacedUrls = (before, after, messages) =>
    messages.flatMap(({ id }) => {
        const media = findById(before, id)?.media;
        return media && media.url !== findById(after, id)?.media?.url ? getMediaUrls(media) : [];
    });

const listDroppedUrls = (room, updates) =>
    updates.flatMap(({ kind, items }) =>
        kind === 'freshStart' ? listUrlsOfOthers(listMessages(room, 1), items) : []
    );

export const applyUpdates = ({ dispatch, getState }, updates) => {
    const state = getState();
    const before = selectRoom(state);
    const messages = listUpdatedMessages(updates);
    const deliveredIds = messages
        .filter(({ senderId }) => senderId === selectAccountId(state))
        .map(({ clientId }) => clientId);

    dispatch(roomUpdated({ updates, deliveredIds }));
    for (const item of selectItems(state)) {
        if (deliveredIds.includes(item.id)) eraseItem(selectAccountId(state), item);
    }
    const staleUrls = [
        ...listReplacedUrls(before, selectRoom(getState()), messages),
        ...listDroppedUrls(before, updates),
    ];
    if (staleUrls.length > 0) forgetCachedMedia(staleUrls);
};

/** Has these updates applied again after each answer that is now awaited. Gives them back. */
export const replayOnAnswers = (updates) => {
    for (const journal of journals) journal.push(...updates);
    return updates;
};

/** For when the room starts afresh: the awaited answers describe the one that was dropped. */
export const ignoreAwaitedAnswers = () => journals.clear();

/**
 * Makes a request and applies `toUpdates(answer)`. An event can overtake the answer, and is ignored
 * if its message is not loaded yet, so such events are applied again after the answer.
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
