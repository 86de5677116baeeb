import AsyncStorage from '@react-native-async-storage/async-storage';

import { fetchMessages } from '../../src/services/api/roomService';
import { uploadAttachment } from '../../src/services/api/uploadService';
import { watchForeground } from '../../src/services/device/foreground';
import { createRandomId } from '../../src/services/device/randomId';
import { networkChanged, socketChanged } from '../../src/store/connectionSlice';
import { FILE_DRAFTS, selectFileDrafts } from '../../src/store/fileDrafts';
import { selectNotice } from '../../src/store/noticeSlice';
import { selectUploadProgress } from '../../src/store/room/outbox/outboxSlice';
import * as outbox from '../../src/store/room/outbox/outboxTask';
import { selectDraftText, textChanged } from '../../src/store/room/roomDraft';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { createViewSelectors } from '../../src/store/room/roomSelectors';
import { Failure } from '../../src/utils/failures';
import { examplePoll } from '../support/exampleRoom';
import { disk, listKept, Paths, putFile } from '../support/fakeFileSystem';
import { createAwaited, reachServer, sendToServer } from '../support/fakeForumSocket';
import { createOpenStore, MEMBER } from '../support/renderScreen';
import { removedMessage, serverMessage, serverPage } from '../support/serverMessages';

jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));
jest.mock('../../src/services/api/uploadService');
jest.mock('../../src/services/api/roomService');
jest.mock('../../src/services/device/foreground');

const POLL = serverMessage(1, examplePoll([1, 0]));
const { selectRows } = createViewSelectors({ criteria: null, aroundSeq: null });

let store;
let stop;
let lastSeq;

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const run = (action) => Promise.resolve(store.dispatch(action)).then(() => pass());
const write = (text) => run(outbox.queueText({ text }));
const attach = (name) =>
    run(
        outbox.queueAttachment({
            attachment: { kind: 'image', file: putFile(name) },
            caption: name,
        })
    );
const getRows = () => selectRows(store.getState());
const listOwn = () =>
    getRows()
        .slice(1)
        .map(({ text, localStatus }) => `${text} ${localStatus}`);
const listTried = () => sendToServer.mock.calls.map(([, { text }]) => text);
const refusal = (code, details) => new Failure({ code, ...details });
const toOwn = (payload) => serverMessage(++lastSeq, { ...payload, sender: MEMBER });

const discardFirst = () => store.dispatch(outbox.discardMessage(getRows()[1].clientId));

const startApp = (stored) => {
    stop?.();
    store = createOpenStore({ stored });
    applyUpdates(store, [{ kind: 'freshStart', ...serverPage([POLL]) }]);
    stop = outbox.runOutbox(store);
    return run(socketChanged('connected'));
};

beforeEach(async () => {
    jest.useFakeTimers();
    lastSeq = 1;
    disk.clear();
    watchForeground.mockReset().mockReturnValue(() => {});
    reachServer.mockReset().mockResolvedValue(false);
    uploadAttachment.mockReset().mockResolvedValue({ url: '/media/example.jpg' });
    sendToServer
        .mockReset()
        .mockImplementation(async (_, payload) => ({ message: toOwn(payload) }));
    await startApp();
});

