import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, BackHandler, ScrollView } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useRoomActions } from '../../src/hooks/chat/useRoomActions';
import GeneralRoomScreen from '../../src/screens/chat/GeneralRoomScreen';
import PollComposerScreen from '../../src/screens/chat/PollComposerScreen';
import SavedMessagesScreen from '../../src/screens/chat/SavedMessagesScreen';
import { fetchMessages } from '../../src/services/api/roomService';
import { selectNotice } from '../../src/store/noticeSlice';
import { itemsStored } from '../../src/store/room/outbox/outboxSlice';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { caughtUp } from '../../src/store/room/roomSlice';
import { Failure } from '../../src/utils/failures';
import { examplePoll, exampleRoom, NEIGHBOUR } from '../support/exampleRoom';
import { EDITOR, MEMBER, renderScreen } from '../support/renderScreen';
import { serverMessage, serverMessages, serverPage } from '../support/serverMessages';
import { press, type } from '../support/steps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('../../src/hooks/chat/useRoomActions');
jest.mock('../../src/services/api/roomService');

const ACTIONS = [
    'sendText',
    'sendPoll',
    'vote',
    'react',
    'setSaved',
    'remove',
    'retry',
    'markRead',
];
const REMOVED = { text: null, deletedAt: '2027-01-02T12:00:00.000Z' };
let actions;

beforeEach(() => {
    jest.useFakeTimers();
    actions = Object.fromEntries(ACTIONS.map((name) => [name, jest.fn(async () => {})]));
    useRoomActions.mockReturnValue(actions);
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const longPress = (text) => fireEvent(screen.getAllByText(text)[0], 'longPress');

const openRoom = async (messages, { room, stored, ...options } = {}) => {
    const store = renderScreen(GeneralRoomScreen, {
        stored: { room: exampleRoom(messages, room), ...stored },
        ...options,
    });
    await settle();
    return store;
};

test('a day pill and a name open each run', async () => {
    await openRoom([
        { text: 'One' },
        { text: 'Two' },
        { text: 'Next day', createdAt: '2027-01-02T12:00:00.000Z' },
        {
            senderId: null,
            deletedAt: '2027-01-03T12:00:00.000Z',
            createdAt: '2027-01-02T12:01:00.000Z',
        },
    ]);
    expect(screen.getAllByText(/Example neighbour/)).toHaveLength(2);
    expect(screen.getAllByText(/January/)).toHaveLength(2);
    expect(screen.getByText(/Former member/)).toBeOnTheScreen();
    expect(screen.getByText('Message removed')).toBeOnTheScreen();
});

test('the keyboard hides no newest message, and moves nobody who has scrolled up', async () => {
    await openRoom([{ text: 'One' }, { text: 'Two' }]);
    const list = screen.getByLabelText('Conversation');
    const { scrollToEnd } = ScrollView.prototype;
    const shrinkAt = async (y) => {
        const layout = { width: 400, height: 900 };
        fireEvent.scroll(list, {
            nativeEvent: {
                contentOffset: { x: 0, y },
                contentSize: { height: 2000 },
                layoutMeasurement: layout,
            },
        });
        await settle();
        scrollToEnd.mockClear();
        fireEvent(list, 'layout', { nativeEvent: { layout: { ...layout, height: 500 } } });
        await settle();
    };
    await shrinkAt(1100);
    expect(scrollToEnd).toHaveBeenCalled();
    await shrinkAt(300);
    expect(scrollToEnd).not.toHaveBeenCalled();
});

test('the list follows arrivals only once the catch-up has shown where the unread start', async () => {
    const store = await openRoom([{ text: 'One' }, { text: 'Two' }]);
    const { scrollToEnd } = ScrollView.prototype;
    const grow = async () => {
        await settle();
        scrollToEnd.mockClear();
        fireEvent(screen.getByLabelText('Conversation'), 'contentSizeChange', 400, 2000);
        await settle();
    };
    await grow();
    expect(scrollToEnd).not.toHaveBeenCalled();
    act(() => void store.dispatch(caughtUp()));
    await grow();
    expect(scrollToEnd).toHaveBeenCalled();
});

test.each([
    ['are not read while the first of them cannot be fetched', 10, false],
    ['are read when the first of them is held', 50, true],
])('unread messages %s', async (_, lastReadSeq, isRead) => {
    fetchMessages.mockRejectedValue(new Failure({ code: 'unreachable' }));
    const unread = { count: 52 - lastReadSeq, upToSeq: 52 };
    const store = await openRoom(
        [
            { seq: 51, text: 'One' },
            { seq: 52, text: 'Two' },
        ],
        {
            room: { tailStart: 51, lastReadSeq, unread },
        }
    );
    act(() => void store.dispatch(caughtUp()));
    await settle();
    await settle();
    expect(screen.getByText('Two')).toBeOnTheScreen();
    expect(actions.markRead.mock.calls.flat().includes(52)).toBe(isRead);
});

test('a blocked member’s messages, and quotes of them, fold away', async () => {
    await openRoom(
        [{ text: 'One' }, { text: 'Two' }, { senderId: MEMBER.id, text: 'Mine', replyToId: 'm1' }],
        { stored: { blocked: [NEIGHBOUR] } }
    );
    expect(screen.getAllByText('From a member you blocked')).toHaveLength(2);
    expect(screen.queryByText(/One|Two|Example neighbour/)).toBeNull();
});

test('a long run of removed messages takes one line, and a short one keeps its rows', async () => {
    const removed = (length) => Array(length).fill(REMOVED);
    await openRoom([...removed(150), { text: 'Between' }, ...removed(4)]);
    expect(screen.getAllByText('Several messages were removed')).toHaveLength(1);
    expect(screen.getByText('Between')).toBeOnTheScreen();
    expect(screen.getAllByText('Message removed')).toHaveLength(4);
});

test('pages that only lengthen a folded line are passed through with no scrolling', async () => {
    const listBefore = (seq) =>
        serverMessages(seq - 10, seq - 1, (each) => (each > 2 ? REMOVED : { text: `Old ${each}` }));
    fetchMessages.mockImplementation(async ({ before }) => serverPage(listBefore(before)));
    await openRoom(listBefore(41), { room: { tailStart: 31, lastReadSeq: 40 } });
    await settle();
    await waitFor(() => expect(screen.getByText('Old 2')).toBeOnTheScreen());
});

test('a screen reader says what arrives live from others, and nothing else', async () => {
    const store = await openRoom([{ text: 'Earlier' }]);
    const arrive = (...details) =>
        act(() => applyUpdates(store, [{ kind: 'message', message: serverMessage(...details) }]));
    arrive(2, { text: 'Missed while away' });
    act(() => void store.dispatch(caughtUp()));
    arrive(3, { sender: MEMBER });
    arrive(4, { text: 'Hello' });
    await settle();
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
        ['Example neighbour: Hello', { queue: true }],
    ]);
});

