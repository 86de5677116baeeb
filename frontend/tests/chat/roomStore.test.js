import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { quoteMessage } from '../../../common/messageWords';
import { useRoomRows } from '../../src/hooks/chat/useRoomRows';
import { useSavedRows } from '../../src/hooks/chat/useSavedRows';
import * as service from '../../src/services/api/roomService';
import { fetchBlocks } from '../../src/services/api/safetyService';
import { forgetCachedMedia } from '../../src/services/device/media/mediaCache';
import { socketChanged } from '../../src/store/connectionSlice';
import { selectFirstToRead } from '../../src/store/room/readMark';
import { replyStarted, selectRepliedQuote } from '../../src/store/room/roomDraft';
import { roomFeature } from '../../src/store/room/roomFeature';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { createViewSelectors, selectUnreadCount } from '../../src/store/room/roomSelectors';
import { selectIsCaughtUp, selectRoom } from '../../src/store/room/roomSlice';
import { keepRoomInStep } from '../../src/store/room/roomSync';
import { loadPage } from '../../src/store/room/roomViews';
import { blockDelivered, loadBlocks } from '../../src/store/safety/safetySlice';
import { Failure } from '../../src/utils/failures';
import { examplePoll, NEIGHBOUR } from '../support/exampleRoom';
import { createAwaited, server } from '../support/fakeForumSocket';
import { createOpenStore, MEMBER } from '../support/renderScreen';
import {
    removedMessage,
    serverMessage,
    serverMessages,
    serverPage,
} from '../support/serverMessages';

jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));
jest.mock('../../src/services/api/roomService');
jest.mock('../../src/services/api/safetyService');
jest.mock('../../src/services/device/media/mediaCache', () => ({ forgetCachedMedia: jest.fn() }));
jest.mock('../../src/services/device/foreground', () => ({ watchForeground: () => () => {} }));

const TAIL = { criteria: null, aroundSeq: null };
const REMOVED_AT = '2027-01-02T12:00:00.000Z';
const { selectRows } = createViewSelectors(TAIL);

let store;
let stop;

const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));
const getRows = () => selectRows(store.getState());
const listSeqs = (rows = getRows()) => rows.map(({ seq }) => seq);

const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;

const hear = (event, payload) => {
    act(() => void server.emit(event, payload));
    return pass();
};

const connect = (latest) => {
    service.fetchMessages.mockResolvedValueOnce(latest);
    act(() => void store.dispatch(socketChanged('connected')));
    return hear('connect');
};

const answerLater = (call) => {
    const answer = createAwaited();
    call.mockReturnValueOnce(answer);
    return (value) => {
        answer.resolve(value);
        return pass();
    };
};

beforeEach(() => {
    jest.useFakeTimers();
    service.fetchMessages.mockReset();
    // The check says of the room what its latest page does.
    service.checkRoom.mockReset().mockImplementation(async () => {
        const { items, ...room } = await service.fetchMessages();
        return { ...room, seq: items[0]?.seq ?? 0, changes: null };
    });
    service.fetchChanges.mockReset();
    service.fetchSavedMarks.mockReset().mockResolvedValue(null);
    service.fetchSavedMessages.mockReset();
    fetchBlocks.mockResolvedValue({ items: [], version: 'empty' });
    store = createOpenStore();
    stop = keepRoomInStep(store);
});
afterEach(() => stop());

test('the first message to read is neither the member’s own nor a removed one', async () => {
    const contents = { 2: { sender: MEMBER }, 3: { deletedAt: REMOVED_AT } };
    await connect(serverPage(serverMessages(1, 4, (seq) => contents[seq])));
    expect([1, 2].map((seq) => selectFirstToRead(store.getState(), seq))).toEqual([1, 4]);
});

