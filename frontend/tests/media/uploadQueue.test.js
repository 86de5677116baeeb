// Preparing in the outbox, and the uploads that are not for the chat.
import { compress, probe } from '@bsky.app/video-compressor';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { MB } from '../../../common/limits';
import { patchAccount } from '../../src/services/api/accountService';
import { postCoveragePhoto } from '../../src/services/api/gatheringService';
import { uploadAttachment } from '../../src/services/api/uploadService';
import { askBeforeClosing } from '../../src/services/device/closingGuard';
import { keepFile } from '../../src/services/device/storage/keptFiles';
import { compressPicture } from '../../src/services/pictureCompression';
import { selectAccount } from '../../src/store/account/accountSlice';
import { socketChanged } from '../../src/store/connectionSlice';
import { addPictures, uploadDraftPictures } from '../../src/store/news/draftPictures';
import { selectNewsDraft, toStoredDrafts } from '../../src/store/news/newsDraftsSlice';
import { startNewsDraft } from '../../src/store/news/publishing';
import { selectNotice } from '../../src/store/noticeSlice';
import { canGoAsFile, PICTURE_EVENTS } from '../../src/store/room/outbox/outboxItems';
import { selectItems, selectUploadProgress } from '../../src/store/room/outbox/outboxSlice';
import * as outbox from '../../src/store/room/outbox/outboxTask';
import { queueStoredPictures } from '../../src/store/storedPictures';
import { selectUnsentWork } from '../../src/store/unsentWork';
import { Failure } from '../../src/utils/failures';
import { disk, listKept, putFile } from '../support/fakeFileSystem';
import { createAwaited, sendToServer } from '../support/fakeForumSocket';
import { createOpenStore, MEMBER } from '../support/renderScreen';
import { runUploads } from '../support/runUploads';
import { serverMessage } from '../support/serverMessages';

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('../../src/services/api/accountService');
jest.mock('../../src/services/api/gatheringService');
jest.mock('../../src/services/api/uploadService');
jest.mock('../../src/services/device/closingGuard');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));
jest.mock('../../src/services/pictureCompression', () => ({ compressPicture: jest.fn() }));

let store;
let closingGuards;

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const run = (action) => Promise.resolve(store.dispatch(action)).then(() => pass());
const getItems = () => selectItems(store.getState());
const listUploaded = () => uploadAttachment.mock.calls.map(([{ file }]) => file.name);

const startApp = (stored) => {
    store = createOpenStore({ stored });
    runUploads(store);
    queueStoredPictures(store);
    return run(socketChanged('connected'));
};

const save = (name, size, details) => {
    disk.set(`file:///${name}`, { length: size });
    return { uri: `file:///${name}`, name, size, ...details };
};

beforeEach(() => {
    jest.useFakeTimers();
    disk.clear();
    closingGuards = 0;
    askBeforeClosing.mockImplementation(() => {
        closingGuards += 1;
        return () => (closingGuards -= 1);
    });
    [compress, postCoveragePhoto, patchAccount].forEach((mock) => mock.mockReset());
    getThumbnailAsync.mockImplementation(async () =>
        save('poster.jpg', 9, { width: 9, height: 16 })
    );
    probe.mockResolvedValue({ codec: 'hevc', duration: 20 });
    compressPicture.mockImplementation(async (file) => ({ kind: 'image', file }));
    uploadAttachment
        .mockReset()
        .mockImplementation(async ({ file }) => ({ url: `/media/${file.name}` }));
    sendToServer.mockReset().mockImplementation(async (_, payload) => ({
        message: serverMessage(sendToServer.mock.calls.length, { ...payload, sender: MEMBER }),
    }));
    return startApp();
});

