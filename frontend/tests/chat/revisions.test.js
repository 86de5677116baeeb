// Editing, pins and closing a poll, from the screen through the real outbox.
import { act, fireEvent, screen } from '@testing-library/react-native';

import { EDIT_HOURS, MOST_PINS } from '../../../common/limits';
import GeneralRoomScreen from '../../src/screens/chat/GeneralRoomScreen';
import { fetchMessages } from '../../src/services/api/roomService';
import { socketChanged } from '../../src/store/connectionSlice';
import { selectNotice } from '../../src/store/noticeSlice';
import { runOutbox } from '../../src/store/room/outbox/outboxTask';
import { roomFeature } from '../../src/store/room/roomFeature';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { selectPins } from '../../src/store/room/roomSelectors';
import { examplePoll } from '../support/exampleRoom';
import { sendToServer } from '../support/fakeForumSocket';
import { tellKeyboard } from '../support/keyboard';
import { createOpenStore, EDITOR, MEMBER, renderScreen } from '../support/renderScreen';
import {
    removedMessage,
    serverMessage,
    serverMessages,
    serverPage,
} from '../support/serverMessages';
import { press, type } from '../support/steps';

jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));
jest.mock('../../src/services/api/roomService');

const SENT_AT = serverMessage(1).createdAt;

let store;
let stop;

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const hear = (message) => act(() => applyUpdates(store, [{ kind: 'message', message }]));
const getField = () => screen.getByLabelText('Message');
const listSent = () => sendToServer.mock.calls;
const openMenu = (words) => {
    fireEvent(screen.getAllByText(words).at(-1), 'longPress');
    return settle();
};
const choose = async (words, action) => {
    await openMenu(words);
    await press(action);
    await settle();
};
const connect = () => {
    act(() => void store.dispatch(socketChanged('connected')));
    return settle();
};

// The room starts with no connection, so what shows is the outbox's preview.
const openRoom = (messages, { pins = [], ...options } = {}) => {
    store = renderScreen(GeneralRoomScreen, options);
    act(() => applyUpdates(store, [{ kind: 'freshStart', ...serverPage(messages, { pins }) }]));
    stop = runOutbox(store);
    return settle();
};

beforeEach(() => {
    jest.useFakeTimers({ now: new Date(SENT_AT) });
    sendToServer.mockReset();
    fetchMessages.mockReset().mockReturnValue(new Promise(() => {}));
});
afterEach(() => stop());

describe('an edit', () => {
    const own = serverMessage(1, { sender: MEMBER, text: 'Meet at five' });

    test('shows at once, goes out later, and gives the draft back', async () => {
        await openRoom([own]);
        type('Message', 'Half written');
        await choose('Meet at five', 'Edit');
        expect(getField()).toHaveDisplayValue('Meet at five');
        type('Message', ' ');
        expect(screen.getByRole('button', { name: 'Save the edit' })).toBeDisabled();
        type('Message', 'Meet at six');
        await press('Save the edit');
        await settle();

        expect(getField()).toHaveDisplayValue('Half written');
        expect(screen.getByText('Meet at six')).toBeOnTheScreen();
        expect(screen.getByText(/^edited /)).toBeOnTheScreen();
        expect(screen.getByLabelText('Pending')).toBeOnTheScreen();

        const message = { ...own, text: 'Meet at six', editedAt: SENT_AT, rev: 2 };
        sendToServer.mockResolvedValue({ message });
        await connect();
        expect(listSent()).toMatchObject([
            ['message.edit', { messageId: own.id, text: message.text }],
        ]);
        expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
    });

    test('of an unsent message sends only the new words, unmarked', async () => {
        await openRoom([]);
        type('Message', 'Helo');
        await press('Send');
        await settle();
        await choose('Helo', 'Edit');
        type('Message', 'Hello');
        await press('Save the edit');
        await settle();

        sendToServer.mockImplementation(async (_, payload) => {
            const message = serverMessage(1, { ...payload, sender: MEMBER });
            fetchMessages.mockResolvedValue({ items: [message] });
            return { message };
        });
        await connect();
        expect(listSent()).toMatchObject([['message.send', { text: 'Hello' }]]);
        expect(screen.queryByText(/^edited /)).toBeNull();
    });

    test('that has become impossible says why, and keeps what was typed', async () => {
        await openRoom([own]);
        await choose('Meet at five', 'Edit');
        type('Message', 'Too late');
        jest.setSystemTime(Date.parse(SENT_AT) + (EDIT_HOURS + 1) * 3_600_000);
        await press('Save the edit');
        await settle();
        expect(selectNotice(store.getState())).toBe('This message is too old to edit.');
        expect(getField()).toHaveDisplayValue('Too late');

        await press('Cancel editing');
        await openMenu('Meet at five');
        expect(screen.getByText('Reply')).toBeOnTheScreen();
        expect(screen.queryByText('Edit')).toBeNull();
    });
});

