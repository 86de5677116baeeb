import { RECEIVED_EVENTS } from '../../../../common/events';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { onServerEvent } from '../../services/forumSocket';
import { getMediaUrls } from '../../utils/media/mediaUrls';
import { stopAll, watchState } from '../watching';

import { cancelUploads, resumeUploads } from './draftPictures';
import {
    newsDraftsReplaced,
    newsDraftsSlice,
    selectNewsDrafts,
    toStoredDrafts,
} from './newsDraftsSlice';
import { newsSlice, selectKnownNews, toNewsCache } from './newsSlice';
import { loadEditedNews, loadNewsItem, refreshNews } from './newsThunks';

// What a failed read misses is caught up on with the next connection.
const keepNewsFresh = ({ dispatch }) => {
    const refresh = () => dispatch(refreshNews()).catch(() => {});
    refresh();
    return stopAll([
        onServerEvent('connect', refresh),
        onServerEvent('connect', () => dispatch(loadEditedNews())),
        onServerEvent(RECEIVED_EVENTS.newsChanged, ({ id }) =>
            dispatch(loadNewsItem(id)).catch(() => {})
        ),
    ]);
};

const listUrls = (items) => items.flatMap(({ images }) => images.flatMap(getMediaUrls));

const forgetRemovedPictures = (store) =>
    watchState(store, selectKnownNews, (items, previous) => {
        const held = new Set(listUrls(items));
        forgetCachedMedia(listUrls(previous).filter((url) => !held.has(url)));
    });

const keepUploading = ({ dispatch }) =>
    stopAll([onServerEvent('connect', () => dispatch(resumeUploads())), cancelUploads]);

export const newsFeature = {
    slices: [newsSlice, newsDraftsSlice],
    stored: [
        { name: 'news', select: newsSlice.selectSlice, trim: toNewsCache, isCache: true },
        {
            name: 'newsDrafts',
            select: selectNewsDrafts,
            trim: toStoredDrafts,
            changedInOtherTab: newsDraftsReplaced,
        },
    ],
    tasks: [keepNewsFresh, forgetRemovedPictures, keepUploading],
};
