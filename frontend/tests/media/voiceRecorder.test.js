import { act, fireEvent, screen } from '@testing-library/react-native';
import {
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
} from 'expo-audio';
import { AppState, Linking, Platform } from 'react-native';

import { WAVEFORM } from '../../../common/limits';
import VoiceRecorder from '../../src/components/chat/recorder/VoiceRecorder';
import { accountClosed } from '../../src/store/account/accountActions';
import { draftsChangedElsewhere } from '../../src/store/draftsSlice';
import { FILE_DRAFTS } from '../../src/store/fileDrafts';
import { selectNotice } from '../../src/store/noticeSlice';
import { Failure } from '../../src/utils/failures';
import { GRANTED, hardware, opened, resetAudio } from '../support/fakeAudio';
import { disk, File, listKept } from '../support/fakeFileSystem';
import { endApp, showScreen } from '../support/renderScreen';
import { control, press, settle } from '../support/steps';

const UNDECIDED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const START = { pageX: 200, pageY: 700 };
const WHY_DENIED = /Access to the microphone is off/;

const appListeners = new Set();
const onSend = jest.fn();
let navigation;

const Composer = (props) => {
    navigation = props.navigation;
    return <VoiceRecorder onSend={onSend} onActiveChange={() => {}} />;
};

const show = (options) => showScreen(Composer, options);
const microphone = () => control(/^(Record voice|Send recording|تسجيل صوتي)$/);
const touch = (handler, { x = 0, y = 0 } = {}) => {
    const nativeEvent = { pageX: START.pageX + x, pageY: START.pageY + y };
    return settle(() => microphone().props[`onResponder${handler}`]({ nativeEvent }));
};
const tell = (status) => act(() => opened.recordings.at(-1).tell(status));
const hear = (seconds, metering = -20) => tell({ durationMillis: seconds * 1000, metering });
const holdFor = async (seconds) => {
    await touch('Grant');
    await hear(seconds);
};
const moveApp = (state) =>
    settle(() => {
        AppState.currentState = state;
        [...appListeners].forEach((listener) => listener(state));
    });
const leaveAndReturn = async () => {
    const own = navigation;
    await settle(() => own.push('UnderTest'));
    await settle(() => own.popToTop());
};
const getSentDurations = () => onSend.mock.calls.map(([sent]) => sent.attachment.file.durationSec);
const expectMicrophoneFree = () => {
    expect(opened.recordings.filter(({ isReleased }) => !isReleased)).toEqual([]);
    expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
};

beforeEach(() => {
    resetAudio();
    onSend.mockReset();
    disk.clear();
    AppState.currentState = 'active';
    AppState.addEventListener = (_, listener) => {
        appListeners.add(listener);
        return { remove: () => appListeners.delete(listener) };
    };
});

test('a hold records AAC, and letting go sends it with its duration and waveform', async () => {
    await show();
    await touch('Grant');
    await hear(5, 0);
    // A quarter of full scale.
    await hear(9.949, 20 * Math.log10(0.25));
    expect(screen.getByText('0:09')).toBeOnTheScreen();
    await touch('Release');

    const { attachment } = onSend.mock.lastCall[0];
    expect(attachment.file).toMatchObject({ mimeType: 'audio/mp4', size: 80_000, durationSec: 10 });
    const half = WAVEFORM.bars / 2;
    expect(attachment.waveform).toEqual([...Array(half).fill(100), ...Array(half).fill(50)]);
    expect(opened.recordings[0].options).toMatchObject({
        extension: '.m4a',
        outputFormat: Platform.select({ ios: 'aac ', android: 'mpeg4' }),
        isMeteringEnabled: true,
    });
    expectMicrophoneFree();
});

test.each([
    ['en', -1],
    ['ar', 1],
])('in %s, only a slide towards the start of the line cancels', async (language, start) => {
    await show({ language });
    await holdFor(2);
    await touch('Move', { x: -150 * start });
    await touch('Release');
    await holdFor(3);
    await touch('Move', { x: 150 * start });
    await touch('Release');

    expect(getSentDurations()).toEqual([2]);
    expect(disk.size).toBe(0);
    expectMicrophoneFree();
});

test('a slide up locks, and the take can be heard before it is sent', async () => {
    await show();
    await holdFor(1);
    await touch('Move', { y: -90 });
    await touch('Release');
    await hear(4);
    await press('Stop and listen');
    await press('Play');
    expect(opened.sounds[0].source).toEqual({ uri: opened.recordings[0].file.uri });
    expect(onSend).not.toHaveBeenCalled();

    await touch('Grant');
    await touch('Release');
    expect(getSentDurations()).toEqual([4]);
    expect(opened.sounds[0].isReleased).toBe(true);
});

test('a screen reader starts and sends with no holding', async () => {
    const activate = () =>
        settle(() => fireEvent(microphone(), Platform.OS === 'ios' ? 'accessibilityTap' : 'click'));
    await show();
    await activate();
    await hear(7);
    await activate();
    expect(getSentDurations()).toEqual([7]);
});

test('a 50 ms tap sends nothing, and the next recording works', async () => {
    await show();
    await holdFor(0.05);
    await touch('Release');
    expect(screen.getByText('Hold to record, release to send.')).toBeOnTheScreen();

    await holdFor(2);
    await touch('Release');
    expect(getSentDurations()).toEqual([2]);
});

