import { createSelector } from '@reduxjs/toolkit';

import { SAFETY_EVENTS } from '../room/outbox/outboxItems';
import { selectSafetyItems } from '../room/outbox/outboxSlice';

import { applyBlock, selectBlockList, selectFormerSeqs } from './safetySlice';

/** The server's list with the unsent blocks and unblocks on top. Null while there is neither. */
export const selectBlocked = createSelector([selectBlockList, selectSafetyItems], (people, items) =>
    items
        .filter(({ event }) => event === SAFETY_EVENTS.block)
        .reduce((changed, { payload }) => applyBlock(changed, payload), people)
);

/** For `isFromBlocked`. A former member has no id, so each of their messages is here by its seq. */
export const selectBlockedById = createSelector(
    [selectBlocked, selectFormerSeqs],
    (people, formerSeqs) =>
        Object.fromEntries(
            [...(people ?? []).map(({ id }) => id), ...formerSeqs].map((key) => [key, true])
        )
);

export const isFromBlocked = (blocked, { senderId, seq }) => senderId in blocked || seq in blocked;
