import { screen } from '@testing-library/react-native';

import SignOutRow from '../../src/components/accounts/SignOutRow';
import { postCoveragePhoto } from '../../src/services/api/gatheringService';
import { uploadAttachment } from '../../src/services/api/mediaService';
import { keepFile } from '../../src/services/device/storage/keptFiles';
import { accountKey, writeValue } from '../../src/services/device/storage/keyValueStore';
import { accountClosed, accountOpened } from '../../src/store/account/accountActions';
import { FILE_DRAFTS, openFileDrafts } from '../../src/store/fileDrafts';
import { selectCoverageUploads, uploadCoverage } from '../../src/store/gatherings/coverageUploads';
import { mediaFeature } from '../../src/store/mediaFeature';
import { Failure } from '../../src/utils/failures';
import { disk, File, listKept, putFile } from '../support/fakeFileSystem';
import { createAwaited, server } from '../support/fakeForumSocket';
import { createOpenStore, MEMBER, renderScreen } from '../support/renderScreen';
import { press } from '../support/steps';

jest.mock('../../src/services/api/gatheringService');
jest.mock('../../src/services/api/mediaService');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));
jest.mock('../../src/services/pictureCompression', () => ({
    compressPicture: async (file) => ({ kind: 'image', file }),
}));

const idle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    disk.clear();
    uploadAttachment.mockImplementation(async ({ file }) => ({ url: `/media/${file.name}` }));
});

test('a file that is being copied as the account changes reaches neither account', async () => {
    const store = createOpenStore();
    const drafts = openFileDrafts(store, 'example');
    const copy = jest.spyOn(File.prototype, 'copy');
    const keeping = drafts.keep({ id: 'a', file: putFile('a.jpg') });
    await Promise.resolve();
    expect(copy).toHaveBeenCalled();
    store.dispatch(accountClosed({ reason: null }));
    store.dispatch(accountOpened({ account: { id: 'other' }, stored: {} }));
    await keeping;

    expect(store.getState().drafts).toEqual({});
    expect(listKept()).toEqual([]);
});

test('after a start, only the kept files that no record holds are swept up', async () => {
    const keep = (name) => keepFile(MEMBER.id, putFile(name));
    const [held] = await Promise.all(['held.jpg', 'stray.jpg'].map(keep));
    const [sweep] = mediaFeature.tasks;
    sweep(createOpenStore());
    const later = await keep('later.jpg');
    await writeValue(accountKey(MEMBER.id, 'outbox:a'), { attachment: { file: held } });

    await jest.runAllTimersAsync();
    expect(listKept()).toEqual([held, later].map(({ id }) => expect.stringContaining(id)));
});

test.each(Object.values(FILE_DRAFTS))('signing out warns of what waits in %s', async (name) => {
    const value = [{ id: 'a', file: putFile('a.jpg') }];
    renderScreen(SignOutRow, { stored: { drafts: { [name]: { value } } } });
    await press('Sign out');
    expect(screen.getByText(/You have a draft/)).toBeOnTheScreen();
});

describe('coverage photos', () => {
    let stop;
    const start = (store = createOpenStore()) => {
        stop = uploadCoverage(store);
        return store;
    };
    const add = async (store, ...names) => {
        const { keep } = openFileDrafts(store, FILE_DRAFTS.coverage);
        await Promise.all(names.map((id) => keep({ id, gatheringId: 'g', file: putFile(id) })));
        await idle();
    };
    const reconnect = () => {
        server.emit('connect');
        return idle();
    };
    const getPosted = () => postCoveragePhoto.mock.calls.map(([, url]) => url);

    afterEach(() => stop());

    test('go on after a restart, and one whose answer was lost is not uploaded again', async () => {
        postCoveragePhoto.mockReturnValueOnce(createAwaited());
        const first = start();
        await add(first, 'a.jpg', 'b.jpg');
        stop();
        const stored = JSON.parse(JSON.stringify({ drafts: first.getState().drafts }));

        const second = start(createOpenStore({ stored }));
        await reconnect();
        expect(getPosted()).toEqual(['/media/a.jpg', '/media/a.jpg', '/media/b.jpg']);
        expect(uploadAttachment).toHaveBeenCalledTimes(2);
        expect(selectCoverageUploads(second.getState())).toEqual([]);
        expect(listKept()).toEqual([]);
    });

    test('go again after a lost connection or a lost upload, but not after a refusal', async () => {
        uploadAttachment.mockRejectedValueOnce(new Failure({ code: 'unsupported' }));
        postCoveragePhoto
            .mockRejectedValueOnce(new Failure({ code: 'unreachable' }))
            .mockRejectedValueOnce(new Failure({ code: 'invalid', reason: 'media_gone' }));
        const store = start();
        await add(store, 'refused.jpg', 'b.jpg');
        await reconnect();

        expect(uploadAttachment).toHaveBeenCalledTimes(3);
        expect(selectCoverageUploads(store.getState())).toMatchObject([
            { id: 'refused.jpg', failure: { code: 'unsupported' } },
        ]);
    });
});
