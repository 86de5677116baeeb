import {
    AudioModule,
    createAudioPlayer,
    getRecordingPermissionsAsync,
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import { Failure } from '../../../utils/failures';
import { watchForeground } from '../foreground';

const STATUS_INTERVAL_MS = 100;

// The recorder takes its platform's options flat.
const SPEECH = {
    ...RecordingPresets.HIGH_QUALITY[Platform.OS],
    extension: '.m4a',
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
};

const setAudioMode = ({ allowsRecording }) =>
    setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });

/** Tells why the microphone can't be used (a failure's code), or null once it can. No prompt. */
export const watchMicrophoneBlock = (onChange) => {
    const check = async () => {
        const { granted, canAskAgain } = await getRecordingPermissionsAsync();
        if (granted) onChange(null);
        else if (!canAskAgain) onChange('microphone_denied');
    };
    check();
    return watchForeground((isInFront) => isInFront && check());
};

/** Android reports a prompt that was only closed as a final denial. After a real one it shows nothing. */
export const askDespiteBlock = () => {
    if (Platform.OS === 'android') requestRecordingPermissionsAsync();
};

const returnToFront = () =>
    new Promise((resolve) => {
        if (AppState.currentState === 'active') return resolve();
        const stop = watchForeground((isInFront) => isInFront && resolve(stop()));
    });

const obtainPermission = async () => {
    if ((await getRecordingPermissionsAsync()).granted) return;
    const { granted, canAskAgain } = await requestRecordingPermissionsAsync();
    if (!granted)
        throw new Failure({ code: canAskAgain ? 'microphone_not_allowed' : 'microphone_denied' });
    // The answer comes while the prompt still covers the app, and iOS records only in front.
    await returnToFront();
};

/**
 * Starts recording. `onReading` gets `{ seconds, amplitude }` several times a second, and
 * `onInterrupted` is called if the system takes the microphone. `stop` gives the local file.
 */
export const openRecorder = async ({ onReading, onInterrupted }) => {
    await obtainPermission();
    let recorder;
    const freeMicrophone = () => {
        recorder?.release();
        return setAudioMode({ allowsRecording: false });
    };
    try {
        await setAudioMode({ allowsRecording: true });
        recorder = new AudioModule.AudioRecorder(SPEECH);
        await recorder.prepareToRecordAsync();
        recorder.record();
        // An iPhone refuses without an error, during a call for one.
        if (!recorder.isRecording) throw new Error('The recording did not start');
    } catch {
        await freeMicrophone();
        throw new Failure({ code: 'microphone_busy' });
    }

    // A pause by the system sends no event, and a fault on Android only an event.
    const faults = recorder.addListener('recordingStatusUpdate', onInterrupted);
    const meter = setInterval(() => {
        const { isRecording, durationMillis, metering } = recorder.getStatus();
        if (!isRecording) return onInterrupted();
        onReading({ seconds: durationMillis / 1000, amplitude: 10 ** (metering / 20) });
    }, STATUS_INTERVAL_MS);

    return {
        stop: async () => {
            clearInterval(meter);
            faults.remove();
            const { uri } = recorder;
            await recorder.stop().finally(freeMicrophone);
            return { uri, name: 'voice.m4a', mimeType: 'audio/mp4', size: new File(uri).size };
        },
    };
};

const whenLoaded = (player) =>
    new Promise((resolve) => {
        player.addListener('playbackStatusUpdate', ({ isLoaded }) => isLoaded && resolve(player));
        if (player.isLoaded) resolve(player);
    });

// With no tolerance given, an iPhone may land anywhere.
const seekExactly = (player, seconds) => player.seekTo(seconds, 0, 0);

const freePlayer = (player) => {
    // On Android only a pause lets other apps' sound go on. On iOS it ends the audio session a
    // moment later, and with it the recording or video that this player makes way for.
    if (Platform.OS === 'android') player.pause();
    player.remove();
    player.release();
};

/** Starts playing. `onStatus` gets `{ positionSec, isPlaying, isWaiting, hasEnded }`. */
export const openSound = (source, { positionSec, rate, onStatus, onError }) => {
    let shouldPlay = true;
    let hasStarted = false;
    const report = ({ error, currentTime, playing, isBuffering, didJustFinish }) => {
        if (error) return onError();
        // Until then the player stands still at 0:00.
        if (!hasStarted) return;
        const isWaiting = shouldPlay && isBuffering;
        onStatus({
            positionSec: currentTime,
            isPlaying: shouldPlay && (playing || isWaiting),
            isWaiting,
            hasEnded: didJustFinish,
        });
    };

    const created = setAudioMode({ allowsRecording: false }).then(() => {
        const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
        player.addListener('playbackStatusUpdate', report);
        return player;
    });
    const started = created.then(whenLoaded).then(async (player) => {
        player.setPlaybackRate(rate);
        if (positionSec > 0) await seekExactly(player, positionSec);
        if (shouldPlay) player.play();
        hasStarted = true;
        return player;
    });
    started.catch(onError);

    const command = (run) => void started.then(run, () => {}).catch(onError);
    const setPlaying = (isWanted) => {
        shouldPlay = isWanted;
        if (hasStarted) command((player) => (isWanted ? player.play() : player.pause()));
    };
    return {
        play: () => setPlaying(true),
        pause: () => setPlaying(false),
        seek: (seconds) => command((player) => seekExactly(player, seconds)),
        setRate: (newRate) => command((player) => player.setPlaybackRate(newRate)),
        close: () => {
            shouldPlay = false;
            created.then(freePlayer, () => {});
        },
    };
};
