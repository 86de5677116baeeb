import { fireEvent, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { useVideoPlayer } from 'expo-video';
import { useState } from 'react';
import { Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import MessageMedia from '../../src/components/chat/media/MessageMedia';
import MessageMediaHost from '../../src/components/chat/media/MessageMediaHost';
import { getAccessToken, peekAccessToken } from '../../src/services/api/signInKeeper';
import { fetchNamedCopy, saveMedia, shareCopy } from '../../src/services/device/media/mediaSaving';
import { socketChanged } from '../../src/store/connectionSlice';
import { selectNotice } from '../../src/store/noticeSlice';
import { uploadProgressed } from '../../src/store/room/outbox/outboxSlice';
import { Failure } from '../../src/utils/failures';
import { hardware, opened, resetAudio } from '../support/fakeAudio';
import { renderScreen } from '../support/renderScreen';
import { settle } from '../support/steps';

const mockDiscard = jest.fn();

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('../../src/hooks/chat/useRoomActions', () => ({
    useRoomActions: () => ({ discard: mockDiscard }),
}));
jest.mock('../../src/services/api/signInKeeper');
jest.mock('../../src/services/device/media/mediaSaving');

let keyCount = 0;
let videoListeners;
let setRows;

const sent = (type, media) => ({
    key: `row-${++keyCount}`,
    type,
    localStatus: 'sent',
    sender: { displayName: 'Example member' },
    media: { url: `/media/${keyCount}`, ...media },
});
const voice = () => sent('voice', { durationSec: 20, waveform: [0, 50, 100] });
const video = () => sent('video', { durationSec: 42, width: 1280, height: 720 });

const show = (...firstRows) =>
    renderScreen(function List() {
        const [rows, set] = useState(firstRows);
        setRows = set;
        return (
            <MessageMediaHost rows={rows}>
                {rows
                    .filter((row) => !row.deletedAt && !row.isScrolledAway)
                    .map((row) => (
                        <MessageMedia key={row.key} message={row} maxWidth={256} />
                    ))}
            </MessageMediaHost>
        );
    });

const press = (name) => settle(() => fireEvent.press(screen.getAllByRole('button', { name })[0]));
const reach = (seconds, status) =>
    settle(() => opened.sounds.at(-1).report({ currentTime: seconds, ...status }));
const failSound = () => settle(() => opened.sounds.at(-1).report({ error: 'Response code: 401' }));
const failVideo = () => settle(() => videoListeners.statusChange({ status: 'error' }));

beforeEach(() => {
    jest.clearAllMocks();
    resetAudio();
    videoListeners = {};
    const player = {
        seekBy: jest.fn(),
        addListener: (event, listener) => {
            videoListeners[event] = listener;
            return { remove: () => {} };
        },
    };
    useVideoPlayer.mockReturnValue(player);
    saveMedia.mockResolvedValue();
    peekAccessToken.mockReturnValue('stale');
    getAccessToken.mockImplementation(async () => peekAccessToken.mockReturnValue('fresh')());
});

test('a voice note loads only on Play, from where it was moved to, and changes speed', async () => {
    show(voice());
    const step = { nativeEvent: { actionName: 'increment' } };
    await settle(() => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', step));
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:02 of 0:20' });
    expect(opened.sounds).toEqual([]);

    await press('Play');
    const [sound] = opened.sounds;
    expect(sound.source.headers).toEqual({ Authorization: 'Bearer stale' });
    expect(sound).toMatchObject({ playing: true, currentTime: 2 });
    for (const rate of [1, 1.5, 2]) await press(`Speed: ${rate}×`);
    expect(sound.setPlaybackRate.mock.calls.flat()).toEqual([1, 1.5, 2, 1]);
    await settle(() => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', step));
    expect(sound.seekTo).toHaveBeenLastCalledWith(4, 0, 0);
    await press('Pause');
    expect(sound.playing).toBe(false);

    await reach(20, { playing: false, didJustFinish: true });
    expect(sound.isReleased).toBe(true);
    expect(screen.getByText('0:20')).toBeOnTheScreen();
});

test('a note that is paused or replaced while it loads makes no sound', async () => {
    hardware.isSlow = true;
    show(voice(), voice());
    await press('Play');
    await press('Play');
    await press('Pause');
    const [replaced, paused] = opened.sounds;
    await settle(() => paused.change({ isLoaded: true }));
    expect(replaced).toMatchObject({ isReleased: true, playing: false });
    expect(paused.play).not.toHaveBeenCalled();

    await settle(() => fireEvent.press(screen.getAllByRole('button', { name: 'Play' })[1]));
    expect(paused.playing).toBe(true);
});

test('a tap or a drag along a voice note seeks, and a drag that is taken away does not', async () => {
    show(voice());
    const slider = screen.getByRole('adjustable');
    const drag = async (x, state) => {
        // A gesture takes up its new callbacks a moment after a render.
        await new Promise(setImmediate);
        const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
        return settle(() => fireGestureHandler(gesture, [{ x: 0 }, { x }, { x, state }]));
    };
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 200 } } });
    fireEvent(slider, 'touchStart', { nativeEvent: { locationX: 50 } });
    fireEvent.press(slider);
    expect(slider).toHaveAccessibilityValue({ now: 5 });

    await drag(150, State.END);
    await drag(20, State.CANCELLED);
    expect(slider).toHaveAccessibilityValue({ now: 15 });
});

