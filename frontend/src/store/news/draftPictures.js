// A picture of a news draft that has a `kept` file and no `media` is uploaded by the outbox, as the
// item whose id is its key.
import { NEWS_PICTURES } from '../../../../common/limits';
import i18n from '../../locales/i18n';
import { createRandomId } from '../../services/device/randomId';
import { Failure } from '../../utils/failures';
import { selectAccountId } from '../account/accountSlice';
import { selectConnectionStatus, selectHasNetwork } from '../connectionSlice';
import { offerUndo, offerWithdrawn } from '../noticeSlice';
import { PICTURE_EVENTS } from '../room/outbox/outboxItems';
import { selectItem } from '../room/outbox/outboxSlice';
import { cancelItem, discardMessage, queuePicture, retryMessage } from '../room/outbox/outboxTask';
import { afterCopies, keepForDraft, releaseFiles } from '../waitingFiles';
import { waitForState } from '../watching';

import {
    isStorable,
    pictureChanged,
    pictureMoved,
    pictureRemoved,
    picturesAdded,
    selectDraftPicture,
    selectNewsDraft,
    selectNewsDrafts,
} from './newsDraftsSlice';

/** Queues a picture that needs uploading, or retries it if it has failed. */
export const uploadPicture = (key) => async (dispatch, getState) => {
    const { kept, media, needsPreparing = false } = selectDraftPicture(getState(), key) ?? {};
    if (!kept || media) return;
    if (selectItem(getState(), key)) return dispatch(retryMessage(key));
    const event = PICTURE_EVENTS.news;
    await dispatch(queuePicture({ id: key, event, file: kept, needsPreparing }));
};

/** Gives a draft's pictures once all are uploaded. Throws as soon as one cannot be. */
export const uploadDraftPictures = (name) => async (dispatch, getState) => {
    const getPictures = () => selectNewsDraft(getState(), name)?.pictures;
    const listItems = () => getPictures()?.flatMap(({ key }) => selectItem(getState(), key) ?? []);
    const findFailure = () => listItems().find(({ failure }) => failure)?.failure;
    // A link that drops meanwhile is waited for, as long as the uploads have retries.
    const wasUnreachable = selectConnectionStatus(getState()) === 'unreachable';
    const isCutOff = () => wasUnreachable || !selectHasNetwork(getState());

    await afterCopies(() =>
        Promise.all(getPictures()?.map(({ key }) => dispatch(uploadPicture(key))) ?? [])
    );
    await dispatch(waitForState(() => !listItems()?.length || findFailure() || isCutOff()));
    if (!getPictures()) throw new Failure({ code: 'cancelled' });
    if (getPictures().every(({ media }) => media)) return getPictures();
    throw new Failure(findFailure() ?? { code: 'unreachable' });
};

export const removePicture = (key) => async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    const picture = selectDraftPicture(getState(), key);
    dispatch(pictureRemoved(key));
    if (selectItem(getState(), key)) await dispatch(cancelItem(key));
    await releaseFiles(accountId, [picture?.kept]);
};

const addPicture = async (key, file, dispatch, getState) => {
    await keepForDraft(selectAccountId(getState()), file, {
        isWanted: () => selectDraftPicture(getState(), key),
        onKept: (kept) => dispatch(pictureChanged({ key, kept, needsPreparing: true })),
    });
    // Behind the other copies: compressing would slow them, and only they outlive a restart.
    await afterCopies(() => dispatch(uploadPicture(key)));

    const findUnprepared = () => {
        const item = selectItem(getState(), key);
        return item?.attachment.needsPreparing ? item : null;
    };
    await dispatch(waitForState(() => !findUnprepared() || findUnprepared().failure));
    if (findUnprepared()) throw new Failure(findUnprepared().failure);
};

/** The pictures show at once. Those that are refused go again, and are given as `{ name, failure }`. */
export const addPictures = (name, files) => async (dispatch, getState) => {
    const keys = files.map(() => createRandomId());
    dispatch(picturesAdded({ name, keys }));
    const add = (key, at) =>
        addPicture(key, files[at], dispatch, getState).catch(async (failure) => {
            await dispatch(removePicture(key));
            return { name: files[at].name, failure };
        });
    return (await Promise.all(keys.map(add))).filter(Boolean);
};

const findPlace = (state, key) =>
    Object.entries(selectNewsDrafts(state))
        .map(([name, { id, pictures }]) => ({
            name,
            id,
            at: pictures.findIndex((each) => each.key === key),
        }))
        .find(({ at }) => at >= 0);

/** Does nothing if the draft is gone or has no room. */
const putBack = async (picture, { name, id, at }, dispatch, getState) => {
    const draft = selectNewsDraft(getState(), name);
    if (draft?.id !== id || draft.pictures.length >= NEWS_PICTURES.max) return;
    dispatch(picturesAdded({ name, keys: [picture.key] }));
    dispatch(pictureChanged(picture));
    dispatch(pictureMoved({ name, from: draft.pictures.length, to: at }));
    await dispatch(uploadPicture(picture.key));
};

const describeRemoval = () => i18n.t('common.undoable.picture');

export const endPictureUndo = () => offerWithdrawn(describeRemoval());

/** Stops the uploads of `pictures` that were removed, and keeps their files while Undo is offered. */
export const offerPicturesBack = (pictures, notice, undo) => async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    const items = pictures.flatMap(({ key }) => selectItem(getState(), key) ?? []);
    const [isUndone] = await Promise.all([
        dispatch(offerUndo(notice)),
        ...items.map(({ id }) => dispatch(discardMessage(id))),
    ]);
    if (isUndone) await undo();
    await releaseFiles(accountId, [
        ...pictures.map(({ kept }) => kept),
        ...items.map(({ attachment }) => attachment.file),
    ]);
};

/** Ends when the offer to undo does. */
export const removePictureWithUndo = (key) => async (dispatch, getState) => {
    const place = findPlace(getState(), key);
    const picture = selectDraftPicture(getState(), key);
    dispatch(pictureRemoved(key));
    // One that is still being copied has nothing to put back.
    if (!picture || !isStorable(picture)) return;
    const undo = () => putBack(picture, place, dispatch, getState);
    await dispatch(offerPicturesBack([picture], describeRemoval(), undo));
};
