import { isSame, toEdit } from '../../../../common/edits';
import { patchNewsItem, postNewsItem } from '../../services/api/newsService';
import { createRandomId } from '../../services/device/randomId';
import { passOnCurrent } from '../../utils/failures';
import { draftDiscarded } from '../draftsSlice';
import { flushStoredState } from '../persistence';

import { endPictureUndo, removePicture, uploadDraftPictures } from './draftPictures';
import { toItemText, toDraftText } from './draftText';
import {
    getPictureFields,
    newsDraftDropped,
    newsDraftStarted,
    pictureChanged,
    selectNewsDraft,
    toDraftPictures,
    toPictureEdit,
    toPictureFields,
} from './newsDraftsSlice';
import { forgetNewsItems, putNewsItem, selectNewsItem } from './newsList';

/** Does nothing if the draft is there already. `item` is the one that it edits, if any. */
export const startNewsDraft = (name, item) =>
    newsDraftStarted({
        name,
        id: item?.id ?? createRandomId(),
        updatedAt: item?.updatedAt,
        ...(item && getPictureFields(item)),
        pictures: toDraftPictures(item),
    });

export const discardNewsDraft = (name) => (dispatch, getState) => {
    const pictures = selectNewsDraft(getState(), name)?.pictures ?? [];
    pictures.forEach(({ key }) => dispatch(removePicture(key)));
    dispatch(endPictureUndo());
    dispatch(newsDraftDropped(name));
    dispatch(draftDiscarded(name));
    flushStoredState();
};

// The pictures' fields go together, or a caption could land on a picture that another editor moved.
const toWholePictureEdit = (pictures, item, began) => {
    const current = getPictureFields(item);
    if (!pictures || isSame(pictures, current)) return null;
    const { imageUrls, captions, coverFocus } = { ...current, ...began };
    return { ...pictures, expected: { imageUrls, captions, coverFocus } };
};

// `began` has the form's fields, or the item's once a save has been refused with it.
const toTextEdit = (text, item, began) => {
    const current = toDraftText(item);
    const { translation } = toItemText({ ...current, ...began });
    const saved = toItemText(current);
    const edit = toEdit(toItemText(text), saved, { translation, ...began });
    if (item.format !== 'plain' || !(edit?.format || edit?.body || edit?.translation)) return edit;
    // One format covers both bodies, so a save of either is refused if the other changed unseen.
    const tied = edit.format
        ? { body: saved.body, translation: saved.translation }
        : { format: 'plain' };
    return { ...tied, ...edit, expected: { ...tied, ...edit.expected } };
};

const patchChanges = (item, { text, pictures }, began) => {
    const edits = [toTextEdit(text, item, began), toWholePictureEdit(pictures, item, began)];
    if (!edits.some(Boolean)) return item;
    const expected = Object.assign({}, ...edits.map((edit) => edit?.expected));
    return patchNewsItem(item.id, Object.assign({}, ...edits, { expected }));
};

const uploadPictures = async (name, dispatch) =>
    toPictureFields(await dispatch(uploadDraftPictures(name)));

const sendChanges = async ({ name, text, original, began }, dispatch, getState) => {
    const { expected } = toPictureEdit(selectNewsDraft(getState(), name), original);
    // Pictures that this editor left as they were go on following what others do to them.
    const pictures = expected && (await uploadPictures(name, dispatch));
    return patchChanges(original, { text, pictures }, { ...expected, ...began });
};

const sendNew = async ({ name, text }, dispatch, getState) => {
    dispatch(startNewsDraft(name));
    const pictures = await uploadPictures(name, dispatch);

    // The id is on disk first. If an answer was lost, the server gives that try's item again.
    await flushStoredState();
    const { id } = selectNewsDraft(getState(), name);
    const item = await postNewsItem({ id, ...toItemText(text), ...pictures });
    return patchChanges(item, { text, pictures });
};

// The server drops an upload that nothing holds after a while, and a picture that was edited out.
const forgetLostUploads = (name, dispatch, getState) => {
    const { id, pictures } = selectNewsDraft(getState(), name);
    const publishedUrls = selectNewsItem(getState(), id)?.imageUrls ?? [];
    const doubtful = pictures.filter(({ media }) => !publishedUrls.includes(media?.url));
    doubtful.forEach(({ key, kept }) =>
        dispatch(kept ? pictureChanged({ key, media: null }) : removePicture(key))
    );
    return doubtful.every(({ kept }) => kept);
};

/**
 * Publishes the draft `name` with its `text` as a new item, or saves it as changes to `original`,
 * the item as the form shows it. `began` is what `toEdit` takes.
 */
export const publishNewsDraft = (draft) => async (dispatch, getState) => {
    const { name, original } = draft;
    // A picture that came back now would miss the item.
    dispatch(endPictureUndo());
    const attempt = () =>
        (original ? sendChanges : sendNew)(draft, dispatch, getState).catch(
            passOnCurrent((current) => dispatch(putNewsItem(current)))
        );

    const item = await attempt().catch((failure) => {
        if (original && failure.code === 'not_found') dispatch(forgetNewsItems([original.id]));
        const canSendAgain =
            failure.reason === 'media_gone' && forgetLostUploads(name, dispatch, getState);
        if (!canSendAgain) throw failure;
        return attempt();
    });
    dispatch(putNewsItem(item));
    dispatch(discardNewsDraft(name));
};

export const publishScheduledItem = (id) => async (dispatch) =>
    dispatch(putNewsItem(await patchNewsItem(id, { publishAt: null })));
