import { WAVEFORM } from '../../../../common/limits';

// Quieter than this is the room's noise, which must not be blown up to full height.
const QUIETEST_PEAK = 0.02;

/** `count` values, each the mean of its stretch of `values`. Peaks would flatten a long take. */
export const fitBars = (values, count) =>
    Array.from({ length: count }, (_, bar) => {
        const first = Math.floor((bar * values.length) / count);
        const end = Math.floor(((bar + 1) * values.length) / count);
        const stretch = values.slice(first, Math.max(end, first + 1));
        return stretch.reduce((mean, value) => mean + value / stretch.length, 0);
    });

/** The ear hears loudness roughly as the root of the amplitude. Both run from 0 to 1. */
export const toLoudness = (amplitude) => Math.sqrt(Math.min(amplitude, 1));

/** A take's amplitudes as the waveform that is sent with it. */
export const buildWaveform = (amplitudes) => {
    const bars = fitBars(amplitudes, WAVEFORM.bars);
    const peak = Math.max(QUIETEST_PEAK, ...bars);
    return bars.map((bar) => Math.round(toLoudness(bar / peak) * WAVEFORM.peak));
};
