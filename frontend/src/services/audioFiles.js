import { findBrokenMediaLimit } from '../../../common/limits';
import { getExtension } from '../utils/media/fileNames';

import { withMediaInput } from './mediaInput';

const EXTENSIONS = ['opus', 'm4a', 'mp3'];

// The server keeps AAC and MP3 as they are, and converts Opus of up to two channels.
const canBeStored = async (sound) => {
    const codec = await sound.getCodec();
    if (codec === 'opus') return (await sound.getNumberOfChannels()) <= 2;
    return codec === 'aac' || codec === 'mp3';
};

const measureSound = (file) =>
    withMediaInput(file, ['MP4', 'OGG', 'MP3'], async (_, input) => {
        const sound = await input.getPrimaryAudioTrack();
        if (!sound || !(await canBeStored(sound))) return 0;
        return (await sound.computeDuration()) - Math.max(await sound.getFirstTimestamp(), 0);
    });

export const isAudioFile = ({ name }) => EXTENSIONS.includes(getExtension(name));

/** The file as a voice attachment that keeps its name, or null if it is unreadable or too long. */
export const toVoiceAttachment = async (file) => {
    const seconds = await measureSound(file).catch(() => 0);
    if (!(seconds > 0) || findBrokenMediaLimit('voice', { seconds, bytes: file.size })) return null;
    return { kind: 'voice', file: { ...file, durationSec: Math.round(seconds) }, isNamed: true };
};
