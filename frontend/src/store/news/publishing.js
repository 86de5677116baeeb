import { toEdit } from '../../../../common/edits';
import { patchNewsItem, postNewsItem } from '../../services/api/newsService';
import { createRandomId } from '../../services/device/randomId';
import { Failure, passOnCurrent } from '../../utils/failures';
import { draftDiscarded } from '../draftsSlice';
import { flushStoredState } from '../persistence';

import { finishCompressing, removePicture, uploadPicture } from './draftPictures';
import {
    getDraftName,
    newsDraftDropped,
    newsDraftStarted,
    pictureChanged,
    selectNewsDraft,
    selectPictureUploads,
    toDraftPictures,
} from './newsDraftsSlice';
import { newsItemLoaded, selectNewsItem } from './newsSlice';

/** Does nothing if the draft of this item, or of a new one, is there already. */
export const startNewsDraft = (item) =>
    newsDraftStarted({
        name: getDraftName(item?.id),
        id: item?.id ?? createRandomId(),
        updatedAt: item?.updatedAt,
        pictures: toDraftPictures(item),
    });

export const discardNewsDraft = (name) => (dispatch, getState) => {
    const pictures = selectNewsDraft(getState(), name)?.pictures ?? [];
    pictures.forEach(({ key }) => dispatch(removePicture(key)));
    dispatch(newsDraftDropped(name));
    dispatch(draftDiscarded(name));
    flushStoredState();
};

const patchChanges = (item, content, original) => {
    const edit = toEdit(content, original);
    return edit ? patchNewsItem(item.id, edit) : item;
};

const uploadAll = async (name, dispatch, getState) => {
    const getPictures = () => selectNewsDraft(getState(), name)?.pictures;
    await finishCompressing();
    await Promise.all((getPictures() ?? []).map(({ key }) => dispatch(uploadPicture(key))));

    const pictures = getPictures();
    if (!pictures) throw new Failure({ code: 'cancelled' });
    const missing = pictures.find(({ media }) => !media);
    if (!missing) return pictures.map(({ media }) => media.url);
    const { failure } = selectPictureUploads(getState())[missing.key] ?? {};
    throw new Failure(failure ?? { code: 'unreachable' });
};

const send = async ({ name, text, original }, dispatch, getState) => {
    const findPublished = () => original && selectNewsItem(getState(), original.id);
    // With no draft of the pictures, they go on following what other editors do to them.
    if (findPublished() && !selectNewsDraft(getState(), name)) {
        return patchChanges(findPublished(), text, original);
    }
    dispatch(startNewsDraft(original));
    const content = { ...text, imageUrls: await uploadAll(name, dispatch, getState) };
    if (findPublished()) return patchChanges(findPublished(), content, original);

    // The id is on disk first. If an answer was lost, the server gives that try's item again.
    await flushStoredState();
    const item = await postNewsItem({ id: selectNewsDraft(getState(), name).id, ...content });
    return patchChanges(item, content, item);
};

// The server drops an upload that nothing holds after a while, and a picture that was edited out.
const forgetLostUploads = (name, dispatch, getState) => {
    const { id, pictures } = selectNewsDraft(getState(), name);
    const heldUrls = selectNewsItem(getState(), id)?.imageUrls ?? [];
    const doubtful = pictures.filter(({ media }) => !heldUrls.includes(media?.url));
    doubtful.forEach(({ key, kept }) =>
        dispatch(kept ? pictureChanged({ key, media: null }) : removePicture(key))
    );
    return doubtful.every(({ kept }) => kept);
};

/** Publishes a new item, or saves the changes to `original`, the item as the form shows it. */
export const publishNewsDraft = (text, original) => async (dispatch, getState) => {
    const name = getDraftName(original?.id);
    const attempt = () =>
        send({ name, text, original }, dispatch, getState).catch(
            passOnCurrent((current) => dispatch(newsItemLoaded(current)))
        );

    const item = await attempt().catch((failure) => {
        const canSendAgain =
            failure.reason === 'media_gone' && forgetLostUploads(name, dispatch, getState);
        if (!canSendAgain) throw failure;
        return attempt();
    });
    dispatch(newsItemLoaded(item));
    dispatch(discardNewsDraft(name));
};
