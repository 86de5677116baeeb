import { Quality } from 'mediabunny';

import { createMp4Format, measureDuration, rewrite, withRecording } from './recording.js';
import UnusableMedia from './UnusableMedia.js';

const SPEECH = { codec: 'aac', numberOfChannels: 1, quality: new Quality({ bitrate: 64_000 }) };

export default async ({ source, target }) => {
    await withRecording(source, async (input) => {
        const sound = await input.getPrimaryAudioTrack();
        if (!sound) throw new UnusableMedia({ code: 'unsupported' });

        // Refuses a long take before the slow part.
        await measureDuration('voice', input, [sound]);
        await rewrite(input, target, {
            format: createMp4Format(),
            video: { discard: true },
            audio: (await sound.getCodec()) === 'aac' ? {} : SPEECH,
        });
    });

    // Decoded sound can outlast the times that its container gave.
    const durationSec = await withRecording(target, (stored) => measureDuration('voice', stored));
    return { extension: '.m4a', durationSec };
};
