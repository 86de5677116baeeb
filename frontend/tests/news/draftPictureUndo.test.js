import { waitFor } from '@testing-library/react-native';

import { networkChanged } from '../../src/store/connectionSlice';
import { addPictures, removePictureWithUndo } from '../../src/store/news/draftPictures';
import {
    newsDraftDropped,
    newsDraftStarted,
    selectNewsDraft,
} from '../../src/store/news/newsDraftsSlice';
import { discardNewsDraft, publishNewsDraft } from '../../src/store/news/publishing';
import { noticeDismissed, selectNotice, undoPressed } from '../../src/store/noticeSlice';
import { disk, listKept, putFile } from '../support/fakeFileSystem';
import { createOpenStore, EDITOR } from '../support/renderScreen';
import { runUploads } from '../support/runUploads';

jest.mock('../../src/services/pictureCompression', () => ({
    compressPicture: async (file) => ({ kind: 'image', file }),
}));

const name = 'news:new';

const openDraft = async () => {
    disk.clear();
    const store = createOpenStore({ account: EDITOR });
    store.dispatch(networkChanged(false));
    runUploads(store);
    store.dispatch(newsDraftStarted({ name, id: 'first', pictures: [] }));
    await store.dispatch(addPictures(name, [putFile('a'), putFile('b')]));
    return store;
};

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
    const { dispatch, getState } = await openDraft();
    const getPictures = () => selectNewsDraft(getState(), name).pictures;

    const removal = dispatch(removePictureWithUndo(getPictures()[0].key));
    expect(listKept()).toHaveLength(2);
    actions.forEach((action) => dispatch(action));
    await removal;
    expect(getPictures().map(({ kept }) => kept.name)).toEqual(names);
    expect(listKept()).toHaveLength(names.includes('a') ? 2 : 1);
});

test.each([
    ['Publish', () => publishNewsDraft({ name, text: {} })],
    ['Discard', () => discardNewsDraft(name)],
])('%s ends an offer to undo', async (_, finish) => {
    const { dispatch, getState } = await openDraft();
    const [cover] = selectNewsDraft(getState(), name).pictures;
    const removal = dispatch(removePictureWithUndo(cover.key));
    expect(selectNotice(getState())).toBe('Picture removed');
    // With no network, Publish fails.
    await Promise.allSettled([dispatch(finish()), removal]);
    expect(selectNotice(getState())).toBeNull();
});

test('a draft that is published or discarded offers no Undo for its pictures', async () => {
    const { dispatch, getState } = await openDraft();
    dispatch(discardNewsDraft(name));
    await waitFor(() => expect(listKept()).toEqual([]));
    expect(selectNotice(getState())).toBeNull();
});
