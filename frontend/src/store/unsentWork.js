// What the device holds that the server does not, and that signing out would erase.
import { createSelector } from '@reduxjs/toolkit';

import { protectStorage } from '../services/device/storage/storageProtection';
import { isEmpty } from '../utils/isEmpty';

import { collectFromFeatures } from './features';
import { stopAll, watchState } from './watching';

// Whatever a feature stores counts, unless it is declared a cache.
const KINDS = [
    ...collectFromFeatures('unsent'),
    ...collectFromFeatures('stored')
        .filter(({ isCache }) => !isCache)
        .map(({ name, select, selectWork = select }) => ({
            name,
            selectCount: (state) => Number(!isEmpty(selectWork(state))),
        })),
];

/** `{ name, count }` for each kind of which there is any. */
export const selectUnsentWork = createSelector(
    KINDS.map(({ selectCount }) => selectCount),
    (...counts) =>
        KINDS.map(({ name }, index) => ({ name, count: counts[index] })).filter(
            ({ count }) => count > 0
        )
);

export const selectHasUnsentWork = (state) => selectUnsentWork(state).length > 0;

export const protectUnsentWork = (store) => {
    let release = null;
    const protect = (hasUnsentWork) => {
        release?.();
        release = hasUnsentWork ? protectStorage() : null;
    };
    protect(selectHasUnsentWork(store.getState()));
    return stopAll([watchState(store, selectHasUnsentWork, protect), () => protect(false)]);
};
