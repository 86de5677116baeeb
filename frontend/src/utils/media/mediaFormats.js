import { MB } from '../../../../common/limits';
import { isolate } from '../text/bidi';

import { getExtension } from './fileNames';

const KB = 1024;
const GB = KB * MB;

/** 0:07, 4:59 */
export const formatClock = (seconds) => {
    const whole = Math.floor(seconds);
    return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
};

export const formatDuration = (seconds) => formatClock(Math.round(seconds));

export const formatFileSize = (t, bytes) => {
    if (bytes >= GB)
        return t('attachments.gigabytes', { size: Math.round((bytes / GB) * 10) / 10 });
    const kilobytes = Math.ceil(bytes / KB);
    return kilobytes < KB
        ? t('attachments.kilobytes', { size: kilobytes })
        : t('attachments.megabytes', { size: Math.round((bytes / MB) * 10) / 10 });
};

/** The type stands apart from the name, where no padding or mixed directions can hide it. */
export const describeFile = (t, name, bytes) =>
    [getExtension(name).toUpperCase(), formatFileSize(t, bytes)]
        .filter(Boolean)
        .map(isolate)
        .join(' · ');

const SHAPE = { narrowest: 0.7, widest: 2, unknown: 4 / 3 };

/** The box for a photo or video in a bubble. Very tall and very wide ones are cropped. */
export const fitMediaBox = ({ width, height }, maxWidth) => {
    const ratio = Math.min(
        Math.max(width / height || SHAPE.unknown, SHAPE.narrowest),
        SHAPE.widest
    );
    const boxWidth = Math.min(maxWidth, ratio < 1 ? 240 : 320);
    return { width: boxWidth, height: Math.round(boxWidth / ratio) };
};
