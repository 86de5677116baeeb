import pLimit from 'p-limit';

import { MEDIA_LIMITS } from '../../../common/limits';
import { Failure } from '../utils/failures';
import { buildWaveform } from '../utils/media/waveform';

import { takeAudioFocus } from './audioFocus';
import { dropScratchFile } from './device/files/localFiles';
import { watchForeground } from './device/foreground';
import { openRecorder } from './device/media/voiceAudio';
import { keepScreenAwake } from './device/screenWake';

const SHORTEST_SEC = 0.6;
// Stopping takes a moment, and the result must still round to the limit.
const LONGEST_SEC = MEDIA_LIMITS.voice.seconds - 0.4;
const LIVE_READINGS = 120;

// There is one microphone, so a take opens it only when the one before has let go.
const withMicrophone = pLimit(1);

/**
 * Records one voice note. `onProgress` gets `{ seconds, amplitudes }` with the latest amplitudes.
 * `onMustEnd` gets 'limit' or 'interrupted', and `onFailure` why the microphone didn't open.
 * `end` may be called at any moment, and gives the attachment, or null for a take too short to use.
 */
export const beginVoiceTake = ({ onProgress, onMustEnd, onFailure }) => {
    const amplitudes = [];
    let seconds = 0;
    let isInFront = true;
    let ending = null;

    const interrupt = () => ending || onMustEnd('interrupted');
    const onReading = (reading) => {
        if (ending) return;
        seconds = reading.seconds;
        amplitudes.push(reading.amplitude);
        onProgress({ seconds, amplitudes: amplitudes.slice(-LIVE_READINGS) });
        if (seconds >= LONGEST_SEC) onMustEnd('limit');
        else if (!isInFront) interrupt();
    };

    takeAudioFocus(interrupt);
    const letScreenSleep = keepScreenAwake('recording');
    const stopWatching = watchForeground((isNowInFront) => {
        isInFront = isNowInFront;
        // Before the first reading, it is the permission prompt that covers the app.
        if (!isInFront && amplitudes.length > 0) interrupt();
    });

    const opening = withMicrophone(() =>
        ending ? null : openRecorder({ onReading, onInterrupted: interrupt })
    ).catch((failure) => void onFailure(failure));

    const close = async () => {
        stopWatching();
        letScreenSleep();
        // Stopping fails if the permission was withdrawn meanwhile.
        const file = await withMicrophone(async () => (await opening)?.stop().catch(() => null));
        if (seconds < SHORTEST_SEC) {
            if (file) dropScratchFile(file);
            return null;
        }
        if (!file?.size) throw new Failure({ code: 'recording_failed' });
        return {
            kind: 'voice',
            // An iPhone's recorder forgets the duration as it stops.
            file: { ...file, durationSec: Math.round(file.durationSec ?? seconds) },
            waveform: buildWaveform(amplitudes),
        };
    };

    return { end: () => (ending ??= close()) };
};
