// Stands in for expo-av's native half.
import { putFile } from './fakeFileSystem';

const { RecordingOptionsPresets } = jest.requireActual('expo-av/src/Audio/RecordingConstants');

export const { InterruptionModeAndroid, InterruptionModeIOS } =
    jest.requireActual('expo-av/src/Audio.types');

export const GRANTED = { granted: true, canAskAgain: true };

/** What has been opened, oldest first. Each has the `report` by which native code sends a status. */
export const opened = { recordings: [], sounds: [] };

const createRecording = async (options, report) => {
    if (opened.recordings.some(({ isOpen }) => isOpen)) {
        throw new Error('Only one Recording object can be prepared at a given time.');
    }
    const { uri } = putFile(`take-${opened.recordings.length}.m4a`, { size: 80_000 });
    const recording = {
        options,
        report,
        isOpen: true,
        getURI: () => uri,
        setOnRecordingStatusUpdate: (next) => (recording.report = next),
        stopAndUnloadAsync: async () => {
            recording.isOpen = false;
            if (recording.stopError) throw recording.stopError;
        },
    };
    opened.recordings.push(recording);
    return { recording };
};

const createSound = async (source, initial, report) => {
    const commands = ['play', 'pause', 'setPosition', 'setRate', 'unload'];
    const sound = Object.fromEntries(commands.map((name) => [`${name}Async`, jest.fn()]));
    opened.sounds.push(Object.assign(sound, { source, initial, report }));
    return { sound };
};

export const Audio = { RecordingOptionsPresets };

export const resetAudio = () => {
    Object.assign(opened, { recordings: [], sounds: [] });
    Object.assign(Audio, {
        getPermissionsAsync: jest.fn(async () => GRANTED),
        requestPermissionsAsync: jest.fn(async () => GRANTED),
        setAudioModeAsync: jest.fn(async () => {}),
        Recording: { createAsync: jest.fn(createRecording) },
        Sound: { createAsync: jest.fn(createSound) },
    });
};

resetAudio();
