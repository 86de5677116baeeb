import { WebMOutputFormat } from 'mediabunny';

import { createMp4Format, measureDuration, rewrite, withRecording } from './recording.js';
import UnusableMedia from './UnusableMedia.js';

const WEBM_VIDEO_CODECS = ['vp8', 'vp9', 'av1'];
const WEBM_AUDIO_CODECS = ['opus', 'vorbis', undefined];
const MP4_AUDIO_CODECS = ['aac', 'mp3'];

const chooseContainer = (videoCodec, audioCodec) => {
    if (WEBM_VIDEO_CODECS.includes(videoCodec) && WEBM_AUDIO_CODECS.includes(audioCodec)) {
        // MP4 would not make these codecs play on more devices.
        return { extension: '.webm', format: new WebMOutputFormat() };
    }
    // Browsers pair H.264 with Opus, which an iPhone plays without sound or not at all.
    const audio = MP4_AUDIO_CODECS.includes(audioCodec) ? {} : { codec: 'aac' };
    return { extension: '.mp4', format: createMp4Format(), audio };
};

export default ({ source, target }) =>
    withRecording(source, async (input) => {
        const picture = await input.getPrimaryVideoTrack();
        if (!picture) throw new UnusableMedia({ code: 'unsupported' });
        const sound = await input.getPrimaryAudioTrack();

        const durationSec = await measureDuration('video', input, [picture, sound].filter(Boolean));
        const { extension, ...options } = chooseContainer(
            await picture.getCodec(),
            await sound?.getCodec()
        );
        await rewrite(input, target, options);
        return {
            extension,
            durationSec,
            width: await picture.getDisplayWidth(),
            height: await picture.getDisplayHeight(),
        };
    });
