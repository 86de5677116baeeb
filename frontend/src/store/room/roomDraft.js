import { createSelector } from '@reduxjs/toolkit';

import { draftChanged, draftDiscarded, selectDraft } from '../draftsSlice';
import { keepingLastList } from '../memoizing';

import { selectItems } from './outbox/outboxSlice';
import { selectQuoteById } from './roomSelectors';

const TEXT = 'roomText';
const REPLY = 'roomReplyToId';
// `{ message, text }`. The composer shows it in place of the other two, which wait underneath.
const EDIT = 'roomEdit';

export const textChanged = (value) => draftChanged({ name: TEXT, value });
export const replyStarted = (id) => draftChanged({ name: REPLY, value: id });
export const replyEnded = () => draftDiscarded(REPLY);
export const editChanged = (value) => draftChanged({ name: EDIT, value });
export const editStarted = ({ id, clientId, type, text, createdAt }) =>
    editChanged({ message: { id, clientId, type, text, createdAt }, text: text ?? '' });
export const editEnded = () => draftDiscarded(EDIT);

export const selectEdit = (state) => selectDraft(state, EDIT);

/** What the composer's field shows. */
export const selectDraftText = (state) => selectEdit(state)?.text ?? selectDraft(state, TEXT) ?? '';

const selectRepliedId = (state) => selectDraft(state, REPLY);

export const selectRepliedQuote = (state) => {
    const quote = selectQuoteById(state, selectRepliedId(state));
    return quote?.isBlocked ? null : quote;
};

/** The messages that the draft and the outbox answer. */
export const selectAnsweredIds = createSelector(
    [selectRepliedId, selectItems],
    (repliedId, items) =>
        [repliedId, ...items.map(({ payload }) => payload.replyToId)].filter(Boolean),
    keepingLastList
);
