// Selecting several messages, from the screen through the real outbox.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { BackHandler } from 'react-native';

import MessageBubble from '../../src/components/chat/message/MessageBubble';
import GeneralRoomScreen from '../../src/screens/chat/GeneralRoomScreen';
import { selectItems } from '../../src/store/room/outbox/outboxSlice';
import { cancelItem, runOutbox } from '../../src/store/room/outbox/outboxTask';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { exampleRoom } from '../support/exampleRoom';
import { EDITOR, MEMBER, renderScreen } from '../support/renderScreen';
import { serverMessage } from '../support/serverMessages';
import { control, press } from '../support/steps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));
jest.mock('../../src/services/api/roomService');

const MESSAGES = [
    { text: 'One', senderId: MEMBER.id },
    { text: 'Two' },
    { text: 'Three', senderId: MEMBER.id },
    { deletedAt: '2027-01-01T13:00:00.000Z' },
];

let store;
let stop;

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const tick = (words) => press(new RegExp(words), 'checkbox');
const listQueued = () => selectItems(store.getState()).map(({ payload }) => payload);
const isSelecting = () => screen.queryAllByRole('checkbox').length > 0;

// There is no connection throughout.
const openRoom = (options) => {
    store = renderScreen(GeneralRoomScreen, {
        stored: { room: exampleRoom(MESSAGES) },
        ...options,
    });
    stop = runOutbox(store);
    return settle();
};
const select = async (first, ...others) => {
    fireEvent(screen.getByText(first), 'longPress');
    await settle();
    await press('Select');
    for (const words of others) await tick(words);
};

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
    for (const { id } of selectItems(store.getState())) {
        await act(() => store.dispatch(cancelItem(id)));
    }
    stop();
});

test('each live message becomes a checkbox, and no bubble is rendered again', async () => {
    await openRoom();
    const listProps = () => screen.UNSAFE_getAllByType(MessageBubble).map(({ props }) => props);
    const before = listProps();
    await select('Two', 'One', 'Three', 'One');

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Actions' })).toBeNull();
    listProps().forEach((props, index) => expect(props).toBe(before[index]));
});

test('Back ends it, and a message that is removed meanwhile leaves it', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openRoom();
    await select('Two', 'One');
    const removal = { id: 'm2', rev: 9, text: null, deletedAt: MESSAGES[3].deletedAt };
    act(() => applyUpdates(store, [{ kind: 'message', message: serverMessage(2, removal) }]));
    expect(screen.getByText('1 selected')).toBeOnTheScreen();

    act(() => void listen.mock.lastCall[1]());
    expect(isSelecting()).toBe(false);
});

test('a copy is in the order of the room, with names if several wrote', async () => {
    await openRoom();
    await select('Three', 'One');
    await press('Copy text');
    expect(setStringAsync).toHaveBeenLastCalledWith('One\n\nThree');
    expect(isSelecting()).toBe(false);

    await select('Three', 'Two');
    await press('Copy text');
    expect(setStringAsync).toHaveBeenLastCalledWith(
        'Example neighbour:\nTwo\n\nExample member:\nThree'
    );
});

test('Save queues those that are not saved, and Unsave is offered once all are', async () => {
    await openRoom();
    await select('One');
    await press('Save');
    await select('One', 'Two');
    await press('Save');
    await settle();
    expect(listQueued()).toEqual(['m1', 'm2'].map((messageId) => ({ messageId, saved: true })));

    await select('One', 'Two');
    expect(control('Unsave')).toBeOnTheScreen();
});

test.each([
    ['a member', MEMBER, ['m1', 'm3']],
    ['an editor', EDITOR, ['m1', 'm2', 'm3']],
])('%s is asked once, and deletes only what they may', async (_, account, ids) => {
    await openRoom({ account });
    await select('Two');
    expect(screen.queryAllByRole('button', { name: 'Delete' })).toHaveLength(ids.length - 2);
    await tick('One');
    await tick('Three');
    await press('Delete');
    expect(screen.getByText(`Delete ${ids.length} messages?`)).toBeOnTheScreen();
    expect(screen.queryAllByText(/1 selected message isn’t yours/)).toHaveLength(3 - ids.length);

    fireEvent.press(screen.getByText('Delete'));
    await settle();
    expect(listQueued()).toEqual(ids.map((messageId) => ({ messageId })));
    expect(screen.getAllByText('Message removed')).toHaveLength(ids.length + 1);
    expect(isSelecting()).toBe(false);
});
