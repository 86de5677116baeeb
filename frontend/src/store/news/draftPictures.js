import { NEWS_PICTURES } from '../../../../common/limits';
import i18n from '../../locales/i18n';
import { uploadAttachment } from '../../services/api/mediaService';
import { createRandomId } from '../../services/device/randomId';
import { discardKeptFile, keepFile, openKeptFile } from '../../services/device/storage/keptFiles';
import { compressPicture } from '../../services/pictureCompression';
import { createTurns } from '../../utils/turns';
import { selectAccountId } from '../account/accountSlice';
import { selectHasNetwork } from '../connectionSlice';
import { offerUndo } from '../noticeSlice';
import { flushStoredState } from '../persistence';

import {
    pictureChanged,
    pictureMoved,
    pictureRemoved,
    picturesAdded,
    pictureUploadChanged,
    selectDraftPicture,
    selectNewsDraft,
    selectNewsDrafts,
} from './newsDraftsSlice';

// One of each at a time: compressing takes much memory, and uploads would only share the line.
const compressInTurn = createTurns();
const uploadInTurn = createTurns();

// By picture: `{ done, request }` while it waits or uploads.
const uploads = new Map();

/** Ends once the pictures added so far are compressed. */
export const finishCompressing = () => compressInTurn(() => {});

const send = async (key, signal, dispatch, getState) => {
    const picture = selectDraftPicture(getState(), key);
    if (!picture) return;
    try {
        const file = await openKeptFile(selectAccountId(getState()), picture.kept);
        const onProgress = (progress) => dispatch(pictureUploadChanged({ key, progress }));
        const media = await uploadAttachment({ kind: 'image', file }, { onProgress, signal });
        dispatch(pictureChanged({ key, media }));
    } catch ({ code, reason, kind, maxMb }) {
        if (code === 'cancelled') return;
        dispatch(pictureUploadChanged({ key, failure: { code, reason, kind, maxMb } }));
    }
};

/** Uploads a picture that needs it. It never throws: a failure shows on the picture. */
export const uploadPicture = (key) => async (dispatch, getState) => {
    const picture = selectDraftPicture(getState(), key);
    if (!picture?.kept || picture.media || !selectHasNetwork(getState())) return;
    if (!uploads.has(key)) {
        const request = new AbortController();
        dispatch(pictureUploadChanged({ key, progress: 0 }));
        const done = uploadInTurn(() => send(key, request.signal, dispatch, getState));
        uploads.set(key, { request, done: done.finally(() => uploads.delete(key)) });
    }
    await uploads.get(key).done;
};

export const resumeUploads = () => (dispatch, getState) =>
    Object.values(selectNewsDrafts(getState()))
        .flatMap(({ pictures }) => pictures)
        .forEach(({ key }) => dispatch(uploadPicture(key)));

export const cancelUploads = () => uploads.forEach(({ request }) => request.abort());

const prepare = async (key, original, dispatch, getState) => {
    const accountId = selectAccountId(getState());
    const isWanted = () => selectDraftPicture(getState(), key);
    if (!isWanted()) return;
    try {
        const kept = await keepFile(accountId, (await compressPicture(original)).file);
        if (!isWanted()) {
            await discardKeptFile(accountId, kept);
            return;
        }
        dispatch(pictureChanged({ key, kept }));
        flushStoredState();
        dispatch(uploadPicture(key));
    } catch (failure) {
        dispatch(pictureRemoved(key));
        return { name: original.name, failure };
    }
};

/** The pictures show at once. Those that are refused go again, and are given as `{ name, failure }`. */
export const addPictures = (name, files) => async (dispatch, getState) => {
    const keys = files.map(() => createRandomId());
    dispatch(picturesAdded({ name, keys }));
    const refusals = await Promise.all(
        keys.map((key, at) => compressInTurn(() => prepare(key, files[at], dispatch, getState)))
    );
    return refusals.filter(Boolean);
};

const takeOut = (key, dispatch, getState) => {
    const picture = selectDraftPicture(getState(), key);
    uploads.get(key)?.request.abort();
    dispatch(pictureRemoved(key));
    return picture;
};

// A copy that stays behind is swept up at the next start.
const discardCopy = (accountId, picture) =>
    picture?.kept && discardKeptFile(accountId, picture.kept).catch(() => {});

export const removePicture = (key) => (dispatch, getState) => {
    discardCopy(selectAccountId(getState()), takeOut(key, dispatch, getState));
};

const findPlace = (state, key) =>
    Object.entries(selectNewsDrafts(state))
        .map(([name, { id, pictures }]) => ({
            name,
            id,
            at: pictures.findIndex((each) => each.key === key),
        }))
        .find(({ at }) => at >= 0);

/** Says whether the draft was still there, with room for it. */
const putBack = (picture, { name, id, at }, dispatch, getState) => {
    const draft = selectNewsDraft(getState(), name);
    if (draft?.id !== id || draft.pictures.length >= NEWS_PICTURES.max) return false;
    dispatch(picturesAdded({ name, keys: [picture.key] }));
    dispatch(pictureChanged(picture));
    dispatch(pictureMoved({ name, from: draft.pictures.length, to: at }));
    dispatch(uploadPicture(picture.key));
    return true;
};

/** Ends when the offer to undo does. */
export const removePictureWithUndo = (key) => async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    const place = findPlace(getState(), key);
    const picture = takeOut(key, dispatch, getState);
    // One that is still being compressed has nothing to put back.
    if (!picture?.kept && !picture?.media) return;

    const isUndone = await dispatch(offerUndo(i18n.t('common.undoable.picture')));
    if (isUndone && putBack(picture, place, dispatch, getState)) return;
    await discardCopy(accountId, picture);
};
