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
import {
    followNewsReactions,
    newsReactionsSlice,
    selectQueuedReactionCount,
} from './newsReactions';
import { followUnreadNews, selectListedUnread, unreadNewsSlice } from './unreadNews';

export const followNews = ({ dispatch }) =>
    stopAll([
        onServerEvent('connect', () => dispatch(loadEditedNews())),
        onServerEvent(RECEIVED_EVENTS.newsChanged, ({ id }) => dispatch(loadNewsItem(id))),
    ]);

export const newsFeature = {
    slices: [newsDraftsSlice, unreadNewsSlice, newsReactionsSlice],
    stored: [
        {
            name: 'newsDrafts',
            select: selectNewsDrafts,
            trim: toStoredDrafts,
            changedInOtherTab: newsDraftsReplaced,
        },
        { name: 'unreadNews', select: selectListedUnread, isCache: true },
        { name: 'newsReactions', select: newsReactionsSlice.selectSlice, isCache: true },
    ],
    // Reading is not worth a warning.
    unsent: [{ name: 'newsReactions', selectCount: selectQueuedReactionCount }],
    tasks: [followUnreadNews, followNewsReactions, followNews],
};