test.each(['an event', 'the catch-up'])('a video follows its copy by %s', async (way) => {
    const toVideo = (name, rev) => {
        const media = { url: `/media/${name}`, previewUrl: `/media/${name}.webp` };
        return serverMessage(1, { type: 'video', media, mediaUrl: media.url, rev });
    };
    const [original, copy] = [toVideo('original', 1), toVideo('copy', 2)];
    await connect(serverPage([original]));

    if (way === 'an event') {
        await hear('message.updated', copy);
    } else {
        service.fetchChanges.mockResolvedValue({
            epoch: 'example',
            rev: 2,
            items: [copy],
            people: [],
        });
        await connect(serverPage([], { rev: 2 }));
    }
    expect(forgetCachedMedia).toHaveBeenLastCalledWith(
        expect.arrayContaining([original.media.previewUrl])
    );
    await hear('message.created', original);

    expect(getRows()[0]).toMatchObject({
        media: copy.media,
        mediaUrl: copy.mediaUrl,
    });
});

describe('a picture leaves the device with its message', () => {
    const withPicture = (seq) => ({ type: 'image', media: { url: `/media/${seq}` } });
    beforeEach(() => connect(serverPage(serverMessages(1, 202, withPicture))));

    test('when the cache is trimmed', () => {
        const [{ select, trim }] = roomFeature.stored;
        keepRoomInStep(createOpenStore({ stored: { room: trim(select(store.getState())) } }))();
        expect(forgetCachedMedia).toHaveBeenLastCalledWith(['/media/1', '/media/2']);
    });

    test('when the cache is dropped', () => {
        const latest = serverPage(serverMessages(2, 202, withPicture));
        applyUpdates(store, [{ kind: 'freshStart', ...latest }]);
        expect(forgetCachedMedia).toHaveBeenLastCalledWith(['/media/1']);
    });
});

test('a device that missed little catches up by its socket alone', async () => {
    await connect(serverPage([serverMessage(1)]));
    const room = { epoch: 'example', rev: 3 };
    const changes = { ...room, items: serverMessages(2, 3), people: [], more: false };
    service.checkRoom.mockResolvedValue({
        ...room,
        seq: 3,
        lastReadSeq: 1,
        unreadCount: 2,
        changes,
    });
    service.fetchMessages.mockClear();
    await hear('connect');

    expect(service.checkRoom.mock.calls).toEqual([[1]]);
    expect([listSeqs(), selectUnreadCount(store.getState())]).toEqual([[1, 2, 3], 2]);
    expect(service.fetchMessages).not.toHaveBeenCalled();
    expect(service.fetchChanges).not.toHaveBeenCalled();
});

