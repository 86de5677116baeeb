import { toEdit } from '../../../../common/edits';
import { patchNewsItem, postNewsItem } from '../../services/api/newsService';
import { createRandomId } from '../../services/device/randomId';
import { passOnCurrent } from '../../utils/failures';
import { draftDiscarded } from '../draftsSlice';
import { flushStoredState } from '../persistence';

import { endPictureUndo, removePicture, uploadDraftPictures } from './draftPictures';
import {
    newsDraftDropped,
    newsDraftStarted,
    pictureChanged,
    selectNewsDraft,
    toDraftPictures,
    toPictureEdit,
} from './newsDraftsSlice';
import { forgetNewsItems, putNewsItem, selectNewsItem } from './newsList';

/** Does nothing if the draft is there already. `item` is the one that it edits, if any. */
export const startNewsDraft = (name, item) =>
    newsDraftStarted({
        name,
        id: item?.id ?? createRandomId(),
        updatedAt: item?.updatedAt,
        imageUrls: item?.imageUrls,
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

const patchChanges = (item, content, began) => {
    const edit = toEdit(content, item, began);
    return edit ? patchNewsItem(item.id, edit) : item;
};

const sendChanges = async ({ name, text, original, began }, dispatch, getState) => {
    const { expected } = toPictureEdit(selectNewsDraft(getState(), name), original);
    // Pictures that this editor left as they were go on following what others do to them.
    const pictures = expected && { imageUrls: await dispatch(uploadDraftPictures(name)) };
    return patchChanges(original, { ...text, ...pictures }, { ...expected, ...began });
};

const sendNew = async ({ name, text }, dispatch, getState) => {
    dispatch(startNewsDraft(name));
    const content = { ...text, imageUrls: await dispatch(uploadDraftPictures(name)) };

    // The id is on disk first. If an answer was lost, the server gives that try's item again.
    await flushStoredState();
    const item = await postNewsItem({ id: selectNewsDraft(getState(), name).id, ...content });
    return patchChanges(item, content);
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
