import { WebMOutputFormat } from 'mediabunny';

import { blankTags } from './blankTags.js';
import { createMp4Format, measureDuration, rewrite, withRecording } from './recording.js';
import UnusableMedia from './UnusableMedia.js';

const WEBM_VIDEO_CODECS = ['vp8', 'vp9', 'av1'];
const WEBM_AUDIO_CODECS = ['opus', 'vorbis', undefined];
const MP4_AUDIO_CODECS = ['aac', 'mp3'];
// MPEG-4 Part 2 and H.263, from older phones. A device that cannot play them offers Download.
const OLD_MP4_CODECS = ['mp4v', 's263'];

const chooseContainer = (videoCodec, audioCodec) => {
    if (WEBM_VIDEO_CODECS.includes(videoCodec) && WEBM_AUDIO_CODECS.includes(audioCodec)) {
        // MP4 would not make these codecs play on more devices.
        return { extension: '.webm', format: new WebMOutputFormat() };
    }
    // Browsers pair H.264 with Opus, which an iPhone plays without sound or not at all.
    const audio = MP4_AUDIO_CODECS.includes(audioCodec) ? {} : { codec: 'aac' };
    return { extension: '.mp4', format: createMp4Format(), audio };
};

const store = async ({ source, target }, input, picture, sound) => {
    if (OLD_MP4_CODECS.includes(await picture.getInternalCodecId())) {
        await blankTags(source, target);
        return '.mp4';
    }
    const { extension, ...options } = chooseContainer(
        await picture.getCodec(),
        await sound?.getCodec()
    );
    await rewrite(input, target, options);
    return extension;
};

export default (paths) =>
    withRecording(paths.source, async (input) => {
        const picture = await input.getPrimaryVideoTrack();
        if (!picture) throw new UnusableMedia({ code: 'unsupported' });
        const sound = await input.getPrimaryAudioTrack();

        const durationSec = await measureDuration('video', input, [picture, sound].filter(Boolean));
        return {
            extension: await store(paths, input, picture, sound),
            durationSec,
            width: await picture.getDisplayWidth(),
            height: await picture.getDisplayHeight(),
        };
    });
