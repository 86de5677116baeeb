import { sendUnsentSignOut } from '../services/api/signInKeeper';
import { keepClockSet } from '../services/clockKeeping';
import { watchNetwork } from '../services/device/networkStatus';
import { deviceKey, readValue } from '../services/device/storage/keyValueStore';

import { followSignInOfOtherTabs, resumeAccount } from './account/accountLifecycle';
import { networkChanged } from './connectionSlice';
import { forumLoaded, forumSlice } from './forumSlice';
import { joiningRestored, joiningSlice } from './joining/joiningSlice';
import { flushWhenLeaving, keepStored } from './persistence';
import { preferencesRestored, preferencesSlice } from './preferencesSlice';

const DEVICE_SLICES = [
    [preferencesSlice, preferencesRestored],
    [forumSlice, forumLoaded],
    [joiningSlice, joiningRestored],
];

/** Brings a new store to life from what the device kept. Only a lost sign-in waits for the network. */
export const startStore = async (store) => {
    await keepClockSet();
    for (const [slice, restored] of DEVICE_SLICES) {
        const key = deviceKey(slice.name);
        store.dispatch(restored(await readValue(key)));
        keepStored(store, key, { select: slice.selectSlice, changedInOtherTab: restored });
    }
    flushWhenLeaving();
    watchNetwork((hasNetwork) => {
        store.dispatch(networkChanged(hasNetwork));
        if (hasNetwork) sendUnsentSignOut();
    });
    followSignInOfOtherTabs(store);
    await store.dispatch(resumeAccount());
};
