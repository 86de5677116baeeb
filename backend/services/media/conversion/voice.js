import { Mp3OutputFormat, Quality } from 'mediabunny';

import { createMp4Format, measureDuration, rewrite, withRecording } from './recording.js';
import UnusableMedia from './UnusableMedia.js';

const SPEECH = { codec: 'aac', numberOfChannels: 1, quality: new Quality({ bitrate: 64_000 }) };

const chooseContainer = (codec) => {
    // There is no decoder for it here, and every device plays it as it is.
    if (codec === 'mp3') return { extension: '.mp3', format: new Mp3OutputFormat() };
    return { extension: '.m4a', format: createMp4Format(), audio: codec === 'aac' ? {} : SPEECH };
};

export default ({ source, target }) =>
    withRecording(source, async (input) => {
        const sound = await input.getPrimaryAudioTrack();
        if (!sound) throw new UnusableMedia({ code: 'unsupported' });

        // Refuses a long take before the slow part.
        await measureDuration('voice', input, [sound]);
        const { extension, ...options } = chooseContainer(await sound.getCodec());
        await rewrite(input, target, { ...options, video: { discard: true } });

        // Decoded sound can outlast the times that its container gave.
        const measure = (stored) => measureDuration('voice', stored);
        return { extension, durationSec: await withRecording(target, measure) };
    });
