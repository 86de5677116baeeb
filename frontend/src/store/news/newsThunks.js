import { getNowAsIso } from '../../../../common/clock';
import { PAGE_SIZES } from '../../../../common/limits';
import { destroyNewsItem, fetchNews, fetchNewsItem } from '../../services/api/newsService';
import { Failure } from '../../utils/failures';
import { createTurns } from '../../utils/turns';
import { draftsSlice, selectDraft } from '../draftsSlice';

import { getEditedId, selectNewsDrafts } from './newsDraftsSlice';
import { forgetNewsItems } from './newsRemoval';
import {
    getRank,
    getReach,
    newsItemLoaded,
    newsItemsRemoved,
    newsRefreshed,
    newsRefreshFailed,
    newsRefreshStarted,
    olderNewsLoaded,
    selectHasOlderNews,
    selectKnownNews,
    selectListedNews,
    selectNewsCursor,
    selectNewsItem,
} from './newsSlice';

// One read at a time, so that a slow answer never undoes a newer one.
const inTurn = createTurns();

// As many items as the member has loaded, and a page more if new ones have pushed some of those out.
const fetchDownTo = async (listed) => {
    const first = await fetchNews(Math.max(PAGE_SIZES.news, listed.length));
    if (listed.length === 0 || getReach(first) <= getRank(listed.at(-1))) return first;
    const rest = await fetchNews(PAGE_SIZES.news, first.nextCursor);
    return { items: [...first.items, ...rest.items], nextCursor: rest.nextCursor };
};

/** Catches up on every item that was published, edited or deleted. */
export const refreshNews = () => (dispatch, getState) =>
    inTurn(async () => {
        const known = selectKnownNews(getState());
        dispatch(newsRefreshStarted());
        const page = await fetchDownTo(selectListedNews(getState())).catch((failure) => {
            if (failure.code !== 'cancelled') dispatch(newsRefreshFailed({ code: failure.code }));
            throw failure;
        });
        const present = new Set(page.items.map(({ id }) => id));
        const gone = known.filter(
            (item) => getRank(item) >= getReach(page) && !present.has(item.id)
        );
        dispatch(forgetNewsItems(gone.map(({ id }) => id)));
        dispatch(newsRefreshed({ page, at: getNowAsIso() }));
    });

export const loadOlderNews = () => async (dispatch, getState) => {
    // A list from the cache has no cursor yet.
    if (!selectNewsCursor(getState()) && selectHasOlderNews(getState())) {
        await dispatch(refreshNews());
    }
    await inTurn(async () => {
        const cursor = selectNewsCursor(getState());
        if (cursor) dispatch(olderNewsLoaded(await fetchNews(PAGE_SIZES.news, cursor)));
    });
};

/** Throws `not_found`, and drops the item, if the server has no such one. */
export const loadNewsItem = (id) => (dispatch) =>
    inTurn(async () => {
        const item = await fetchNewsItem(id).catch((failure) => {
            if (!['not_found', 'invalid'].includes(failure.code)) throw failure;
            dispatch(forgetNewsItems([id]));
            throw new Failure({ code: 'not_found' });
        });
        dispatch(newsItemLoaded(item));
    });

/** Finds out whether items that are being edited, and lie beyond the list, have been deleted. */
export const loadEditedNews = () => (dispatch, getState) => {
    const state = getState();
    const typed = Object.keys(draftsSlice.selectSlice(state)).filter((name) =>
        selectDraft(state, name)
    );
    const ids = new Set([...typed, ...Object.keys(selectNewsDrafts(state))].map(getEditedId));
    const unlisted = [...ids].filter((id) => id && !selectNewsItem(state, id));
    return Promise.allSettled(unlisted.map((id) => dispatch(loadNewsItem(id))));
};

export const deleteNewsItem = (id) => async (dispatch) => {
    await destroyNewsItem(id).catch((failure) => {
        if (failure.code !== 'not_found') throw failure;
    });
    dispatch(newsItemsRemoved([id]));
};
