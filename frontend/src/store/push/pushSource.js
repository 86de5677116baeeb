// What the store knows of the chat and the news, as the PushService's rule takes it.
import { isMemberPresent } from '../../services/device/notifications/presence';
import { selectAccountId } from '../account/accountSlice';
import { selectIsConnected } from '../connectionSlice';
import { selectList } from '../lists/listsApi';
import { selectListVersion } from '../lists/listVersionsSlice';
import { newsList } from '../news/newsList';
import { selectIsNewsUnread, selectUnreadNews } from '../news/unreadNews';
import { selectChatLevel } from '../preferencesSlice';
import { loadOlderToMe, selectToMeGap } from '../room/mentions';
import { toRow } from '../room/roomRows';
import { selectContext } from '../room/roomSelectors';
import { selectHasRoom, selectIsCaughtUp } from '../room/roomSlice';
import { listMessages } from '../room/roomTables';
import { selectBlockedById } from '../safety/blockSelectors';
import { whenJobsRest } from '../serverJob';
import { stopAll, watchState } from '../watching';

const selectNewsData = (state) => newsList.endpoint.select()(state).data;
const selectNewsVersion = (state) => selectListVersion(state, newsList.subject);

const selectIsNewsCurrent = (state) => {
    const version = selectNewsVersion(state);
    return Boolean(version) && selectList(state, newsList)?.version === version;
};

const selectChat = (state) => {
    const context = selectContext(state);
    const { epoch, lastSeq, lastReadSeq } = context.room;
    const unread = listMessages(context.room, (lastReadSeq ?? lastSeq) + 1);
    return { epoch, lastSeq, unreadRows: unread.map((message) => toRow(context, message)) };
};

const selectNews = (state) =>
    selectList(state, newsList)?.items.map((item) => ({
        ...item,
        isUnread: selectIsNewsUnread(state, item.id),
    }));

// In front nothing is announced, so the cache will do, and reading offline clears a notification.
const selectFacts = (state, isInFront) => ({
    accountId: selectAccountId(state),
    blocked: selectBlockedById(state),
    chatLevel: selectChatLevel(state),
    chat:
        selectHasRoom(state) && (isInFront || (selectIsCaughtUp(state) && !selectToMeGap(state)))
            ? selectChat(state)
            : null,
    news: isInFront || selectIsNewsCurrent(state) ? selectNews(state) : null,
});

const WATCHED = [
    selectContext,
    selectIsCaughtUp,
    selectChatLevel,
    selectNewsData,
    selectNewsVersion,
    selectUnreadNews,
];

export const createPushSource = (store) => {
    const { dispatch, getState } = store;

    const loadMentions = async () => {
        const gap = selectIsCaughtUp(getState()) && selectToMeGap(getState());
        if (!gap) return;
        await dispatch(loadOlderToMe());
        if (selectToMeGap(getState()) < gap) await loadMentions();
    };
    // A closed app has no screen to read the list again.
    const loadNews = () =>
        selectNewsVersion(getState()) &&
        !selectIsNewsCurrent(getState()) &&
        dispatch(newsList.endpoint.initiate(undefined, { forceRefetch: true, subscribe: false }));

    return {
        whenCaughtUp: whenJobsRest,
        complete: () =>
            selectIsConnected(getState()) && Promise.allSettled([loadMentions(), loadNews()]),
        read: () => selectFacts(getState(), isMemberPresent()),
        watch: (onChange) => stopAll(WATCHED.map((select) => watchState(store, select, onChange))),
    };
};