describe('a video', () => {
    const send = (size, durationSec = 20) => {
        const file = save('clip.mov', size, { durationSec });
        const attachment = { kind: 'video', file, needsPreparing: true };
        return run(outbox.queueAttachment({ attachment, caption: 'Our trip' }));
    };

    test('is compressed in the queue, also after a restart, and holds up no text', async () => {
        compress.mockReturnValueOnce(createAwaited());
        await send(90 * MB);
        compress.mock.lastCall[2].onProgress(0.4);
        expect(selectUploadProgress(store.getState(), getItems()[0].id)).toBe(0.4);
        await run(outbox.queueText({ text: 'A' }));
        expect(sendToServer).toHaveBeenCalledTimes(1);

        disk.delete('file:///clip.mov');
        compress.mockImplementation(async () => save('compressed.mp4', 12 * MB));
        await startApp();
        expect(uploadAttachment.mock.lastCall[0]).toMatchObject({
            file: { name: 'video.mp4', size: 12 * MB, width: 9, height: 16 },
            poster: { name: 'poster.jpg' },
        });
        expect([getItems(), [...disk.keys()]]).toEqual([[], []]);
    });

    test('stops its encoder when cancelled, and starts it again on Undo', async () => {
        compress.mockReturnValueOnce(createAwaited());
        await send(90 * MB);
        const item = await store.dispatch(outbox.discardMessage(getItems()[0].id));
        expect(compress.mock.lastCall[2].signal.aborted).toBe(true);

        compress.mockImplementation(async () => save('compressed.mp4', MB));
        await run(outbox.restoreMessage(item));
        expect(listUploaded()).toEqual(['video.mp4']);
    });

    test('goes as it is where the encoder fails, if it is within the limit', async () => {
        compress.mockRejectedValue(new Error('Compression Failed'));
        await send(50 * MB + 1);
        await send(50 * MB);
        expect(listUploaded()).toEqual(['clip.mov']);
        expect(getItems()).toMatchObject([{ failure: { code: 'too_large', maxMb: 50 } }]);
        expect(canGoAsFile(getItems()[0])).toBe(false);
    });

    test('that could not be made small enough is replaced by a part, with its caption', async () => {
        compress.mockRejectedValue(new Error('Compression Failed'));
        await send(90 * MB);
        const [{ id }] = getItems();
        expect(await store.dispatch(outbox.openUnsentFile(id))).toMatchObject({ size: 90 * MB });
        await run(outbox.replaceVideo(id, save('part.mov', 45 * MB, { durationSec: 10 })));
        expect(listUploaded()).toEqual(['part.mov']);
        expect(sendToServer.mock.lastCall[1]).toMatchObject({ clientId: id, text: 'Our trip' });
        expect([getItems(), listKept()]).toEqual([[], []]);
    });

    test('goes as it is if it is light H.264, or would lose its sound', async () => {
        probe.mockResolvedValueOnce({ codec: 'avc', duration: 10 });
        compress.mockImplementation(async () => save('silent.mp4', MB, { audioDropped: true }));
        await send(2 * MB, 10);
        await send(2 * MB, 10);
        expect(listUploaded()).toEqual(['clip.mov', 'clip.mov']);
        expect(compress.mock.calls.map(([, options]) => options)).toEqual([
            { codec: 'h264', maxSize: 1280, targetBitrate: expect.any(Number) },
        ]);
        expect(disk.has('file:///silent.mp4')).toBe(false);
    });

    test('that is too long says so, and can go as a file with its caption', async () => {
        await send(5 * MB, 61);
        expect(getItems()).toMatchObject([{ failure: { code: 'too_long', maxSeconds: 60 } }]);
        await run(outbox.sendAsFile(getItems()[0].id));
        expect(uploadAttachment.mock.lastCall[0].kind).toBe('file');
        expect(sendToServer.mock.lastCall[1]).toMatchObject({ type: 'file', text: 'Our trip' });
        expect(listKept()).toEqual([]);
    });
});

