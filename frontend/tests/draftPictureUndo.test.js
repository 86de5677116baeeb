import { networkChanged } from '../src/store/connectionSlice';
import { addPictures, removePicture } from '../src/store/news/draftPictures';
import {
    newsDraftDropped,
    newsDraftStarted,
    selectNewsDraft,
} from '../src/store/news/newsDraftsSlice';
import { noticeDismissed, undoPressed } from '../src/store/noticeSlice';

import { disk, listKept, putFile } from './support/fakeFileSystem';
import { createOpenStore, EDITOR } from './support/renderScreen';

jest.mock('../src/services/pictureCompression', () => ({
    compressPicture: async (file) => ({ kind: 'image', file }),
}));

const name = 'news:new';

test.each([
    ['Undo puts it back in its place', [undoPressed()], ['a', 'b']],
    ['its copy goes with the notice', [noticeDismissed()], ['b']],
    [
        'Undo adds nothing to a later draft',
        [
            newsDraftDropped(name),
            newsDraftStarted({ name, id: 'later', pictures: [] }),
            undoPressed(),
        ],
        [],
    ],
])('a draft’s cover is removed: %s', async (_, actions, names) => {
    disk.clear();
    const { dispatch, getState } = createOpenStore({ account: EDITOR });
    const getPictures = () => selectNewsDraft(getState(), name).pictures;
    dispatch(networkChanged(false));
    dispatch(newsDraftStarted({ name, id: 'first', pictures: [] }));
    await dispatch(addPictures(name, [putFile('a'), putFile('b')]));

    const removal = dispatch(removePicture(getPictures()[0].key));
    expect(listKept()).toHaveLength(2);
    actions.forEach((action) => dispatch(action));
    await removal;
    expect(getPictures().map(({ kept }) => kept.name)).toEqual(names);
    expect(listKept()).toHaveLength(names.includes('a') ? 2 : 1);
});
