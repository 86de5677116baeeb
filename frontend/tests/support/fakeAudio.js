// Stands in for expo-audio. As on a phone, a released recorder or player throws when it is used.
import { EventEmitter } from 'node:events';

import { putFile } from './fakeFileSystem';

export const { RecordingPresets } = jest.requireActual('expo-audio/src/RecordingConstants');

export const GRANTED = { granted: true, canAskAgain: true };

/** What has been opened, oldest first. */
export const opened = { recordings: [], sounds: [] };

/** Set `isTaken` for a microphone that another app holds, and `isSlow` for sounds that wait to load. */
export const hardware = {};

export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();
export const setAudioModeAsync = jest.fn();

class SharedObject {
    events = new EventEmitter();
    isReleased = false;

    addListener(event, listener) {
        this.events.on(event, listener);
        return { remove: () => this.events.off(event, listener) };
    }
    release() {
        this.isReleased = true;
    }
    use() {
        if (this.isReleased) throw new Error('Cannot use shared object that was already released');
    }
}

class AudioRecorder extends SharedObject {
    isRecording = false;
    reading = { durationMillis: 0, metering: -160 };
    onRead = () => {};

    constructor(options) {
        super();
        this.options = options;
        this.file = putFile(`take-${opened.recordings.length}.m4a`, { size: 80_000 });
        opened.recordings.push(this);
    }
    get uri() {
        this.use();
        return this.file.uri;
    }
    async prepareToRecordAsync() {
        this.isPrepared = true;
    }
    record() {
        if (!setAudioModeAsync.mock.lastCall[0].allowsRecording) throw new Error('Not allowed');
        this.isRecording = this.isPrepared && !hardware.isTaken;
    }
    getStatus() {
        this.use();
        this.onRead();
        return { isRecording: this.isRecording, ...this.reading };
    }
    async stop() {
        this.use();
        this.isRecording = false;
        this.report({ isFinished: true });
    }
    report(status) {
        this.events.emit('recordingStatusUpdate', status);
    }
    /** Changes what the recorder tells, and waits until the app has asked. */
    tell({ isRecording = true, ...reading }) {
        Object.assign(this, { isRecording, reading });
        return new Promise((resolve) => (this.onRead = resolve));
    }
}

export const AudioModule = { AudioRecorder };

class AudioPlayer extends SharedObject {
    isLoaded = false;
    playing = false;
    currentTime = 0;

    play = jest.fn(() => this.change({ playing: true }));
    pause = jest.fn(() => this.change({ playing: false }));
    seekTo = jest.fn(async (currentTime) => this.change({ currentTime }));
    setPlaybackRate = jest.fn(() => this.use());
    remove = jest.fn(() => this.use());

    /** The status follows a moment after the change. */
    change(state) {
        this.use();
        Object.assign(this, state);
        Promise.resolve().then(() => this.report());
    }
    report(status) {
        const { isLoaded, playing, currentTime } = this;
        const usual = { isBuffering: !isLoaded, didJustFinish: false, error: null };
        const whole = { isLoaded, playing, currentTime, ...usual, ...status };
        this.events.emit('playbackStatusUpdate', whole);
    }
}

export const createAudioPlayer = (source) => {
    const player = Object.assign(new AudioPlayer(), { source });
    opened.sounds.push(player);
    player.change({ isLoaded: !hardware.isSlow });
    return player;
};

export const resetAudio = () => {
    Object.assign(opened, { recordings: [], sounds: [] });
    Object.assign(hardware, { isTaken: false, isSlow: false });
    getRecordingPermissionsAsync.mockReset().mockResolvedValue(GRANTED);
    requestRecordingPermissionsAsync.mockReset().mockResolvedValue(GRANTED);
    setAudioModeAsync.mockReset().mockResolvedValue();
};

resetAudio();
