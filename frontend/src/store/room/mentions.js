import { createSelector } from '@reduxjs/toolkit';

import { selectAccountId } from '../account/accountSlice';
import { keepingLastList } from '../memoizing';
import { selectBlockedById } from '../safety/blockSelectors';

import { toRow } from './roomRows';
import { selectContext } from './roomSelectors';
import { selectRoom } from './roomSlice';
import { listMessages } from './roomTables';
import { findRange, loadPage } from './roomViews';

const TO_ME = { criteria: { key: 'toMe', params: { toMe: true } } };

/** The seqs of the unread messages that mention the member or reply to them, oldest first. */
export const selectUnreadToMe = createSelector(
    selectContext,
    (context) =>
        listMessages(context.room, (context.room.lastReadSeq ?? Infinity) + 1)
            .filter((message) => toRow(context, message).concern)
            .map(({ seq }) => seq),
    keepingLastList
);

/** The seq before which some of those may have yet to be fetched, or null. */
export const selectToMeGap = (state) => {
    const room = selectRoom(state);
    const from = findRange(room, TO_ME)?.from;
    return room.unread.count > 0 && from > room.lastReadSeq + 1 ? from : null;
};

export const loadOlderToMe = () => loadPage(TO_ME, 'older');

/** The Persons whose messages are loaded, latest to write first. */
export const listKnownWriters = (state) => {
    const room = selectRoom(state);
    const latestFirst = listMessages(room, 1).reverse();
    const ids = new Set(latestFirst.map(({ senderId }) => senderId));
    return [...ids].flatMap((id) => room.people[id]?.person ?? []);
};

export const canMention = (state, { id }) =>
    id !== selectAccountId(state) && !(id in selectBlockedById(state));
