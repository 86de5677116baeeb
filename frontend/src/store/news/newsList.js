import pLimit from 'p-limit';

import { PAGE_SIZES } from '../../../../common/limits';
import { destroyNewsItem, fetchNews, fetchNewsItem } from '../../services/api/newsService';
import { ifNotFound } from '../../utils/failures';
import { draftChanged, selectDraft, selectDraftNames } from '../draftsSlice';
import { changeLists, patchList, withItem, withoutItem } from '../lists/listChanges';
import { defineList, listsApi, selectItem } from '../lists/listsApi';
import { subjectsChanged } from '../lists/listVersionsSlice';

import { toDraftText } from './draftText';
import {
    getDraftName,
    getEditedId,
    newsDraftOrphaned,
    selectNewsDraft,
    selectNewsDrafts,
} from './newsDraftsSlice';

const NEWS = {
    subject: 'news',
    isStored: true,
    listPictures: ({ images }) => images,
    onRemoved: (id) => releaseNewsItem(id),
};

// An id from a link may be malformed.
const findOnServer = (id) =>
    fetchNewsItem(id).catch((failure) => {
        if (!['not_found', 'invalid'].includes(failure.code)) throw failure;
    });

const PAGES = { pageSize: PAGE_SIZES.news, sortBy: 'publishedAt' };

export const newsList = defineList('news', {
    ...NEWS,
    ...PAGES,
    fetchPage: (page) => fetchNews(page),
});

/** For editors. An item that leaves it was either published or deleted. */
export const scheduledNews = defineList('scheduledNews', {
    ...NEWS,
    ...PAGES,
    fetchPage: (page) => fetchNews({ ...page, scheduled: true }),
    onRemoved: (id) => loadNewsItem(id),
});

/** By a search's text. */
export const foundNews = defineList('foundNews', {
    ...PAGES,
    subject: NEWS.subject,
    fetchPage: (page, q) => fetchNews({ ...page, q }),
});

/** By id, an item that was opened from outside the list. It is empty if there is no such item. */
export const linkedNews = defineList('linkedNews', {
    ...NEWS,
    fetchPage: async (_, id) => ({ items: [await findOnServer(id)].filter(Boolean) }),
});

export const selectListedNewsItem = (state, id) =>
    selectItem(state, newsList, id) ?? selectItem(state, scheduledNews, id);

export const selectNewsItem = (state, id) =>
    selectListedNewsItem(state, id) ?? selectItem(state, linkedNews, id, id);

// Every list takes the change, so that none has to be read again. With no `item`, it is gone.
const fileNewsItem = (id, item) => (dispatch, getState) => {
    const home = item && (item.publishAt ? scheduledNews : newsList);
    const paged = [newsList, scheduledNews].map((definition) => ({
        definition,
        getItems: definition === home ? withItem(definition, item) : withoutItem(id),
    }));
    const linked = listsApi.util
        .selectCachedArgsForQuery(getState(), linkedNews.name)
        .map((arg) => ({
            definition: linkedNews,
            arg,
            getItems: ({ items }) => (arg === id ? [item].filter(Boolean) : items),
        }));
    dispatch(changeLists(NEWS.subject, [...paged, ...linked]));
};

/** Takes an item as the server gave it. */
export const putNewsItem = (item) => fileNewsItem(item.id, item);

// The draft of an edit has only what was changed, so it takes the rest while that is still here.
const keepAsNewDraft = (id) => (dispatch, getState) => {
    const state = getState();
    const name = getDraftName(id);
    const [text, pictures] = [selectDraft(state, name), selectNewsDraft(state, name)];
    if (!(text || pictures) || pictures?.isOrphan) return;
    const { expected: _, ...value } = { ...toDraftText(selectNewsItem(state, id)), ...text };
    dispatch(draftChanged({ name, value }));
    dispatch(newsDraftOrphaned(id));
};

const releaseNewsItem = (id) => (dispatch) => {
    dispatch(keepAsNewDraft(id));
    dispatch(patchList(linkedNews, id, () => ({ items: [] })));
};

/** Drops items that the server no longer has. What was being written for one is not lost. */
export const forgetNewsItems = (ids) => (dispatch) => {
    for (const id of ids) {
        dispatch(keepAsNewDraft(id));
        dispatch(fileNewsItem(id));
    }
};

// So that a slow answer never undoes a newer one.
const oneAtATime = pLimit(1);

/** Reads one item that has changed. If that fails, all news counts as outdated. */
export const loadNewsItem = (id) => (dispatch) =>
    oneAtATime(() =>
        findOnServer(id).then(
            (item) => dispatch(item ? putNewsItem(item) : forgetNewsItems([id])),
            () => dispatch(subjectsChanged(['news']))
        )
    );

/** Finds out whether items that are being edited, and lie beyond the list, have been deleted. */
export const loadEditedNews = () => (dispatch, getState) => {
    const state = getState();
    const names = [...selectDraftNames(state), ...Object.keys(selectNewsDrafts(state))];
    const ids = new Set(names.map(getEditedId));
    const isUnchecked = (id) =>
        id &&
        !selectListedNewsItem(state, id) &&
        !selectNewsDraft(state, getDraftName(id))?.isOrphan;
    const check = async (id) => (await findOnServer(id)) ?? dispatch(forgetNewsItems([id]));
    return Promise.allSettled([...ids].filter(isUnchecked).map(check));
};

export const deleteNewsItem = (id) => async (dispatch) => {
    await destroyNewsItem(id).catch(ifNotFound());
    dispatch(fileNewsItem(id));
};