test('a member may not edit, pin or close what is another’s', async () => {
    await openRoom([serverMessage(1, examplePoll([0, 0]))], { pins: [] });
    await openMenu('Where shall we meet?');
    expect(screen.getByText('Reply')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|Pin|Close poll)$/)).toBeNull();
});

test('an editor closes a poll, after a question', async () => {
    const poll = serverMessage(1, examplePoll([0, 0]));
    await openRoom([poll], { account: EDITOR });
    await choose('Where shall we meet?', 'Close poll');
    expect(screen.getByText('Close this poll?')).toBeOnTheScreen();
    await press('Close poll');
    await settle();
    expect(screen.getByText('Poll closed')).toBeOnTheScreen();

    sendToServer.mockResolvedValue({ message: poll });
    await connect();
    expect(listSent()).toEqual([['poll.close', { messageId: poll.id }]]);
});

describe('pins', () => {
    const pinned = (seq, content) => serverMessage(seq, { pinnedAt: SENT_AT, ...content });
    const listPinned = (of = store) => selectPins(of.getState()).map(({ text }) => text);

    test('give their room to the keyboard', async () => {
        await openRoom(serverMessages(200, 201), { pins: [pinned(20)] });
        await tellKeyboard('keyboardWillShow', 300);
        expect(screen.queryByText('Note 20')).toBeNull();
        await tellKeyboard('keyboardWillHide', 0);
        expect(screen.getByText('Note 20')).toBeOnTheScreen();
    });

    test('of messages that are not loaded follow edits and removals, and are cached', async () => {
        await openRoom(serverMessages(200, 201), { pins: [pinned(20), pinned(10)] });
        expect(screen.getByText('Pinned message 1 of 2')).toBeOnTheScreen();
        expect(screen.getByText('Note 20')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Unpin')).toBeNull();

        hear(pinned(10, { text: 'Edited', rev: 202 }));
        hear(pinned(30, { rev: 203 }));
        hear(removedMessage(20, { rev: 204 }));
        hear(pinned(20));
        expect(listPinned()).toEqual(['Note 30', 'Edited']);
        const [{ select, trim }] = roomFeature.stored;
        const room = JSON.parse(JSON.stringify(trim(select(store.getState()))));
        expect(listPinned(createOpenStore({ stored: { room } }))).toEqual(['Note 30', 'Edited']);

        fireEvent.press(screen.getByText('Note 30'));
        await settle();
        expect(fetchMessages).toHaveBeenLastCalledWith({ before: 55 });
        expect(screen.getByText('Edited')).toBeOnTheScreen();
    });

    test('are set by an editor, up to the limit', async () => {
        const pins = serverMessages(1, MOST_PINS, () => ({ pinnedAt: SENT_AT }));
        await openRoom([serverMessage(200)], { pins, account: EDITOR });
        await choose('Note 200', 'Pin');
        expect(selectNotice(store.getState())).toMatch(/Unpin one first/);

        await press('Unpin');
        await settle();
        await choose('Note 200', 'Pin');
        expect(listPinned()).toEqual(['Note 200', 'Note 4', 'Note 3', 'Note 2', 'Note 1']);
        expect(screen.getByLabelText('Pinned')).toBeOnTheScreen();
    });
});
