// Reactions that are newer than an item's copy in a list, by its id. Kept apart, they cost no new
// read of the list and no new write of it to the device.
import { createSlice } from '@reduxjs/toolkit';

import { RECEIVED_EVENTS } from '../../../../common/events';
import { PAGE_SIZES } from '../../../../common/limits';
import { fetchSummary } from '../../services/api/summaryService';
import { onServerEvent } from '../../services/forumSocket';
import { accountOpened } from '../account/accountActions';
import { selectList } from '../lists/listsApi';
import { subjectsChanged } from '../lists/listVersionsSlice';
import { NEWS_EVENTS } from '../room/outbox/outboxItems';
import { selectItems } from '../room/outbox/outboxSlice';
import { withReaction } from '../room/pendingChanges';
import { startServerJob } from '../serverJob';
import { stopAll } from '../watching';

import { newsList } from './newsList';

const NONE = { reactions: [], reactedAt: '', myReaction: null, chosenAt: '' };

// The member's choice has a time of its own, since totals for everyone say nothing about it.
const toRecord = ({ reactions = [], reactedAt, myReaction }) => ({
    reactions,
    reactedAt: reactedAt ?? '',
    myReaction: myReaction ?? null,
    chosenAt: myReaction === undefined ? '' : (reactedAt ?? ''),
});

const merge = (one, other) => {
    const { reactions, reactedAt } = other.reactedAt > one.reactedAt ? other : one;
    const { myReaction, chosenAt } = other.chosenAt > one.chosenAt ? other : one;
    return { reactions, reactedAt, myReaction, chosenAt };
};

export const newsReactionsSlice = createSlice({
    name: 'newsReactions',
    initialState: {},
    reducers: {
        reactionsReceived: (byId, { payload }) => {
            for (const each of payload)
                byId[each.id] = merge(byId[each.id] ?? NONE, toRecord(each));
        },
        reactionsDropped: () => ({}),
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (byId, { payload }) => payload.stored.newsReactions ?? byId),
});

export const { reactionsReceived, reactionsDropped } = newsReactionsSlice.actions;

const listQueued = (state) => selectItems(state).filter(({ event }) => event === NEWS_EVENTS.react);

export const selectQueuedReactionCount = (state) => listQueued(state).length;

/** What `showReactions` needs of the store. Compare it with `shallowEqual`. */
export const selectReactionChanges = (state, id) => ({
    received: newsReactionsSlice.selectSlice(state)[id] ?? NONE,
    queued: listQueued(state).findLast(({ payload }) => payload.id === id)?.payload,
});

/** An item's `reactions` and `myReaction`, with what has changed since it was read. */
export const showReactions = (item, { received, queued }) => {
    const known = merge(toRecord(item), received);
    return queued ? withReaction(known, queued) : known;
};

// A summary has only the latest changes. If even its oldest is new here, others were left out.
const leavesGap = (state, latest) => {
    const oldest = latest[PAGE_SIZES.news - 1];
    return (
        oldest && oldest.reactedAt !== newsReactionsSlice.selectSlice(state)[oldest.id]?.reactedAt
    );
};

export const followNewsReactions = (store) => {
    const { dispatch, getState } = store;
    const takeSummary = ({ newsReactions, versions }) => {
        // The list is about to be read again, and after a restore its totals are the older ones.
        const isOutdated = selectList(getState(), newsList)?.version !== versions.news;
        if (isOutdated) dispatch(reactionsDropped());
        else if (leavesGap(getState(), newsReactions)) dispatch(subjectsChanged(['news']));
        dispatch(reactionsReceived(newsReactions));
    };
    const work = async () => takeSummary(await fetchSummary());
    return stopAll([
        startServerJob(store, { work, takeSummary }).stop,
        onServerEvent(RECEIVED_EVENTS.newsReacted, (change) =>
            dispatch(reactionsReceived([change]))
        ),
    ]);
};
