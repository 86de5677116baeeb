import { draftChanged, selectDraft } from '../draftsSlice';

import { getDraftName, newsDraftOrphaned, selectNewsDraft } from './newsDraftsSlice';
import { newsItemsRemoved, selectNewsItem } from './newsSlice';

// The draft of an edit holds only what was changed, so it takes the rest while that is still here.
const keepAsNewDraft = (id) => (dispatch, getState) => {
    const state = getState();
    const name = getDraftName(id);
    const [text, pictures] = [selectDraft(state, name), selectNewsDraft(state, name)];
    if (!(text || pictures) || pictures?.isOrphan) return;
    const { title = '', body = '' } = { ...selectNewsItem(state, id), ...text };
    dispatch(draftChanged({ name, value: { title, body } }));
    dispatch(newsDraftOrphaned(id));
};

/** Drops items that the server no longer has. What was being written for one is not lost. */
export const forgetNewsItems = (ids) => (dispatch) => {
    ids.forEach((id) => dispatch(keepAsNewDraft(id)));
    dispatch(newsItemsRemoved(ids));
};
