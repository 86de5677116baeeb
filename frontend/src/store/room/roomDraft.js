import { createSelector } from '@reduxjs/toolkit';

import { keepNamed } from '../../utils/text/mentions';
import { draftChanged, draftDiscarded, selectDraft } from '../draftsSlice';
import { keepingLastList } from '../memoizing';

import { selectItems } from './outbox/outboxSlice';
import { selectQuoteById } from './roomSelectors';

const TEXT = 'roomText';
const REPLY = 'roomReplyToId';
// The `{ id, displayName }` of each person who was chosen and is still named in the text.
const MENTIONS = 'roomMentions';
// `{ message, text, mentions, keptIds }`. The composer shows it in place of the others, which wait
// underneath. `keptIds` are mentions whose names the device cannot find in the text.
const EDIT = 'roomEdit';
const NONE = [];

export const toMention = ({ id, displayName }) => ({ id, displayName });

export const textChanged = (value) => draftChanged({ name: TEXT, value });
export const mentionsChanged = (value) =>
    value.length > 0 ? draftChanged({ name: MENTIONS, value }) : draftDiscarded(MENTIONS);
export const replyStarted = (id) => draftChanged({ name: REPLY, value: id });
export const replyEnded = () => draftDiscarded(REPLY);
export const editChanged = (value) => draftChanged({ name: EDIT, value });
export const editStarted = ({ id, clientId, type, text, createdAt, mentionIds, mentioned }) => {
    const mentions = keepNamed(text ?? '', mentioned).map(toMention);
    return editChanged({
        message: { id, clientId, type, text, createdAt },
        text: text ?? '',
        mentions,
        keptIds: mentionIds.filter((each) => !mentions.some((mention) => mention.id === each)),
    });
};
export const editEnded = () => draftDiscarded(EDIT);

/** Adds `text` below what the member is writing. */
export const returnText = (text) => (dispatch, getState) =>
    dispatch(textChanged([selectDraft(getState(), TEXT), text].filter(Boolean).join('\n')));

/** Adds `url` to what the member is writing, once, on a line that what they type next will not join. */
export const addDraftLink = (url) => (dispatch, getState) => {
    const text = selectDraft(getState(), TEXT) ?? '';
    if (!text.includes(url)) dispatch(textChanged(`${text.trimEnd()}\n${url}\n`.trimStart()));
};

export const selectEdit = (state) => selectDraft(state, EDIT);

/** What the composer's field shows. */
export const selectDraftText = (state) => selectEdit(state)?.text ?? selectDraft(state, TEXT) ?? '';

export const selectDraftMentions = (state) =>
    selectEdit(state)?.mentions ?? selectDraft(state, MENTIONS) ?? NONE;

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
