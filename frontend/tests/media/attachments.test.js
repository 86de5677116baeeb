import { compress } from '@bsky.app/video-compressor';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { MB } from '../../../common/limits';
import AttachButton from '../../src/components/chat/attachments/AttachButton';
import AttachmentTray from '../../src/components/chat/attachments/AttachmentTray';
import CaptionBar from '../../src/components/chat/attachments/CaptionBar';
import { findBlockedSources, pickMedia } from '../../src/services/device/media/mediaPicker';
import { compressPicture } from '../../src/services/pictureCompression';
import { dropFileDrafts, FILE_DRAFTS } from '../../src/store/fileDrafts';
import { selectNotice } from '../../src/store/noticeSlice';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { Failure } from '../../src/utils/failures';
import { NEIGHBOUR } from '../support/exampleRoom';
import { disk, listKept } from '../support/fakeFileSystem';
import { endApp, renderScreen, showScreen } from '../support/renderScreen';
import { serverMessage, serverPage } from '../support/serverMessages';
import { control, press, settle, type } from '../support/steps';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('../../src/services/device/media/mediaPicker', () => ({
    PICKER_SOURCES: ['library', 'camera'],
    findBlockedSources: jest.fn(),
    pickMedia: jest.fn(),
    takeInterruptedPick: async () => [],
}));
jest.mock('../../src/services/pictureCompression', () => ({ compressPicture: jest.fn() }));

const POSTER = { uri: 'file:///poster.jpg', width: 1080, height: 1920 };

const onSend = jest.fn();
const Room = () => (
    <AttachmentTray onSend={onSend}>
        <AttachButton />
    </AttachmentTray>
);

const save = (name, size, details) => {
    disk.set(`file:///${name}`, { length: size });
    return { uri: `file:///${name}`, name, size, ...details };
};
const photo = (name) => ({ kind: 'image', file: save(name, MB) });
const video = (durationSec, size = 90 * MB) => ({
    kind: 'video',
    file: save('clip.mov', size, { durationSec }),
});

const choose = async (source) => {
    const store = renderScreen(Room);
    await press('Attach');
    await press(source);
    return store;
};
const pick = (...picked) => {
    pickMedia.mockResolvedValue(picked);
    return choose('Choose from library');
};
const getSent = () => onSend.mock.calls.map(([sent]) => [sent.attachment.file.name, sent.caption]);

beforeEach(() => {
    jest.clearAllMocks();
    disk.clear();
    onSend.mockResolvedValue();
    findBlockedSources.mockResolvedValue([]);
    getThumbnailAsync.mockResolvedValue(POSTER);
    compressPicture.mockImplementation(async (file) => ({ kind: 'image', file }));
});

test('Send closes the preview at once, and hands on each item with its caption', async () => {
    compressPicture.mockReturnValue(new Promise(() => {}));
    await pick(video(60.4), photo('park.jpg'));
    await press('Item 2 of 2');
    type('Caption', '  In the park ');
    await press('Send');

    expect(screen.queryByLabelText('Caption')).toBeNull();
    expect(onSend.mock.calls.map(([sent]) => sent)).toMatchObject([
        {
            caption: null,
            attachment: { file: { width: 1080 }, poster: POSTER, needsPreparing: true },
        },
        { caption: 'In the park', attachment: { kind: 'image', needsPreparing: true } },
    ]);
    const [first, second] = onSend.mock.calls.map(([{ albumId }]) => albumId);
    expect([first, second]).toEqual([expect.any(String), first]);
    expect(compress).not.toHaveBeenCalled();
    expect([...disk.keys()]).toEqual(['file:///clip.mov', 'file:///park.jpg']);
});

test('a preview outlives the app, with its captions and its order', async () => {
    const store = await pick(video(20), photo('park.jpg'), photo('removed.jpg'));
    type('Caption', 'Our trip');
    await press('Item 3 of 3');
    await press(/^Remove/);

    disk.delete('file:///park.jpg');
    disk.delete('file:///clip.mov');
    const second = await showScreen(Room, { stored: endApp(store) });
    await press('Send');
    expect(getSent()).toEqual([
        ['clip.mov', 'Our trip'],
        ['park.jpg', null],
    ]);
    expect(listKept()).toEqual([]);

    await showScreen(Room, { stored: endApp(second) });
    expect(screen.queryByLabelText('Caption')).toBeNull();
});

test('a preview that comes back is sent under the id of its draft', async () => {
    const stored = endApp(await pick(photo('park.jpg')));
    await showScreen(Room, { stored });
    await press('Send');
    const [{ id }] = stored.drafts[FILE_DRAFTS.attachments].value;
    expect(onSend.mock.lastCall[0].clientId).toBe(id);
});

test('a preview that is dropped while its file is being opened does not come back', async () => {
    const stored = endApp(await pick(photo('park.jpg')));
    const [{ id }] = stored.drafts[FILE_DRAFTS.attachments].value;
    const opening = renderScreen(Room, { stored });
    await settle(() => dropFileDrafts(opening, [id]));
    expect(screen.queryByLabelText('Caption')).toBeNull();
});

