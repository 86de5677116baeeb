// What the device holds that the server does not, and that signing out would erase.
import { createSelector } from '@reduxjs/toolkit';

import { isEmpty } from '../utils/isEmpty';

import { collectFromFeatures } from './features';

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
