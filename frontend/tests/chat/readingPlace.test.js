import { act, fireEvent, screen } from '@testing-library/react-native';

import GeneralRoomScreen from '../../src/screens/chat/GeneralRoomScreen';
import { fetchMessages } from '../../src/services/api/roomService';
import { networkChanged } from '../../src/store/connectionSlice';
import { runOutbox } from '../../src/store/room/outbox/outboxTask';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { selectLastReadSeq, selectUnreadCount } from '../../src/store/room/roomSelectors';
import { Failure } from '../../src/utils/failures';
import { examplePoll, exampleRoom } from '../support/exampleRoom';
import { dragByRows, listShownSeqs, obeyScrollCommands } from '../support/phoneList';
import { createOpenStore, renderScreen } from '../support/renderScreen';
import { serverMessage } from '../support/serverMessages';
import { type } from '../support/steps';

jest.mock('../../src/services/api/roomService');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

let store;
let stopOutbox;

beforeEach(() => {
    jest.useFakeTimers();
    obeyScrollCommands();
    fetchMessages.mockRejectedValue(new Failure({ code: 'unreachable' }));
});
afterEach(() => stopOutbox());

// In steps, since React renders only between them: a scroll, its report, and then a glance.
const settle = async (action) => {
    await act(async () => action?.());
    for (let step = 0; step < 12; step += 1) await act(() => jest.advanceTimersByTimeAsync(100));
};
const tap = (text) => settle(() => fireEvent.press(screen.getAllByText(text).at(-1)));
const press = (label) => settle(() => fireEvent.press(screen.getByLabelText(label)));
const hear = (...updates) => settle(() => applyUpdates(store, updates));
const getReadSeq = () => selectLastReadSeq(store.getState());

const notes = (count, contents = {}) =>
    Array.from({ length: count }, (_, index) => {
        const { id, seq, text } = serverMessage(index + 1);
        return { id, text, ...contents[seq] };
    });

// Offline, so that what is sent stays in the real outbox.
const openRoom = async (messages, room) => {
    store = createOpenStore({ stored: { room: exampleRoom(messages, room) } });
    store.dispatch(networkChanged(false));
    stopOutbox = runOutbox(store);
    renderScreen(GeneralRoomScreen, { store });
    await settle();
};

const search = async (query) => {
    await press('Search');
    await settle(() => type('Search', query));
};

const send = async (text) => {
    await settle(() => type('Message', text));
    await press('Send');
};

describe('with 120 unread', () => {
    let place;
    let readSeq;

    beforeEach(async () => {
        const quoting = { replyToId: serverMessage(3).id };
        await openRoom(notes(150, { 33: quoting }), { lastReadSeq: 30 });
        place = listShownSeqs();
        readSeq = getReadSeq();
    });

    test('the room opens at the first, reads what is shown, and follows another device', async () => {
        expect(place[0]).toBe(31);
        expect(readSeq).toBeGreaterThan(31);
        expect(place).toContain(readSeq);
        await settle(() => dragByRows(1));
        expect(getReadSeq()).toBe(readSeq + 1);

        expect(screen.getByText('Unread messages')).toBeOnTheScreen();
        await hear({ kind: 'read', seq: 150, isShared: true });
        expect(screen.queryByText('Unread messages')).toBeNull();
        expect(listShownSeqs()[0]).toBe(32);
    });

    test('a reply keeps the place, and another message goes to the latest', async () => {
        await settle(() => fireEvent(screen.getByText('Note 35'), 'longPress'));
        await tap('Reply');
        await send('An answer');
        expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
        expect([listShownSeqs(), getReadSeq()]).toEqual([place, readSeq]);

        await send('Hello all');
        expect(listShownSeqs()).toContain(150);
        expect(getReadSeq()).toBe(150);
    });

    test('a jump to a result reads nothing, nor does a message sent from there', async () => {
        await search('Note 140');
        await tap('Note 140');
        expect(listShownSeqs()).toEqual(expect.arrayContaining([139, 140, 141]));
        await settle(() => dragByRows(2));
        await send('Found it');
        expect(listShownSeqs()).toContain(150);
        expect(getReadSeq()).toBe(readSeq);

        await press(`${150 - readSeq} unread messages above`);
        expect(listShownSeqs()[0]).toBe(readSeq + 1);
        expect(listShownSeqs()).toContain(getReadSeq());
        expect(screen.queryByText(/above/)).toBeNull();
    });

    test('a quote leads to its original, and back to the place', async () => {
        await tap('Note 3');
        expect(listShownSeqs()).toContain(3);
        await press('Back to where you were');
        expect([listShownSeqs(), getReadSeq()]).toEqual([place, readSeq]);
    });
});

test('texts that arrive behind a filter stay counted, with a way to them', async () => {
    await openRoom(notes(20));
    await tap('Polls');
    await hear(...[21, 22].map((seq) => ({ kind: 'message', message: serverMessage(seq) })));
    expect(selectUnreadCount(store.getState())).toBe(2);

    await press('2 new messages');
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(listShownSeqs()).toContain(21);
    expect(getReadSeq()).toBe(22);
});

test('a count at which the server stopped is not given as exact', async () => {
    const unread = { count: 1000, upToSeq: 5000 };
    await openRoom([{ seq: 5000, text: 'Latest' }], { tailStart: 5000, lastReadSeq: 10, unread });
    expect(screen.getByText('More than 999 unread messages above')).toBeOnTheScreen();
    expect(getReadSeq()).toBe(10);
});

test('offline, search finds a poll’s option and says that it is partial, and a vote waits', async () => {
    const poll = { ...examplePoll([0, 0]), id: serverMessage(60).id, seq: 60 };
    await openRoom([poll], { tailStart: 60, lastReadSeq: 60 });
    await search('place 1');
    expect(screen.getByText(/Results are from this device only/)).toBeOnTheScreen();
    expect(screen.getByTestId('match')).toHaveTextContent('Place 1');
    expect(screen.getByRole('radio', { name: /Place 1/ })).toBeDisabled();
    await tap('Where shall we meet?');
    await tap('Place 1');
    expect(screen.getByText('Your vote is pending')).toBeOnTheScreen();
});

test('each line takes its own direction, and a long text is folded', async () => {
    const mixed = 'تذكير: أحضروا الهوية.\n1. Bring water!';
    await openRoom([{ text: mixed }, { text: `First${'\n'.repeat(3900)}Last` }]);
    expect(screen.getByText('تذكير: أحضروا الهوية.')).toHaveStyle({ writingDirection: 'rtl' });
    expect(screen.getByText('1. Bring water!')).toHaveStyle({ writingDirection: 'ltr' });

    expect(screen.queryByText(/Last/)).toBeNull();
    await tap('Read more');
    expect(screen.getByText(/Last/)).toBeOnTheScreen();
    await tap('Show less');
    expect(screen.queryByText(/Last/)).toBeNull();
});