test('news pictures that are not yet compressed outlive the app', async () => {
    const names = ['a.jpg', 'b.jpg', 'c.jpg'];
    compressPicture.mockReturnValueOnce(createAwaited());
    store.dispatch(startNewsDraft('news:new'));
    store.dispatch(
        addPictures(
            'news:new',
            names.map((name) => putFile(name))
        )
    );
    expect(closingGuards).toBeGreaterThan(0);
    await pass();
    expect(closingGuards).toBe(0);
    names.forEach((name) => disk.delete(`file:///cache/${name}`));

    await startApp({ newsDrafts: toStoredDrafts(store.getState().newsDrafts.drafts) });
    const { pictures } = selectNewsDraft(store.getState(), 'news:new');
    expect(pictures.map(({ media }) => media.url)).toEqual(names.map((name) => `/media/${name}`));
    expect([getItems(), listKept().length]).toEqual([[], 3]);
});

test('publishing waits for its pictures through a link that drops and comes back', async () => {
    const upload = createAwaited();
    uploadAttachment.mockReturnValueOnce(upload);
    store.dispatch(startNewsDraft('news:new'));
    store.dispatch(addPictures('news:new', [putFile('a.jpg')]));
    await pass();
    const pictures = store.dispatch(uploadDraftPictures('news:new'));
    await pass();

    await run(socketChanged('unreachable'));
    upload.reject(new Failure({ code: 'unreachable' }));
    await run(socketChanged('connected'));
    await pass(2000);
    expect(await pictures).toMatchObject([{ media: { url: '/media/a.jpg' } }]);
});

describe('coverage photos', () => {
    const add = async (...names) => {
        const item = { event: PICTURE_EVENTS.coverage, payload: { gatheringId: 'g' } };
        for (const name of names) await run(outbox.queuePicture({ ...item, file: putFile(name) }));
    };
    const listPosted = () => postCoveragePhoto.mock.calls.map(([, url]) => url);

    test('go on after a restart, and one whose answer was lost is not uploaded again', async () => {
        postCoveragePhoto.mockReturnValueOnce(createAwaited());
        await add('a.jpg', 'b.jpg');
        expect(selectUnsentWork(store.getState())).toEqual([{ name: 'photos', count: 2 }]);
        await startApp();
        expect(listPosted()).toEqual(['/media/a.jpg', '/media/a.jpg', '/media/b.jpg']);
        expect([listUploaded(), getItems(), listKept()]).toEqual([['a.jpg', 'b.jpg'], [], []]);
    });

    test('go again after a lost connection or a lost upload, but not after a refusal', async () => {
        uploadAttachment.mockRejectedValueOnce(new Failure({ code: 'unsupported' }));
        postCoveragePhoto
            .mockRejectedValueOnce(new Failure({ code: 'unreachable' }))
            .mockRejectedValueOnce(new Failure({ code: 'invalid', reason: 'media_gone' }));
        await add('refused.jpg', 'b.jpg');
        await pass(600_000);
        expect(listUploaded()).toEqual(['refused.jpg', 'b.jpg', 'b.jpg']);
        expect(getItems()).toMatchObject([{ failure: { code: 'unsupported' } }]);
        expect(selectNotice(store.getState())).toMatch(/^A photo wasn’t added to the coverage/);
    });

    test('that 0.2.0 stored as drafts are added', async () => {
        const toDraft = async (id, url) => {
            const file = putFile(id);
            return { id, gatheringId: 'g', file, url, kept: await keepFile(MEMBER.id, file) };
        };
        const value = [await toDraft('a.jpg', '/media/earlier.jpg'), await toDraft('b.jpg')];
        await startApp({ drafts: { coveragePhotos: { value } } });
        expect(listPosted()).toEqual(['/media/earlier.jpg', '/media/b.jpg']);
        expect([selectUnsentWork(store.getState()), listKept()]).toEqual([[], []]);
    });
});

test('of two avatars picked with no connection, the later one is set after a restart', async () => {
    patchAccount.mockImplementation(async (changes) => ({ ...MEMBER, ...changes }));
    await run(socketChanged('connecting'));
    for (const name of ['a.jpg', 'b.jpg']) await run(outbox.queueAvatar(putFile(name)));
    await startApp();
    expect([listUploaded(), listKept()]).toEqual([['b.jpg'], []]);
    expect(selectAccount(store.getState()).avatarUrl).toBe('/media/b.jpg');
    expect(selectNotice(store.getState())).toBe('Photo updated');
});