test('the draft is cleared only once it is stored, and a double tap sends it once', async () => {
    const store = await openRoom([{ text: 'A question' }]);
    act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());
    type('Message', 'An answer');
    actions.sendText.mockRejectedValueOnce(new Failure({ code: 'device_full' }));
    await press('Send');
    expect(selectNotice(store.getState())).toMatch(/no room left/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('An answer');

    let finishStoring;
    actions.sendText.mockReturnValueOnce(new Promise((resolve) => (finishStoring = resolve)));
    await press('Send');
    await press('Send');
    await act(async () => finishStoring());
    expect(actions.sendText).toHaveBeenCalledTimes(2);
    expect(actions.sendText).toHaveBeenLastCalledWith({
        text: 'An answer',
        mentionIds: [],
        replyToId: 'm1',
    });
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(screen.queryByText(/Replying to/)).toBeNull();
});

test('an unsent message shows its status, and a failed one its reason and Retry', async () => {
    const store = await openRoom([{ text: 'Mine', senderId: MEMBER.id }]);
    const items = [null, { code: 'unreachable' }].map((failure, order) => ({
        id: `u${order}`,
        event: 'message.send',
        payload: { clientId: `u${order}`, type: 'text', text: 'Unsent' },
        queuedAt: new Date().toISOString(),
        order,
        failure,
    }));
    act(() => void store.dispatch(itemsStored({ items })));
    await settle();
    for (const name of ['Sent', 'Pending', 'Failed']) {
        expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    }
    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
    await press('Retry');
    expect(actions.retry).toHaveBeenCalledWith('u1');
});