describe('races', () => {
    test('a new device shows no message before it has the blocked members', async () => {
        const answer = answerLater(fetchBlocks);
        await connect(serverPage([serverMessage(1)]));
        expect(getRows()).toEqual([]);
        await answer({ items: [NEIGHBOUR] });
        expect(getRows()).toMatchObject([{ isBlocked: true }]);
    });

    test('a list of blocks that a block overtook does not undo it', async () => {
        await connect(serverPage([serverMessage(1)]));
        const answer = answerLater(fetchBlocks);
        answerLater(fetchBlocks);
        store.dispatch(loadBlocks());
        store.dispatch(blockDelivered({ person: NEIGHBOUR, blocked: true }));
        await answer({ items: [], version: 'older' });
        expect(getRows()).toMatchObject([{ isBlocked: true }]);
        expect(fetchBlocks.mock.calls.slice(-2)).toEqual([['empty'], [null]]);
    });

    test('the rev stops at a gap until the changes have filled it', async () => {
        await connect(serverPage(serverMessages(1, 2)));
        service.fetchMessages.mockResolvedValue(serverPage([serverMessage(4)]));
        const answer = answerLater(service.fetchChanges);
        await hear('message.created', serverMessage(4));
        expect([selectRoom(store.getState()).rev, service.fetchChanges.mock.calls]).toEqual([
            2,
            [[2]],
        ]);

        await answer({ epoch: 'example', rev: 4, items: serverMessages(3, 4), people: [] });
        expect([selectRoom(store.getState()).rev, listSeqs()]).toEqual([4, [1, 2, 3, 4]]);
    });

    test('a message listed late in the changes is not skipped by the events that overtake it', async () => {
        await connect(serverPage([serverMessage(1)]));
        const answerFirst = answerLater(service.fetchChanges);
        service.fetchChanges.mockRejectedValueOnce(new Failure({ code: 'unreachable' }));
        await connect(serverPage([serverMessage(3)]));
        const late = serverMessage(2, { rev: 4, reactions: [{ emoji: '👍', count: 1 }] });
        await hear('message.updated', late);
        const changes = { epoch: 'example', people: [] };
        service.fetchMessages.mockResolvedValue(serverPage([serverMessage(3)], { rev: 4 }));
        service.fetchChanges.mockResolvedValue({ ...changes, rev: 4, items: [late] });
        await answerFirst({ ...changes, rev: 3, more: true, items: [serverMessage(3)] });
        expect(listSeqs()).toEqual([1, 2, 3]);
    });

    test('one step back passes a run of removed messages', async () => {
        await connect(serverPage([serverMessage(4)]));
        for (const message of [removedMessage(3), serverMessage(2)]) {
            service.fetchMessages.mockResolvedValueOnce(
                serverPage([message], { nextCursor: 'next' })
            );
        }
        await store.dispatch(loadPage(TAIL, 'older'));
        expect(listSeqs()).toEqual([2, 3, 4]);
    });

    test('a page read before a removal and a rename does not undo them', async () => {
        await connect(serverPage([serverMessage(3)]));
        const answer = answerLater(service.fetchMessages);
        store.dispatch(loadPage(TAIL, 'older'));
        const original = serverMessage(1);
        const reply = serverMessage(2, { replyToId: original.id, replyTo: quoteMessage(original) });
        const person = { ...NEIGHBOUR, displayName: 'A new name' };
        await hear('message.deleted', { message: removedMessage(1, { rev: 4 }), rev: 4 });
        await hear('person.updated', { id: person.id, person, rev: 5 });

        await answer(serverPage([original, reply], { rev: 3 }));
        expect(getRows().slice(0, 2)).toMatchObject([
            { text: null, deletedAt: REMOVED_AT, sender: person },
            { replyTo: { text: null, deletedAt: REMOVED_AT, sender: person } },
        ]);
    });

    test('a choice of the member’s that a gap hid comes with the catch-up', async () => {
        await connect(serverPage([serverMessage(1, { myReaction: null })]));
        const totals = serverMessage(1, { reactions: [{ emoji: '👍', count: 2 }], rev: 3 });
        const latest = serverPage([{ ...totals, myReaction: '👍' }]);
        service.fetchMessages.mockResolvedValue(latest);
        service.fetchChanges.mockResolvedValue({ ...latest, people: [] });
        await hear('message.updated', totals);
        expect(getRows()).toMatchObject([{ reactions: totals.reactions, myReaction: '👍' }]);
    });

    test('a catch-up from an earlier connection does not count for the next', async () => {
        const latest = serverPage([serverMessage(1)]);
        await connect(latest);
        const [answerEarlier, answerNext] = [1, 2].map(() => answerLater(service.fetchMessages));
        for (const event of ['disconnect', 'connect', 'disconnect', 'connect']) await hear(event);

        await answerEarlier(latest);
        expect(selectIsCaughtUp(store.getState())).toBe(false);
        await answerNext(latest);
        expect(selectIsCaughtUp(store.getState())).toBe(true);
    });

    test('the newest message and the newest choices are kept, in any order', async () => {
        const atRev = (rev, votes, myOptionIds) => ({
            kind: 'message',
            message: serverMessage(1, {
                ...examplePoll(votes, { myOptionIds }),
                ...(myOptionIds && { myReaction: null }),
                rev,
            }),
        });
        const [a, b, c] = [atRev(2, [1, 0], ['o0']), atRev(3, [0, 1], ['o1']), atRev(4, [1, 1])];
        const first = serverPage([serverMessage(1, examplePoll([0, 0]))]);
        for (const order of [
            [a, b, c],
            [a, c, b],
            [b, a, c],
            [b, c, a],
            [c, a, b],
            [c, b, a],
        ]) {
            applyUpdates(store, [{ kind: 'freshStart', ...first }, ...order]);
            expect(getRows()).toMatchObject([{ poll: { voterCount: 2, myOptionIds: ['o1'] } }]);
        }
    });
});