describe('retries', () => {
    test.each([
        ['does not answer', 'connected', sendToServer],
        ['cannot be reached', 'unreachable', reachServer],
    ])(
        'when the server %s come after 2 s, 8 s and 30 s, then it fails',
        async (_, socket, call) => {
            sendToServer.mockRejectedValue(refusal('unreachable'));
            await run(socketChanged(socket));
            await write('A');
            for (const [index, delay] of [2000, 8000, 30_000].entries()) {
                await pass(delay - 1);
                expect([call.mock.calls.length, ...listOwn()]).toEqual([index + 1, 'A pending']);
                await pass(1);
            }
            expect([call.mock.calls.length, ...listOwn()]).toEqual([4, 'A failed']);
        }
    );

    test('once spent in an outage, the message still goes first when the server is back', async () => {
        await run(socketChanged('unreachable'));
        await write('A');
        await pass(600_000);
        await write('B');
        expect(listOwn()).toEqual(['A failed', 'B pending']);
        await run(outbox.retryMessage(getRows()[1].clientId));
        await pass(600_000);
        expect(listOwn()).toEqual(['A failed', 'B failed']);

        await startApp();
        expect(listOwn()).toEqual(['A sent', 'B sent']);
    });

    test('are earned back by an upload that advances, and only by that', async () => {
        let offset = 0;
        uploadAttachment.mockImplementation(async (_, { onOffset, onCreated }) => {
            onCreated('first');
            onOffset(Math.min(++offset, 20));
            throw refusal('unreachable');
        });
        await attach('photo.jpg');
        await pass(19 * 2000 + 39_999);
        expect(listOwn()).toEqual(['photo.jpg pending']);
        await pass(1);
        expect(listOwn()).toEqual(['photo.jpg failed']);
        expect(uploadAttachment.mock.lastCall[1].uploadId).toBe('first');
    });

    test('are not spent with no network, however long', async () => {
        await run(networkChanged(false));
        await write('A');
        await pass(86_400_000);
        expect(listOwn()).toEqual(['A pending']);
        expect(reachServer).not.toHaveBeenCalled();

        await run(networkChanged(true));
        await run(socketChanged('connected'));
        expect(listOwn()).toEqual(['A sent']);
    });

    test('are not spent by a connection that keeps coming back', async () => {
        sendToServer.mockRejectedValue(refusal('unreachable'));
        await write('A');
        for (let flap = 0; flap < 6; flap++) {
            await run(socketChanged('unreachable'));
            await run(socketChanged('connected'));
        }
        expect([listTried().length, ...listOwn()]).toEqual([7, 'A pending']);
    });

    test('start over, at once, when the app comes back from the background', async () => {
        await run(socketChanged('unreachable'));
        await write('A');
        await pass(39_000);
        watchForeground.mock.calls.at(-1)[0](true);
        await pass(39_000);
        expect([reachServer.mock.calls.length, ...listOwn()]).toEqual([6, 'A pending']);
    });

    test('a rate limit only paces 60 queued messages', async () => {
        const accept = sendToServer.getMockImplementation();
        sendToServer.mockImplementation((...call) =>
            sendToServer.mock.calls.length % 6
                ? Promise.reject(refusal('rate_limited', { retryAfterMs: 1000 }))
                : accept(...call)
        );
        const texts = Array.from({ length: 60 }, (_, index) => `Text ${index}`);
        await Promise.all(texts.map(write));
        await pass(300_000);
        expect(listOwn()).toEqual(texts.map((text) => `${text} sent`));
    });

    test('a refusal fails at once, holds up nothing, and goes to the end when retried', async () => {
        sendToServer.mockRejectedValueOnce(refusal('forbidden'));
        await write('A');
        await write('B');
        await startApp();
        const [, failed] = getRows();
        expect(failed).toMatchObject({ localStatus: 'failed', failure: { code: 'forbidden' } });

        await run(socketChanged('connecting'));
        await write('C');
        await run(outbox.retryMessage(failed.clientId));
        await run(socketChanged('connected'));
        expect(listTried()).toEqual(['A', 'B', 'C', 'A']);
    });
});

