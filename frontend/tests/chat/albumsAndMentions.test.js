// Albums and mentions, from the screen through the real outbox.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import GeneralRoomScreen from '../../src/screens/chat/GeneralRoomScreen';
import { fetchMessages, fetchWriters } from '../../src/services/api/roomService';
import { networkChanged } from '../../src/store/connectionSlice';
import { selectUnreadToMe } from '../../src/store/room/mentions';
import { selectItems } from '../../src/store/room/outbox/outboxSlice';
import { queueBlock, runOutbox } from '../../src/store/room/outbox/outboxTask';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { selectLastReadSeq } from '../../src/store/room/roomSelectors';
import { foldAlbums, foldGrid, layOutMosaic } from '../../src/utils/chat/albums';
import { findLastSeqThrough, findRowIndex } from '../../src/utils/chat/roomLayout';
import { findTypedMention, keepNamed } from '../../src/utils/text/mentions';
import { findWordsDirection, splitByDirection } from '../../src/utils/text/textParts';
import { NEIGHBOUR } from '../support/exampleRoom';
import { listShownSeqs, obeyScrollCommands } from '../support/phoneList';
import { createOpenStore, endApp, MEMBER, renderScreen } from '../support/renderScreen';
import { serverMessage, serverMessages, serverPage } from '../support/serverMessages';
import { control, press, type } from '../support/steps';

jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));
jest.mock('../../src/services/api/roomService');

const ALBUM = 'a1000000-0000-4000-8000-000000000000';
const toPerson = (digit, displayName, isEditor = false) => ({
    id: `${digit}0000000-0000-4000-8000-000000000000`,
    displayName,
    avatarUrl: null,
    isEditor,
});
const ARABIC_EDITOR = toPerson(1, 'أَمين المنتدى', true);
const WRITER = toPerson(2, 'Example writer');

const photo = (seq, content) =>
    serverMessage(seq, {
        type: 'image',
        text: null,
        albumId: ALBUM,
        media: { url: `/media/${seq}.jpg`, width: 800, height: 600 },
        ...content,
    });

let store;
let stop;

// In steps, since React renders only between them.
const settle = async (action) => {
    await act(async () => void action?.());
    for (let step = 0; step < 10; step += 1) await act(() => jest.advanceTimersByTimeAsync(100));
};
const listQueued = () => selectItems(store.getState()).map(({ payload }) => payload);

// Offline, so that what is sent stays in the outbox.
const openRoom = (messages, { stored, lastReadSeq = 0 } = {}) => {
    store = createOpenStore({ stored });
    store.dispatch(networkChanged(false));
    applyUpdates(store, [
        { kind: 'freshStart', ...serverPage(messages) },
        { kind: 'read', seq: lastReadSeq },
    ]);
    stop = runOutbox(store);
    renderScreen(GeneralRoomScreen, { store });
    return settle();
};

beforeEach(() => {
    jest.useFakeTimers({ now: new Date(serverMessage(1).createdAt) });
    obeyScrollCommands();
    fetchMessages.mockReset().mockReturnValue(new Promise(() => {}));
});
afterEach(() => stop?.());

