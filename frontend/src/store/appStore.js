import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { accountClosed } from './account/accountActions';
import { accountSlice } from './account/accountSlice';
import { connectionSlice } from './connectionSlice';
import { collectFromFeatures } from './features';
import { forumSlice } from './forumSlice';
import { noticeSlice } from './noticeSlice';
import { preferencesSlice } from './preferencesSlice';

const combined = combineSlices(
    accountSlice,
    connectionSlice,
    forumSlice,
    noticeSlice,
    preferencesSlice,
    ...collectFromFeatures('slices')
);

const keepDeviceState = ({ connection, forum, preferences }) => ({
    connection,
    forum,
    preferences,
});

const reducer = (state, action) =>
    combined(accountClosed.match(action) ? keepDeviceState(state) : state, action);

export const createAppStore = () => {
    const store = configureStore({
        reducer,
        // Both checks walk the whole state on each action, which a long chat makes too slow.
        middleware: (getDefaults) =>
            getDefaults({
                immutableCheck: false,
                serializableCheck: false,
                thunk: { extraArgument: { subscribe: (listener) => store.subscribe(listener) } },
            }),
    });
    return store;
};