describe('attachments', () => {
    test('keep their order, and texts do not wait for them', async () => {
        const upload = createAwaited();
        uploadAttachment.mockReturnValueOnce(upload);
        await attach('slow.jpg');
        await attach('quick.jpg');
        await write('A');
        uploadAttachment.mock.calls[0][1].onProgress(0.5);
        expect(listOwn()).toEqual(['A sent', 'slow.jpg pending', 'quick.jpg pending']);
        expect(selectUploadProgress(store.getState(), getRows()[2].clientId)).toBe(0.5);

        upload.resolve({ url: '/media/slow.jpg' });
        await pass();
        expect(listOwn()).toEqual(['A sent', 'slow.jpg sent', 'quick.jpg sent']);
    });

    describe('written with no connection', () => {
        let upload;
        beforeEach(async () => {
            upload = createAwaited();
            uploadAttachment.mockReturnValueOnce(upload);
            await run(socketChanged('connecting'));
            await attach('photo.jpg');
            await write('A');
            await write('B');
            await pass(60_000);
            await run(socketChanged('connected'));
        });

        test('go before the texts that follow them', async () => {
            upload.resolve({ url: '/media/photo.jpg' });
            await pass();
            expect(listTried()).toEqual(['photo.jpg', 'A', 'B']);
        });

        test('hold those up for 30 s at most', async () => {
            await pass(29_999);
            expect(listTried()).toEqual([]);
            await pass(1);
            expect(listTried()).toEqual(['A', 'B']);
        });

        test('hold up no text that is written while connected', async () => {
            await write('C');
            expect(listTried()).toEqual(['A', 'B', 'C']);
        });
    });

    test('still upload after the cache is cleared and the documents folder moves', async () => {
        await run(networkChanged(false));
        await attach('photo.jpg');
        const kept = [...disk].filter(([uri]) => uri.startsWith(Paths.document));
        disk.clear();
        const moved = jest.replaceProperty(Paths, 'document', 'file:///moved');
        kept.forEach(([uri, bytes]) => disk.set(uri.replace('documents', 'moved'), bytes));
        await startApp();
        moved.restore();

        expect(uploadAttachment.mock.calls[0][0].file.uri).toMatch(/^file:\/\/\/moved\//);
        expect([disk.size, ...listOwn()]).toEqual([0, 'photo.jpg sent']);
    });

    test.each([FILE_DRAFTS.attachments, FILE_DRAFTS.voice])(
        'go once if the app is ended before their draft in %s is dropped',
        async (name) => {
            const clientId = createRandomId();
            const attachment = { kind: 'image', file: putFile('photo.jpg') };
            const send = () => run(outbox.queueAttachment({ clientId, attachment, caption: 'A' }));
            await run(networkChanged(false));
            await send();
            await send();
            expect(listKept()).toHaveLength(1);

            const value = [clientId, 'unsent'].map((id) => ({ id, ...attachment }));
            await startApp({ drafts: { [name]: { value } } });
            expect(selectFileDrafts(store.getState(), name)).toMatchObject([{ id: 'unsent' }]);
            await send();
            expect([listTried().length, ...listOwn()]).toEqual([1, 'A sent']);
        }
    );

    test('are cancelled mid-upload, leaving nothing', async () => {
        uploadAttachment.mockReturnValueOnce(createAwaited());
        await attach('photo.jpg');
        await run(outbox.forgetDiscarded(await discardFirst()));

        expect(uploadAttachment.mock.calls[0][1].signal.aborted).toBe(true);
        expect([listOwn(), await AsyncStorage.getAllKeys()]).toEqual([[], []]);
        expect([...disk.keys()]).toEqual([`${Paths.cache}/photo.jpg`]);
    });

    test('come back whole when their cancelling is undone', async () => {
        uploadAttachment.mockReturnValueOnce(createAwaited());
        await attach('photo.jpg');
        const item = await discardFirst();
        await run(socketChanged('connecting'));
        await run(outbox.restoreMessage(item));
        expect([...listOwn(), listKept().length]).toEqual(['photo.jpg pending', 1]);

        await startApp();
        expect([...listOwn(), listKept().length]).toEqual(['photo.jpg sent', 0]);
    });

    describe('cancelled after the last byte', () => {
        const listEvents = () => sendToServer.mock.calls.map(([event]) => event);
        let acknowledgement;
        let item;
        let message;

        beforeEach(async () => {
            acknowledgement = createAwaited();
            sendToServer.mockReturnValueOnce(acknowledgement);
            await attach('photo.jpg');
            message = toOwn(sendToServer.mock.calls[0][1]);
            fetchMessages.mockReset().mockResolvedValue({ items: [message] });
            item = await discardFirst();
        });

        test('are removed as soon as they arrive, and Undo sends a new message', async () => {
            const removed = removedMessage(message.seq, { sender: MEMBER, rev: message.rev + 1 });
            sendToServer.mockResolvedValueOnce({ message: removed });
            await pass();
            expect(fetchMessages).not.toHaveBeenCalled();
            acknowledgement.resolve({ message });
            await pass();
            expect(sendToServer).toHaveBeenLastCalledWith('message.delete', {
                messageId: message.id,
            });

            await run(outbox.restoreMessage(item));
            expect(getRows().slice(1)).toMatchObject([
                { deletedAt: expect.any(String) },
                { text: 'photo.jpg', localStatus: 'sent' },
            ]);
            expect(uploadAttachment).toHaveBeenCalledTimes(2);
        });

        test('are removed after a restart, when their answer was lost', async () => {
            await startApp();
            expect(listEvents()).toEqual(['message.send', 'message.delete']);
        });

        test('are not sent again if they never arrived', async () => {
            fetchMessages.mockResolvedValue({ items: [] });
            acknowledgement.reject(refusal('unreachable'));
            await pass(60_000);
            expect([listEvents(), await AsyncStorage.getAllKeys()]).toEqual([['message.send'], []]);
        });
    });

    test.each([
        ['the day’s allowance is used', 'rate_limited', 'upload_allowance'],
        ['the server has no room', 'unavailable', 'disk_full'],
    ])('fail at once when %s', async (_, code, reason) => {
        uploadAttachment.mockRejectedValue(refusal(code, { reason, retryAfterMs: 1e7 }));
        await attach('photo.jpg');
        expect(getRows()[1]).toMatchObject({ localStatus: 'failed', failure: { reason } });
    });
});

test('a message that arrives by history before its acknowledgement is one bubble', async () => {
    const acknowledgement = createAwaited();
    sendToServer.mockReturnValueOnce(acknowledgement);
    await write('A');
    const { key } = getRows()[1];
    const message = toOwn(sendToServer.mock.calls[0][1]);

    applyUpdates(store, [{ kind: 'page', ...serverPage([message]) }]);
    const rows = getRows();
    expect(rows.slice(1)).toMatchObject([{ key, localStatus: 'sent' }]);
    acknowledgement.resolve({ message });
    await pass();
    expect(getRows()).toBe(rows);
});

test('an amended text goes as amended, and is edited if the first wording had left', async () => {
    const acknowledgement = createAwaited();
    sendToServer.mockReturnValueOnce(acknowledgement);
    await write('A');
    await write('B');
    for (const { clientId, text } of getRows().slice(1)) {
        await run(outbox.amendMessage(clientId, { text: `${text}2` }));
    }
    expect(listOwn()).toEqual(['A2 pending', 'B2 pending']);

    const message = toOwn(sendToServer.mock.calls[0][1]);
    const second = { ...message, clientId: getRows()[2].clientId, text: 'B2' };
    fetchMessages.mockResolvedValue({ items: [second, message] });
    acknowledgement.resolve({ message });
    await pass();
    expect(sendToServer.mock.calls.slice(1)).toMatchObject([
        ['message.send', { text: 'B2' }],
        ['message.edit', { messageId: message.id, text: 'A2' }],
    ]);
});

test('a full device refuses a new message clearly, and keeps the queue', async () => {
    await run(networkChanged(false));
    await write('A');
    const full = new Error('database or disk is full');
    AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);

    await expect(attach('photo.jpg')).rejects.toMatchObject({ code: 'device_full' });
    expect([disk.size, ...listOwn()]).toEqual([1, 'A pending']);
    await startApp();
    expect(listOwn()).toEqual(['A sent']);
});