test('a release during the permission prompt sends nothing, and the next recording works', async () => {
    let answer;
    getRecordingPermissionsAsync.mockResolvedValue(UNDECIDED);
    requestRecordingPermissionsAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await show();
    await touch('Grant');
    await moveApp('inactive');
    await touch('Release');
    expect(control('Record voice')).toBeEnabled();

    getRecordingPermissionsAsync.mockResolvedValue(GRANTED);
    await settle(() => answer(GRANTED));
    expect(opened.recordings).toEqual([]);
    await moveApp('active');
    expectMicrophoneFree();

    await holdFor(3);
    await touch('Release');
    expect(getSentDurations()).toEqual([3]);
});

test.each([
    ['it reaches 5 minutes', () => hear(299.7), 300],
    ['the app goes to the background', () => moveApp('background'), 20],
    ['a call takes the microphone', () => tell({ isRecording: false }), 20],
    ['the recorder fails', () => settle(() => opened.recordings[0].report({ hasError: true })), 20],
    ['the system takes the touch', () => touch('Terminate'), 20],
    ['the screen is left', leaveAndReturn, 20],
])('the take stops and is kept when %s', async (_, interrupt, seconds) => {
    await show();
    await holdFor(20);
    await interrupt();
    await touch('Release');
    expectMicrophoneFree();
    expect(onSend).not.toHaveBeenCalled();

    await settle(() => fireEvent(control('Send recording'), 'click'));
    expect(getSentDurations()).toEqual([seconds]);
});

test.each([
    ['sent', () => settle(() => fireEvent(control('Send recording'), 'click')), [20]],
    ['deleted', () => press('Delete recording'), []],
])('a kept take outlives the app until it is %s', async (_, finish, sentDurations) => {
    const first = await show();
    await holdFor(20);
    await moveApp('background');
    disk.delete(opened.recordings[0].file.uri);

    const second = await show({ stored: endApp(first) });
    await press('Play');
    expect([opened.sounds[0].source.uri]).toEqual(listKept());
    await finish();
    expect(getSentDurations()).toEqual(sentDurations);
    expect(disk.size).toBe(0);
    await show({ stored: endApp(second) });
    expect(control('Record voice')).toBeEnabled();
});

test('a take that comes back is sent under the id of its draft', async () => {
    const first = await show();
    await holdFor(20);
    await moveApp('background');
    const stored = endApp(first);

    await show({ stored });
    await settle(() => fireEvent(control('Send recording'), 'click'));
    expect(onSend.mock.lastCall[0].clientId).toBe(stored.drafts[FILE_DRAFTS.voice].value[0].id);
});

test('a kept take goes once another tab has sent it, but outlasts an ended sign-in', async () => {
    const first = await show();
    await holdFor(20);
    await moveApp('background');
    const stored = endApp(first);

    const second = await show({ stored });
    await settle(() => second.dispatch(accountClosed({ reason: 'signed_out' })));
    expect(listKept()).toHaveLength(1);
    screen.unmount();

    const third = await show({ stored });
    expect(control('Send recording')).toBeEnabled();
    const sent = { [FILE_DRAFTS.voice]: { value: [], changedAt: Infinity } };
    await settle(() => third.dispatch(draftsChangedElsewhere(sent)));
    expect(control('Record voice')).toBeEnabled();
});

test('a take that cannot be queued is kept, with the reason', async () => {
    onSend.mockRejectedValueOnce(new Failure({ code: 'device_full' }));
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));
    const store = await show();
    await holdFor(6);
    await touch('Release');
    expect(selectNotice(store.getState())).toMatch(/no room left/);
    expect(screen.getByText('0:06')).toBeOnTheScreen();
    expect([...disk.keys()]).toEqual([opened.recordings[0].file.uri]);
});

test('a denial disables the microphone and says why, until the settings allow it', async () => {
    getRecordingPermissionsAsync.mockResolvedValue(UNDECIDED);
    requestRecordingPermissionsAsync.mockResolvedValue(DENIED);
    await show();
    await touch('Grant');
    await touch('Release');
    expect(control('Record voice')).toBeDisabled();
    expect(screen.getByText(WHY_DENIED)).toBeOnTheScreen();

    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    fireEvent.press(control('Open settings'));
    expect(openSettings).toHaveBeenCalled();
    getRecordingPermissionsAsync.mockResolvedValue(GRANTED);
    await moveApp('active');
    expect(control('Record voice')).toBeEnabled();
    expect(screen.queryByText(WHY_DENIED)).toBeNull();
});

test('a prompt that was not answered for good is shown again', async () => {
    getRecordingPermissionsAsync.mockResolvedValue(UNDECIDED);
    requestRecordingPermissionsAsync
        .mockResolvedValueOnce(UNDECIDED)
        .mockResolvedValueOnce(GRANTED);
    await show();
    await touch('Grant');
    await touch('Release');
    expect(screen.getByText(/Try again and choose Allow/)).toBeOnTheScreen();

    await holdFor(2);
    await touch('Release');
    expect(getSentDurations()).toEqual([2]);
});

test('an earlier denial disables it from the start, and a touch asks again only on Android', async () => {
    getRecordingPermissionsAsync.mockResolvedValue(DENIED);
    await show();
    expect(control('Record voice')).toBeDisabled();
    await touch('Grant');
    await touch('Release');
    expect(screen.getByText(WHY_DENIED)).toBeOnTheScreen();
    expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(
        Platform.OS === 'android' ? 1 : 0
    );
});

test('a microphone that fails to open says so and can be tried again', async () => {
    hardware.isTaken = true;
    await show();
    await touch('Grant');
    await touch('Release');
    expect(screen.getByText(/Another app may be using it/)).toBeOnTheScreen();
    expectMicrophoneFree();

    hardware.isTaken = false;
    await holdFor(2);
    await touch('Release');
    expect(getSentDurations()).toEqual([2]);
});
