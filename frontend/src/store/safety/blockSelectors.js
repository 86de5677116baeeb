import { createSelector } from '@reduxjs/toolkit';

import { SAFETY_EVENTS } from '../room/outbox/outboxItems';
import { selectSafetyItems } from '../room/outbox/outboxSlice';

import { applyBlock, selectBlockList } from './safetySlice';

/** The server's list with the unsent blocks and unblocks on top. Null while there is neither. */
export const selectBlocked = createSelector([selectBlockList, selectSafetyItems], (people, items) =>
    items
        .filter(({ event }) => event === SAFETY_EVENTS.block)
        .reduce((changed, { payload }) => applyBlock(changed, payload), people)
);

export const selectBlockedById = createSelector(selectBlocked, (people) =>
    Object.fromEntries((people ?? []).map((person) => [person.id, person]))
);
