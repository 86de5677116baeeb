import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from 'expo-av';
import { File } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import { Failure } from '../../utils/failures';

import { watchForeground } from './foreground';

const STATUS_INTERVAL_MS = 100;
const SPEECH = { sampleRate: 44_100, numberOfChannels: 1, bitRate: 64_000 };

// Android's meter takes a natural logarithm where a decibel takes a common one.
const METER_UNITS_PER_DECADE = Platform.OS === 'android' ? 20 * Math.LN10 : 20;

// While recording is allowed, an iPhone plays through its earpiece.
const setAudioMode = ({ isRecording }) =>
    Audio.setAudioModeAsync({
        allowsRecordingIOS: isRecording,
        playsInSilentModeIOS: true,
        interruptionModeIOS: InterruptionModeIOS.DoNotMix,
        interruptionModeAndroid: InterruptionModeAndroid.DoNotMix,
    });

/** Tells why the microphone can't be used (a failure's code), or null once it can. No prompt. */
export const watchMicrophoneBlock = (onChange) => {
    const check = async () => {
        const { granted, canAskAgain } = await Audio.getPermissionsAsync();
        if (granted) onChange(null);
        else if (!canAskAgain) onChange('microphone_denied');
    };
    check();
    return watchForeground((isInFront) => isInFront && check());
};

/** Android reports a prompt that was only closed as a final denial. After a real one it shows nothing. */
export const askDespiteBlock = () => {
    if (Platform.OS === 'android') Audio.requestPermissionsAsync();
};

const returnToFront = () =>
    new Promise((resolve) => {
        if (AppState.currentState === 'active') return resolve();
        const stop = watchForeground((isInFront) => isInFront && resolve(stop()));
    });

const obtainPermission = async () => {
    if ((await Audio.getPermissionsAsync()).granted) return;
    const { granted, canAskAgain } = await Audio.requestPermissionsAsync();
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
    let hasBegun = false;
    const report = ({ isRecording, durationMillis, metering }) => {
        if (isRecording) {
            const amplitude = 10 ** (metering / METER_UNITS_PER_DECADE);
            onReading({ seconds: durationMillis / 1000, amplitude });
        } else if (hasBegun) onInterrupted();
        hasBegun = isRecording;
    };

    const { android, ios } = Audio.RecordingOptionsPresets.HIGH_QUALITY;
    const { recording } = await setAudioMode({ isRecording: true })
        .then(() =>
            Audio.Recording.createAsync(
                {
                    isMeteringEnabled: true,
                    android: { ...android, ...SPEECH },
                    ios: { ...ios, ...SPEECH },
                },
                report,
                STATUS_INTERVAL_MS
            )
        )
        .catch(async () => {
            await setAudioMode({ isRecording: false });
            throw new Failure({ code: 'microphone_busy' });
        });

    return {
        stop: async () => {
            recording.setOnRecordingStatusUpdate(null);
            await recording
                .stopAndUnloadAsync()
                .finally(() => setAudioMode({ isRecording: false }));
            const uri = recording.getURI();
            return { uri, name: 'voice.m4a', mimeType: 'audio/mp4', size: new File(uri).size };
        },
    };
};

/** Starts playing. `onStatus` gets `{ positionSec, isPlaying, isWaiting, hasEnded }`. */
export const openSound = (source, { positionSec, rate, onStatus, onError }) => {
    const report = (status) => {
        if (status.error) onError();
        if (!status.isLoaded) return;
        const isWaiting = status.shouldPlay && status.isBuffering && !status.isPlaying;
        onStatus({
            positionSec: status.positionMillis / 1000,
            isPlaying: status.isPlaying || isWaiting,
            isWaiting,
            hasEnded: status.didJustFinish,
        });
    };
    const start = {
        shouldPlay: true,
        positionMillis: Math.round(positionSec * 1000),
        rate,
        shouldCorrectPitch: true,
        progressUpdateIntervalMillis: STATUS_INTERVAL_MS,
    };
    // Downloading first would drop the source's headers.
    const loading = setAudioMode({ isRecording: false }).then(() =>
        Audio.Sound.createAsync(source, start, report, false)
    );
    loading.catch(onError);

    // A command that a later one overtakes is rejected; real faults arrive as a status.
    const command = (run) => void loading.then(({ sound }) => run(sound)).catch(() => {});
    return {
        play: () => command((sound) => sound.playAsync()),
        pause: () => command((sound) => sound.pauseAsync()),
        seek: (seconds) => command((sound) => sound.setPositionAsync(Math.round(seconds * 1000))),
        setRate: (newRate) => command((sound) => sound.setRateAsync(newRate, true)),
        close: () => command((sound) => sound.unloadAsync()),
    };
};