test.each([
    ['a member, on their own', MEMBER, MEMBER.id, ['Delete']],
    ['a member, on another’s', MEMBER, NEIGHBOUR.id, ['Report', 'Block']],
    ['an editor, on another’s', EDITOR, NEIGHBOUR.id, ['Report', 'Block', 'Delete']],
])('the actions of %s message', async (_, account, senderId, expected) => {
    await openRoom([{ text: 'Hello', senderId }], { account });
    longPress('Hello');
    const offered = ['Report', 'Block', 'Delete'].filter((name) =>
        screen.queryByRole('button', { name })
    );
    expect(offered).toEqual(expected);
});

test.each([
    [async () => true, 'Text copied'],
    [() => Promise.reject(new Error('No clipboard')), 'Couldn’t copy the text'],
])('copying says whether it worked (%#)', async (copy, notice) => {
    setStringAsync.mockImplementation(copy);
    const store = await openRoom([{ text: 'Hello' }]);
    longPress('Hello');
    await press('Copy text');
    expect(setStringAsync).toHaveBeenLastCalledWith('Hello');
    expect(selectNotice(store.getState())).toBe(notice);
});

test('votes take all six plural forms in Arabic', async () => {
    await openRoom([examplePoll([0, 1, 2, 3, 11, 100])], { language: 'ar' });
    const results = [
        'لا أصوات (0%)',
        'صوت واحد (1%)',
        'صوتان (2%)',
        '3 أصوات (3%)',
        '11 صوتًا (9%)',
        '100 صوت (85%)',
    ];
    for (const result of results) expect(screen.getByText(result)).toBeOnTheScreen();
});

test('the phone’s back button closes the search', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openRoom([{ text: 'Town Hall' }, { text: 'The park' }]);
    await press('Search');
    type('Search', 'hall');
    await settle();
    expect(screen.queryByText('The park')).toBeNull();
    act(() => expect(listen.mock.lastCall[1]()).toBe(true));
    await settle();
    expect(screen.getByText('The park')).toBeOnTheScreen();
});

test('the poll composer skips blank options, and keeps a poll that could not be stored', async () => {
    actions.sendPoll.mockRejectedValue(new Failure({ code: 'device_full' }));
    renderScreen(PollComposerScreen);
    type('Question', ' When? ');
    await press('Add an option');
    type('Option 1', 'Friday');
    type('Option 3', 'Saturday');
    await press(/Multiple choice/, 'switch');
    await press('Send poll');
    expect(actions.sendPoll).toHaveBeenCalledWith({
        poll: {
            question: 'When?',
            options: ['Friday', 'Saturday'],
            multiple: true,
            closesAt: null,
        },
        replyToId: null,
    });
    await waitFor(() => expect(screen.getByText(/no room left/)).toBeOnTheScreen());
    expect(screen.getByLabelText('Option 3')).toHaveDisplayValue('Saturday');
});

test('saved messages are filtered and unsaved', async () => {
    const savedAt = { m1: '2027-01-05T12:00:00.000Z', m2: '2027-01-06T12:00:00.000Z' };
    const room = exampleRoom([{ text: 'Kept' }, examplePoll([1, 0])], { savedAt });
    renderScreen(SavedMessagesScreen, { stored: { room } });
    await press('Text', 'radio');
    expect(screen.queryByText('Where shall we meet?')).toBeNull();
    await press('Unsave');
    expect(actions.setSaved).toHaveBeenCalledWith('m1', false);
    await press('Voice', 'radio');
    expect(screen.getByText('No saved voice messages')).toBeOnTheScreen();
});

test('a saved message of a blocked member folds away', () => {
    const savedAt = { m1: '2027-01-05T12:00:00.000Z' };
    const room = exampleRoom([{ text: 'Kept', senderId: NEIGHBOUR.id }], { savedAt });
    renderScreen(SavedMessagesScreen, { stored: { room, blocked: [NEIGHBOUR] } });
    expect(screen.getByText('From a member you blocked')).toBeOnTheScreen();
    expect(screen.queryByText('Kept')).toBeNull();
});