describe('an album', () => {
    const listTiles = () => screen.getAllByRole('button', { name: 'Open photo' });

    test('is one mosaic around a text, and each photo has its own actions', async () => {
        const video = { url: '/media/4.mp4', durationSec: 7 };
        const messages = [
            photo(1, { text: 'The gate' }),
            serverMessage(2),
            photo(3, { text: 'The lake', reactions: [{ emoji: '👍', count: 2 }] }),
            photo(4, { type: 'video', media: video }),
        ];
        await openRoom(messages);
        const album = within(screen.getByLabelText('Album'));
        expect(album.getAllByRole('button')).toHaveLength(3);
        expect(album.getByLabelText(/^Caption 2, .*👍/)).toBeOnTheScreen();
        expect(screen.getByText('1. The gate\n2. The lake')).toBeOnTheScreen();
        expect(selectLastReadSeq(store.getState())).toBe(4);

        await settle(() => fireEvent(listTiles()[1], 'longPress'));
        await press('Save');
        await settle(() => fireEvent(screen.getByText(/The gate/), 'longPress'));
        await press('Photo 1 of 3');
        await press('Save');
        await settle();
        expect(listQueued()).toEqual([
            { messageId: messages[2].id, saved: true },
            { messageId: messages[0].id, saved: true },
        ]);

        useVideoPlayer.mockReturnValue({ addListener: () => ({ remove: jest.fn() }) });
        await press(/^Play video/);
        await settle();
        expect(useVideoPlayer.mock.lastCall[0].uri).toContain(video.url);
        expect(control('Close')).toBeOnTheScreen();
        const message = { ...messages[3], media: null, deletedAt: messages[3].createdAt, rev: 5 };
        await settle(() => applyUpdates(store, [{ kind: 'message', message }]));
        expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
        expect(within(screen.getByLabelText('Album')).getAllByRole('button')).toHaveLength(2);
    });

    test('is taken apart into a grid by the Images filter', async () => {
        await openRoom([1, 2, 3, 4].map((seq) => photo(seq)));
        await press('Images', 'radio');
        await settle();
        expect(listShownSeqs()).toEqual([1, 4]);
        expect(listTiles()).toHaveLength(4);
        await settle(() => fireEvent.press(screen.getAllByLabelText('Show in chat')[2]));
        expect(screen.getByLabelText('Album')).toBeOnTheScreen();
    });

    test('is selected whole or photo by photo, in the room and in the grid', async () => {
        await openRoom([1, 2, 3].map((seq) => photo(seq)));
        const selectFirst = async () => {
            await settle(() => fireEvent(listTiles()[0], 'longPress'));
            await press('Select');
            await settle();
        };
        await selectFirst();
        expect(screen.getByRole('checkbox', { name: 'Photo 1 of 3' })).toBeChecked();
        await press(/Example neighbour.*Album/, 'checkbox');
        await press('Photo 2 of 3', 'checkbox');
        await press('Save');
        await settle();
        expect(listQueued().map(({ messageId }) => messageId)).toEqual([photo(1).id, photo(3).id]);

        await press('Images', 'radio');
        await settle();
        await selectFirst();
        expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
    });

    test('shows which of its photos a reply quotes, until that one is removed', async () => {
        const reply = serverMessage(3, { replyToId: photo(2).id, replyTo: photo(2) });
        const findPicture = () =>
            screen.queryByTestId('quoted-picture', { includeHiddenElements: true });
        await openRoom([photo(1), photo(2), reply]);
        expect(findPicture()).toBeOnTheScreen();
        const message = photo(2, { media: null, deletedAt: reply.createdAt, rev: 4 });
        await settle(() => applyUpdates(store, [{ kind: 'message', message }]));
        expect(findPicture()).toBeNull();
    });

    test('takes in pending parts under one key, but not failed or much later ones', () => {
        const unsent = (key, localStatus) => photo(1, { key, seq: null, localStatus });
        const pending = [unsent('a', 'pending'), unsent('b', 'failed'), unsent('c', 'pending')];
        expect(foldAlbums(pending)).toMatchObject([
            { key: `album ${ALBUM}`, localStatus: 'pending', parts: [{ key: 'a' }, { key: 'c' }] },
            { key: 'b' },
        ]);
        const apart = foldAlbums([photo(1), ...serverMessages(2, 40), photo(41, { key: 'late' })]);
        expect([apart[0].key, apart.at(-1).key]).toEqual([`album ${ALBUM}`, 'late']);
    });

    test('is found by each of its seqs, and reads no text that is below the screen', () => {
        const rows = foldAlbums([photo(1), photo(2), serverMessage(3), photo(4), serverMessage(5)]);
        expect([2, 3, 4].map((seq) => findRowIndex(rows, seq))).toEqual([0, 1, 0]);
        expect([0, 1, 2].map((index) => findLastSeqThrough(rows, index))).toEqual([2, 4, 5]);
    });

    test('has a tile for each part, and an older page moves no picture of a grid', () => {
        for (let count = 2; count <= 20; count += 1) {
            expect(layOutMosaic(count, 292, 2)).toHaveLength(count);
        }
        const rows = serverMessages(1, 8);
        expect(foldGrid(rows, 5).slice(-2)).toEqual(foldGrid(rows.slice(4), 5));
    });
});