test('a cache from 0.2.0, which has a rev for each part, opens and takes changes', () => {
    const { asyncStorage } = require('../../../backend/tests/releases/0.2.0/phone.json');
    const room = JSON.parse(Object.entries(asyncStorage).find(([key]) => key.endsWith(':room'))[1]);
    const reopened = createOpenStore({ stored: { room } });
    const rows = selectRows(reopened.getState());
    expect(rows.map(({ text }) => text)).toEqual(room.messages.map(({ text }) => text).reverse());

    const reactions = [{ emoji: '👍', count: 1 }];
    const message = serverMessage(9, { id: rows.at(-1).id, reactions, rev: room.rev + 1 });
    applyUpdates(reopened, [{ kind: 'message', message }]);
    expect(selectRows(reopened.getState()).at(-1).reactions).toEqual(reactions);
});

describe('with 5,000 messages', () => {
    test('a burst takes two dispatches, and no other row is built again', async () => {
        await connect(serverPage(serverMessages(1, 5000)));
        const before = getRows();
        const onChange = jest.fn();
        store.subscribe(onChange);
        serverMessages(5001, 5200).forEach((message) => server.emit('message.created', message));
        await pass();

        const after = getRows();
        expect([after.length, onChange.mock.calls.length]).toEqual([5200, 2]);
        expect(before.filter((row, index) => row !== after[index])).toEqual([]);
    });

    test('the cache keeps the quote of an old message that is being answered', async () => {
        await connect(serverPage(serverMessages(1, 300)));
        const { id } = serverMessage(1);
        store.dispatch(replyStarted(id));
        const [{ select, trim }] = roomFeature.stored;
        const stored = { room: trim(select(store.getState())), drafts: store.getState().drafts };
        const reopened = createOpenStore({ stored: JSON.parse(JSON.stringify(stored)) });
        expect(selectRepliedQuote(reopened.getState())).toMatchObject({
            text: 'Note 1',
            sender: NEIGHBOUR,
        });

        applyUpdates(reopened, [{ kind: 'message', message: removedMessage(1, { rev: 301 }) }]);
        expect(selectRepliedQuote(reopened.getState())).toMatchObject({ id, text: null });
    });

    test.each([
        ['short', 'Hello'],
        ['the longest', 'ض'.repeat(4000)],
    ])('of %s texts, all saved, the cache is small and opens as it was', async (_, text) => {
        const messages = serverMessages(1, 5000, () => ({ text }));
        await connect(serverPage(messages, { unreadCount: 5000 }));
        const marks = messages.map(({ id, type }) => ({ id, type, savedAt: REMOVED_AT }));
        applyUpdates(store, [{ kind: 'savedMarks', marks }]);
        const [{ select, trim }] = roomFeature.stored;
        const json = JSON.stringify(trim(select(store.getState())));
        expect(Buffer.byteLength(json)).toBeLessThan(1_100_000);

        const reopened = createOpenStore({ stored: { room: JSON.parse(json) } }).getState();
        const rows = selectRows(reopened);
        expect(rows.length).toBeGreaterThanOrEqual(50);
        expect(rows).toEqual(getRows().slice(-rows.length));
        expect(selectUnreadCount(reopened)).toBe(5000);
    });
});

