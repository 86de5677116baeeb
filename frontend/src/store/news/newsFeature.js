import { RECEIVED_EVENTS } from '../../../../common/events';
import { onServerEvent } from '../../services/forumSocket';
import { stopAll } from '../watching';

import {
    newsDraftsReplaced,
    newsDraftsSlice,
    selectNewsDrafts,
    toStoredDrafts,
} from './newsDraftsSlice';
import { loadEditedNews, loadNewsItem } from './newsList';

export const followNews = ({ dispatch }) =>
    stopAll([
        onServerEvent('connect', () => dispatch(loadEditedNews())),
        onServerEvent(RECEIVED_EVENTS.newsChanged, ({ id }) => dispatch(loadNewsItem(id))),
    ]);

export const newsFeature = {
    slices: [newsDraftsSlice],
    stored: [
        {
            name: 'newsDrafts',
            select: selectNewsDrafts,
            trim: toStoredDrafts,
            changedInOtherTab: newsDraftsReplaced,
        },
    ],
    tasks: [followNews],
};