describe('a mention', () => {
    const written = [ARABIC_EDITOR, WRITER, MEMBER].map((sender, index) =>
        serverMessage(index + 1, { sender })
    );
    const listOffered = () => screen.queryAllByRole('menuitem');

    test('is suggested offline, outlives the app, and goes with its name', async () => {
        await openRoom(written);
        type('Message', '@');
        expect(listOffered()).toHaveLength(2);
        await press(/Example writer/, 'menuitem');
        expect(listOffered()).toEqual([]);
        type('Message', '@Example writer و@امين');
        expect(listOffered()).toHaveLength(1);
        expect(within(listOffered()[0]).getByText('Editor')).toBeOnTheScreen();
        await press(/المنتدى/, 'menuitem');
        expect(fetchWriters).not.toHaveBeenCalled();

        stop();
        await openRoom(written, { stored: endApp(store) });
        const text = `و@${ARABIC_EDITOR.displayName}`;
        expect(screen.getByLabelText('Message')).toHaveDisplayValue(`@Example writer ${text} `);
        type('Message', text);
        await press('Send');
        await settle();
        expect(listQueued()).toMatchObject([{ text, mentionIds: [ARABIC_EDITOR.id] }]);
        expect(screen.getByTestId('mention')).toHaveTextContent(text.slice(1));
    });

    test('goes when an edit takes its name out', async () => {
        const mentionIds = [WRITER.id, ARABIC_EDITOR.id];
        const text = `@Example writer, @${ARABIC_EDITOR.displayName}`;
        await openRoom([...written, serverMessage(4, { sender: MEMBER, text, mentionIds })]);
        await settle(() => fireEvent(screen.getByText(text), 'longPress'));
        await press('Edit');
        type('Message', '@Example writer alone');
        await press('Save the edit');
        await settle();
        expect(listQueued()).toMatchObject([{ mentionIds: [WRITER.id] }]);
    });

    test('and a reply are marked and stepped through, unless their sender is blocked', async () => {
        const own = serverMessage(1, { sender: MEMBER });
        const contents = {
            30: { mentionIds: [MEMBER.id] },
            40: { mentionIds: [MEMBER.id], sender: WRITER },
            50: { mentionIds: [NEIGHBOUR.id] },
            60: { replyToId: own.id, replyTo: own },
        };
        await openRoom([own, ...serverMessages(2, 80, (seq) => contents[seq])], { lastReadSeq: 1 });
        expect(selectUnreadToMe(store.getState())).toEqual([30, 40, 60]);
        await settle(() => store.dispatch(queueBlock(WRITER, true)));

        await press('2 unread mentions and replies');
        await settle();
        expect(listShownSeqs()).toContain(30);
        expect(screen.getByLabelText('Mentions you')).toBeOnTheScreen();
        await press('1 unread mention or reply');
        await settle();
        expect(listShownSeqs()).toContain(60);
        expect(screen.getByLabelText('Replies to you')).toBeOnTheScreen();
        expect(screen.queryByLabelText(/unread mention/)).toBeNull();
        expect(selectLastReadSeq(store.getState())).toBeLessThan(30);
    });

    test('is neither an email address nor the start of a longer name', () => {
        expect(findTypedMention('write to desk@exam', Infinity)).toBeNull();
        expect(findTypedMention('meet @ six', Infinity)).toBeNull();
        expect(findTypedMention('ask @exam today', 9)).toEqual({ start: 4, end: 9, query: 'exam' });
        const short = toPerson(3, 'Example');
        expect(keepNamed('@Example writer, @Examples', [short, WRITER])).toEqual([WRITER]);
    });
});

test('a line runs in the direction of its words, not of a name that it mentions', () => {
    const mentioned = [{ displayName: 'Example member' }];
    expect(findWordsDirection('@Example member هل نلتقي؟', mentioned)).toBe('rtl');
    expect(findWordsDirection('@Example member', mentioned)).toBe('ltr');
    expect(splitByDirection('مرحبا\n@Example member هل نلتقي؟\nYes', mentioned)).toEqual([
        'مرحبا\n@Example member هل نلتقي؟',
        'Yes',
    ]);
});
