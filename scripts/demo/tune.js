import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';

import { WAVEFORM } from '../../common/limits.js';

const RATE = 48_000;
const NOTE_SEC = 0.5;
const SEMITONES = [0, 1, 4, 5, 7, 8, 7, 5, 4, 5, 4, 1, 0, 1, 4, 0];

const getLoudness = (time) =>
    Math.exp(-4 * (time % NOTE_SEC)) * (0.65 + 0.35 * Math.sin(time * 1.3));

/** A short melody that stands in for a voice note: `{ bytes, waveform }`. */
export const playTune = async () => {
    const seconds = SEMITONES.length * NOTE_SEC;
    const data = Float32Array.from({ length: seconds * RATE }, (_, index) => {
        const time = index / RATE;
        const pitch = 294 * 2 ** (SEMITONES[Math.floor(time / NOTE_SEC)] / 12);
        return 0.4 * getLoudness(time) * Math.sin(2 * Math.PI * pitch * time);
    });

    registerAacEncoder();
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const source = new AudioSampleSource({ codec: 'aac', bitrate: 64_000 });
    output.addAudioTrack(source);
    await output.start();
    const sample = new AudioSample({
        data,
        format: 'f32',
        numberOfChannels: 1,
        sampleRate: RATE,
        timestamp: 0,
    });
    await source.add(sample);
    sample.close();
    await output.finalize();

    const waveform = Array.from({ length: WAVEFORM.bars }, (_, bar) =>
        Math.round(WAVEFORM.peak * getLoudness((bar * seconds) / WAVEFORM.bars))
    );
    return { bytes: Buffer.from(output.target.buffer), waveform };
};