test('one thing plays at a time, across voice and video', async () => {
    show(voice(), voice(), video());
    await press('Play');
    await press('Play');
    expect(opened.sounds.map((sound) => sound.isReleased)).toEqual([true, false]);
    expect(useVideoPlayer).not.toHaveBeenCalled();

    await press('Play video, 0:42');
    expect(opened.sounds[1].isReleased).toBe(true);
    expect(screen.getByLabelText('Video')).toBeOnTheScreen();
    await press('Play');
    expect(screen.queryByLabelText('Video')).toBeNull();
});

test('a note plays on when its row scrolls away, and stops when it is removed', async () => {
    const row = voice();
    show(row);
    await press('Play');
    await settle(() => setRows([{ ...row, isScrolledAway: true }]));
    // The system pauses it when the app goes to the background.
    await reach(3, { playing: false });
    await press('Resume playback');
    expect(opened.sounds[0].play).toHaveBeenCalledTimes(2);
    expect(opened.sounds[0].isReleased).toBe(false);

    await settle(() => setRows([{ ...row, media: null, deletedAt: '2027-01-01T12:00:00.000Z' }]));
    expect(opened.sounds[0].isReleased).toBe(true);
});

test('a note that fails resumes once with a fresh token, and then says so', async () => {
    const store = show(voice());
    await press('Play');
    await reach(8);
    await failSound();
    expect(opened.sounds[1].source.headers).toEqual({ Authorization: 'Bearer fresh' });
    expect(opened.sounds[1].currentTime).toBe(8);

    await failSound();
    expect(opened.sounds).toHaveLength(2);
    expect(selectNotice(store.getState())).toMatch(/Couldn’t play this/);
});

test('a video that fails resumes once with a fresh token, and then offers to save it', async () => {
    const row = video();
    const store = show(row);
    await settle(() => store.dispatch(socketChanged('connected')));
    await press('Play video, 0:42');
    videoListeners.timeUpdate({ currentTime: 12 });
    await failVideo();
    expect(useVideoPlayer.mock.lastCall[0].headers).toEqual({ Authorization: 'Bearer fresh' });
    videoListeners.sourceLoad();
    expect(useVideoPlayer().seekBy).toHaveBeenCalledWith(12);

    await failVideo();
    saveMedia.mockReturnValue(new Promise(() => {}));
    await press('Save or share');
    const [{ url }, { signal, onProgress }] = saveMedia.mock.lastCall;
    expect(url).toBe(row.media.url);
    await settle(() => onProgress({ bytesWritten: 1, totalBytes: 4 }));
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
    await press('Cancel download');
    expect(signal.aborted).toBe(true);
});

test('a download shows its progress, also after its row was away, and is cancelled quietly', async () => {
    const row = sent('file', { fileName: 'a.pdf', fileSize: 1000 });
    const store = show(row);
    let fail;
    saveMedia.mockReturnValue(new Promise((_, reject) => (fail = reject)));
    await press('Save or share');
    const [, { signal, onProgress }] = saveMedia.mock.lastCall;
    await settle(() => setRows([]));
    await settle(() => onProgress({ bytesWritten: 425, totalBytes: 1000 }));
    await settle(() => setRows([row]));
    expect(screen.getByText('Downloading… 42%')).toBeOnTheScreen();
    await press(/^Open a.pdf/);
    expect(fetchNamedCopy).not.toHaveBeenCalled();

    await press('Cancel download');
    expect(signal.aborted).toBe(true);
    saveMedia.mockReturnValue(new Promise(() => {}));
    await press('Save or share');
    await settle(() => fail(new Failure({ code: 'unreachable' })));
    expect(selectNotice(store.getState())).toBeFalsy();
    expect(screen.getByText('Downloading… 0%')).toBeOnTheScreen();
});

test('a file shows its true type, and opens under its name', async () => {
    const copy = { uri: 'file:///copy', contentUri: 'content://copy' };
    fetchNamedCopy.mockResolvedValue(copy);
    startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));
    const row = sent('file', { fileName: 'photo\u202Egpj.exe', fileSize: 1_572_864 });
    const store = show(row);
    expect(screen.getByText('photogpj.exe')).toBeOnTheScreen();
    expect(screen.getByText(/EXE.*1\.5 MB/)).toBeOnTheScreen();

    await press(/^Open photogpj/);
    expect(fetchNamedCopy).toHaveBeenCalledWith(
        { url: row.media.url, fileName: 'photogpj.exe' },
        expect.anything()
    );
    expect(startActivityAsync.mock.calls.map(([, { data }]) => data)).toEqual(
        Platform.OS === 'android' ? [copy.contentUri] : []
    );
    expect(shareCopy).toHaveBeenCalledWith(copy);

    fetchNamedCopy.mockRejectedValue(new Failure({ code: 'unreachable' }));
    await press(/^Open photogpj/);
    expect(selectNotice(store.getState())).toMatch(/Can’t reach the server/);
});

test.each(['image', 'video', 'voice', 'file'])(
    'an unsent %s shows its progress and can be cancelled, even with its copy lost',
    async (type) => {
        const unsent = { media: null, attachment: null, fileName: 'a.txt', fileSize: 1 };
        const store = show({ ...sent(type), ...unsent, clientId: 'c1', localStatus: 'pending' });
        await settle(() => store.dispatch(uploadProgressed({ id: 'c1', progress: 0.25 })));
        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
        await press('Cancel upload');
        expect(mockDiscard).toHaveBeenCalledWith('c1');
    }
);
