import { useDispatch, useSelector } from 'react-redux';

import { selectIsConnected } from '../../store/connectionSlice';
import { addPictures, removePictureWithUndo, uploadPicture } from '../../store/news/draftPictures';
import {
    pictureChanged,
    pictureMoved,
    selectNewsDraft,
    toDraftPictures,
} from '../../store/news/newsDraftsSlice';
import { startNewsDraft } from '../../store/news/publishing';
import { selectItems, selectProgressById } from '../../store/room/outbox/outboxSlice';

const getStatus = (picture, item, isConnected) => {
    if (picture.media) return 'ready';
    if (item?.failure) return 'failed';
    if (!picture.kept || (item?.attachment ?? picture).needsPreparing) return 'compressing';
    return isConnected && item ? 'uploading' : 'waiting';
};

/**
 * The pictures of the draft `name`, which may edit `original`, and what can be done to them.
 * Each has a `status`, and its upload's `progress` or `failure`.
 */
export const useDraftPictures = (name, original) => {
    const dispatch = useDispatch();
    const draft = useSelector((state) => selectNewsDraft(state, name));
    const items = useSelector(selectItems);
    const progress = useSelector(selectProgressById);
    const isConnected = useSelector(selectIsConnected);

    const addStatus = (picture) => {
        const item = items.find(({ id }) => id === picture.key);
        const status = getStatus(picture, item, isConnected);
        return {
            ...picture,
            status,
            kept: item?.attachment.file ?? picture.kept,
            progress: progress[picture.key] ?? 0,
            failure: item?.failure,
        };
    };

    // Opening an item is no draft yet: its first change is.
    const change = (action) => {
        dispatch(startNewsDraft(name, original));
        return dispatch(action);
    };

    return {
        name,
        pictures: (draft?.pictures ?? toDraftPictures(original)).map(addStatus),
        add: (files) => change(addPictures(name, files)),
        move: (from, to) => change(pictureMoved({ name, from, to })),
        describe: (key, details) => change(pictureChanged({ key, ...details })),
        remove: (key) => change(removePictureWithUndo(key)),
        retry: (key) => dispatch(uploadPicture(key)),
    };
};
