import { useDispatch, useSelector } from 'react-redux';

import { addPictures, removePictureWithUndo, uploadPicture } from '../../store/news/draftPictures';
import {
    pictureMoved,
    selectNewsDraft,
    selectPictureUploads,
    toDraftPictures,
} from '../../store/news/newsDraftsSlice';
import { startNewsDraft } from '../../store/news/publishing';

const getStatus = ({ kept, media }, upload) => {
    if (media) return 'ready';
    if (!kept) return 'compressing';
    if (!upload) return 'waiting';
    return upload.failure ? 'failed' : 'uploading';
};

/**
 * The pictures of the draft `name`, which may edit `original`, and what can be done to them.
 * Each has a `status`, and its upload's `progress` or `failure`.
 */
export const useDraftPictures = (name, original) => {
    const dispatch = useDispatch();
    const draft = useSelector((state) => selectNewsDraft(state, name));
    const uploads = useSelector(selectPictureUploads);

    // Opening an item is no draft yet: its first change is.
    const change = (action) => {
        dispatch(startNewsDraft(name, original));
        return dispatch(action);
    };

    return {
        name,
        pictures: (draft?.pictures ?? toDraftPictures(original)).map((picture) => ({
            ...picture,
            ...uploads[picture.key],
            status: getStatus(picture, uploads[picture.key]),
        })),
        add: (files) => change(addPictures(name, files)),
        move: (from, to) => change(pictureMoved({ name, from, to })),
        remove: (key) => change(removePictureWithUndo(key)),
        retry: (key) => dispatch(uploadPicture(key)),
    };
};
