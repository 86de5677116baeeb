import { combineSlices, configureStore, createDynamicMiddleware } from '@reduxjs/toolkit';

import { accountClosed } from './account/accountActions';
import { accountSlice } from './account/accountSlice';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { forumSlice } from './forumSlice';
import { joiningSlice } from './joining/joiningSlice';
import { noticeSlice } from './noticeSlice';
import { preferencesSlice } from './preferencesSlice';

const combined = combineSlices(
    accountSlice,
    connectionSlice,
    draftsSlice,
    forumSlice,
    joiningSlice,
    noticeSlice,
    preferencesSlice
);
const laterMiddleware = createDynamicMiddleware();

/** For code that loads later. The state of its slices is there from the next action on. */
export const extendStore = ({ slices, middleware }) => {
    slices.forEach((slice) => combined.inject(slice));
    laterMiddleware.addMiddleware(...middleware);
};

const keepDeviceState = ({ connection, forum, joining, preferences }) => ({
    connection,
    forum,
    joining,
    preferences,
});

const reducer = (state, action) =>
    combined(accountClosed.match(action) ? keepDeviceState(state) : state, action);

/** `loadMemberStore` gives a promise of `memberStore.js`, which a visitor does without. */
export const createAppStore = (loadMemberStore) => {
    const subscribe = (listener) => store.subscribe(listener);
    const store = configureStore({
        reducer,
        // Both checks walk the whole state on each action, which a long chat makes too slow.
        middleware: (getDefaults) =>
            getDefaults({
                immutableCheck: false,
                serializableCheck: false,
                thunk: { extraArgument: { subscribe, loadMemberStore } },
            }).concat(laterMiddleware.middleware),
        // Batching would put off RTK Query's changes, and their storing, until the next frame.
        enhancers: (getDefaults) => getDefaults({ autoBatch: false }),
    });
    return store;
};