test('a video that the system has cleared away comes back as its caption', async () => {
    const store = await pick(video(20));
    type('Caption', 'Our trip');
    disk.clear();
    await showScreen(Room, { stored: endApp(store) });
    expect(screen.getByText(/no longer there/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Our trip');
});

test('a video over 60 s is refused without being compressed', async () => {
    await pick(video(60.5));
    expect(screen.getByText('A video can be at most 60 seconds long.')).toBeOnTheScreen();
    expect(control('Send')).toBeDisabled();
    expect(compress).not.toHaveBeenCalled();
});

test('a video with no readable frame is refused', async () => {
    getThumbnailAsync.mockRejectedValue(new Error('Cannot Open'));
    await pick(video(10));
    expect(screen.getByText(/damaged/)).toBeOnTheScreen();
    expect(control('Send')).toBeDisabled();
});

test('a caption is lost neither to the back button nor to a failed send', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await pick(photo('park.jpg'));
    type('Caption', 'Keep me');
    await settle(listen.mock.lastCall[1]);
    await press('Keep editing');

    onSend.mockRejectedValueOnce(new Failure({ code: 'device_full' }));
    await press('Send');
    expect(screen.getByText(/no room left/)).toBeOnTheScreen();
    await press('Send');
    expect(getSent().at(-1)).toEqual(['park.jpg', 'Keep me']);
});

test('Undo puts a removed item back with its caption, and one that is left goes unsent', async () => {
    await pick(photo('park.jpg'), photo('hall.jpg'), photo('gate.jpg'));
    type('Caption', 'Keep me');
    await press('Remove this item');
    await press('Undo');
    await press('Item 3 of 3');
    await press('Remove this item');
    await press('Send');
    expect(getSent()).toEqual([
        ['park.jpg', 'Keep me'],
        ['hall.jpg', null],
    ]);
});

test('a removed item’s copy goes when the offer to undo ends', async () => {
    await pick(photo('park.jpg'), photo('hall.jpg'));
    await press('Remove this item');
    expect(listKept()).toHaveLength(2);
    await press('Hide notice');
    expect(listKept()).toHaveLength(1);
});

test('the caption’s field keeps what is typed before its draft has heard of it', async () => {
    renderScreen(() => {
        const [draft, setDraft] = useState({ id: 'a', caption: '' });
        const showAnother = () => setDraft({ id: 'b', caption: 'Another' });
        return <CaptionBar draft={draft} count={1} onChange={() => {}} onSend={showAnother} />;
    });
    type('Caption', 'Hello');
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Hello');
    await press('Send');
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Another');
});

test('a caption mentions a member, also after the app has ended', async () => {
    const store = await pick(photo('park.jpg'), photo('hall.jpg'));
    const page = serverPage([serverMessage(1, { sender: NEIGHBOUR })]);
    await settle(() => applyUpdates(store, [{ kind: 'freshStart', ...page }]));
    type('Caption', 'With @neigh');
    await press(/Example neighbour/, 'menuitem');
    await showScreen(Room, { stored: endApp(store) });
    await press('Send');
    expect(onSend.mock.calls.map(([sent]) => sent)).toMatchObject([
        { caption: 'With @Example neighbour', mentionIds: [NEIGHBOUR.id] },
        { caption: null, mentionIds: [] },
    ]);
});

test('a caption over the limit is refused beside the field', async () => {
    await pick(photo('park.jpg'));
    type('Caption', 'a'.repeat(4001));
    await press('Send');
    expect(screen.getByText('At most 4000 characters')).toBeOnTheScreen();
    expect(onSend).not.toHaveBeenCalled();
});

test('files up to 20 MB go under their own names; larger and empty ones stay', async () => {
    const assets = [save('big.zip', 20 * MB + 1), save('empty.txt', 0), save('محضر.pdf', 20 * MB)];
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    await choose(/^File/);
    await press('Send');
    expect(getSent()).toEqual([['محضر.pdf', null]]);
    expect(screen.getByText('A file can be at most 20 MB.')).toBeOnTheScreen();
    expect(control('Send')).toBeDisabled();
});

test('a cancelled file picker does nothing, and a failing one says so', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    const store = await choose(/^File/);
    expect(screen.queryByLabelText('Caption')).toBeNull();
    expect(selectNotice(store.getState())).toBeFalsy();

    getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));
    await press('Attach');
    await press(/^File/);
    expect(selectNotice(store.getState())).toMatch(/Something went wrong/);
});

test('a denied camera is disabled, with the reason', async () => {
    findBlockedSources.mockResolvedValue(['camera']);
    renderScreen(Room);
    await press('Attach');
    expect(control('Record a video')).toBeDisabled();
    expect(control('Record a video')).toHaveTextContent(/Access to the camera is off/);
    expect(control('Choose from library')).toBeEnabled();
});