describe('400 saved messages', () => {
    const messages = serverMessages(1, 400, (seq) => (seq % 100 === 1 ? examplePoll([0, 0]) : {}));
    const marks = messages
        .map(({ id, seq, type }) => ({ id, type, savedAt: new Date(seq * 1000).toISOString() }))
        .reverse();
    const listFetched = () => service.fetchSavedMessages.mock.calls.flat(2);
    const renderSaved = async (filter) => {
        const { result } = renderHook(() => useSavedRows(filter), { wrapper });
        await pass();
        return result;
    };
    const loadMore = async (result, pages) => {
        for (let page = 0; page < pages; page += 1) {
            act(() => result.current.loadMore());
            await pass();
        }
    };

    beforeEach(() => {
        service.fetchSavedMarks.mockResolvedValueOnce({ items: marks, version: 'first' });
        service.fetchSavedMessages.mockImplementation(async (ids) => ({
            items: messages.filter(({ id, seq }) => ids.includes(id) && seq !== 151),
        }));
        return connect(serverPage(messages.slice(-50)));
    });

    test('come as far as the cache and then as they are reached, each once', async () => {
        const result = await renderSaved('all');
        expect([result.current.rows.length, listFetched().length]).toEqual([50, 150]);

        await loadMore(result, 8);
        const stillSaved = listSeqs(messages).filter((seq) => seq !== 151);
        expect(listSeqs(result.current.rows)).toEqual(stillSaved.reverse());
        expect([result.current.isLoading, listFetched().length]).toEqual([false, 350]);
    });

    test('are filtered to the oldest, by fetching only the matches', async () => {
        const result = await renderSaved('poll');
        expect(listSeqs(result.current.rows)).toEqual([301, 201, 101, 1]);
        expect(listFetched()).toHaveLength(152);
    });

    test('show what is loaded while offline, and the rest on return', async () => {
        act(() => void store.dispatch(socketChanged('unreachable')));
        const result = await renderSaved('poll');
        expect(listSeqs(result.current.rows)).toEqual([301, 201]);
        expect(result.current.failure).toEqual({ code: 'unreachable' });

        await connect(serverPage(messages.slice(-1)));
        expect(result.current).toMatchObject({ failure: null, rows: { length: 4 } });
    });

    test('cost one small call after a restart, unless they changed', async () => {
        const [{ select, trim }] = roomFeature.stored;
        const room = JSON.parse(JSON.stringify(trim(select(store.getState()))));
        stop();
        store = createOpenStore({ stored: { room } });
        stop = keepRoomInStep(store);
        await connect(serverPage(messages.slice(-1)));
        expect(service.fetchSavedMarks).toHaveBeenLastCalledWith('first');
        expect(listFetched()).toHaveLength(150);

        await hear('saved.changed', { messageId: messages[0].id, saved: false });
        await connect(serverPage(messages.slice(-1)));
        expect(service.fetchSavedMarks).toHaveBeenLastCalledWith(null);
    });
});

describe('useRoomRows', () => {
    const renderRows = (initialProps) =>
        renderHook(useRoomRows, {
            initialProps,
            wrapper,
        });

    beforeEach(async () => {
        await connect(
            serverPage(serverMessages(151, 200, (seq) => (seq === 160 ? { text: 'Hall' } : {})))
        );
        service.fetchMessages.mockClear();
    });

    test('searches what is loaded at once, and asks once for the rest when typing stops', async () => {
        const older = serverMessages(1, 50, () => ({ text: 'The hall' }));
        service.fetchMessages.mockResolvedValue(
            serverPage(older, { nextCursor: 'more', rev: 200 })
        );
        const { result, rerender } = renderRows({ filter: 'all' });
        rerender({ query: 'HA' });
        rerender({ query: 'HALL ' });
        expect([listSeqs(result.current.rows), result.current.isLoading]).toEqual([[160], true]);

        await pass(1000);
        await pass();
        expect(service.fetchMessages.mock.calls).toEqual([[{ q: 'HALL', before: 151 }]]);
        expect([result.current.rows.length, getRows().length]).toEqual([51, 50]);
    });

    test('a window that fails to open is asked for again on the next connection', async () => {
        service.fetchMessages.mockRejectedValueOnce(new Failure({ code: 'unreachable' }));
        const { result } = renderRows({ aroundSeq: 60 });
        await hear('disconnect');
        expect(result.current).toMatchObject({ rows: [], failure: { code: 'unreachable' } });

        service.fetchMessages.mockResolvedValue(serverPage(serverMessages(35, 84), { rev: 200 }));
        await connect(serverPage([serverMessage(200)]));
        await pass();
        expect(result.current).toMatchObject({ failure: null, hasOlder: true, hasNewer: true });
        expect(listSeqs(result.current.rows)).toContain(60);
    });
});
