import { createSelector } from '@reduxjs/toolkit';

import i18n from '../../locales/i18n';
import { draftChanged, draftDiscarded, draftsSlice, selectDraft } from '../draftsSlice';

import { offerPicturesBack, uploadPicture } from './draftPictures';
import {
    getDraftKey,
    getDraftName,
    isNewDraftKey,
    isStorable,
    newsDraftDropped,
    newsDraftStarted,
    selectNewsDraft,
    selectNewsDrafts,
} from './newsDraftsSlice';

/** The drafts of new items as `{ key, text?, changedAt? }`, the last typed in first. */
export const selectNewDrafts = createSelector(
    [draftsSlice.selectSlice, selectNewsDrafts],
    (texts, pictures) =>
        Object.keys({ ...texts, ...pictures })
            .filter((name) => isNewDraftKey(getDraftKey(name)))
            .filter((name) => texts[name]?.value || pictures[name])
            .map((name) => ({
                key: getDraftKey(name),
                text: texts[name]?.value,
                changedAt: texts[name]?.changedAt,
            }))
            .sort((one, other) => (other.changedAt ?? 0) - (one.changedAt ?? 0))
);

/** Ends when the offer to undo does. */
export const deleteDraftWithUndo = (key) => (dispatch, getState) => {
    const name = getDraftName(key);
    const value = selectDraft(getState(), name);
    const draft = selectNewsDraft(getState(), name);
    const pictures = draft?.pictures.filter(isStorable) ?? [];
    dispatch(newsDraftDropped(name));
    dispatch(draftDiscarded(name));

    const putBack = () => {
        if (value) dispatch(draftChanged({ name, value }));
        if (draft) dispatch(newsDraftStarted({ name, ...draft, pictures }));
        return Promise.all(pictures.map((picture) => dispatch(uploadPicture(picture.key))));
    };
    return dispatch(offerPicturesBack(pictures, i18n.t('newsEditor.drafts.deleted'), putBack));
};