test('an edit that is refused after queueing returns its text to the composer', async () => {
    await write('A');
    await run(networkChanged(false));
    await run(outbox.queueEdit(getRows()[1], { text: 'A, at length' }));
    await run(textChanged('Begun'));
    sendToServer.mockRejectedValue(refusal('conflict', { reason: 'edit_expired' }));
    await run(networkChanged(true));
    await run(socketChanged('connected'));

    expect(listOwn()).toEqual(['A sent']);
    expect(selectDraftText(store.getState())).toBe('Begun\nA, at length');
    expect(selectNotice(store.getState())).toMatch(/too old to edit.+message box/);
});

test('a text over the limit is refused before it is queued', async () => {
    await expect(write('😀'.repeat(4001))).rejects.toMatchObject({
        fields: { text: { code: 'too_many_characters' } },
    });
    expect(listOwn()).toEqual([]);
});

describe('votes, reactions, saves and removals', () => {
    test('show at once, and outlast any outage', async () => {
        await run(socketChanged('unreachable'));
        await run(outbox.queueVote(POLL.id, ['o0']));
        await run(outbox.queueVote(POLL.id, ['o1']));
        await run(outbox.queueReaction(POLL.id, '👍'));
        await run(outbox.queueSaving(POLL.id, true));
        await pass(3_600_000);
        expect(getRows()[0]).toMatchObject({
            poll: { voterCount: 2, myOptionIds: ['o1'], options: [{ votes: 1 }, { votes: 1 }] },
            reactions: [{ emoji: '👍', count: 1 }],
            saved: true,
        });

        await run(outbox.queueRemoval(POLL.id));
        expect(getRows()[0]).toMatchObject({ poll: null, deletedAt: expect.any(String) });
    });

    test('are taken back with the reason when refused', async () => {
        sendToServer.mockRejectedValue(refusal('conflict', { reason: 'poll_closed' }));
        await run(outbox.queueVote(POLL.id, ['o1']));
        expect(getRows()[0].poll).toMatchObject({ voterCount: 1, myOptionIds: [] });
        expect(selectNotice(store.getState())).toBe('This poll has closed.');
    });
});
