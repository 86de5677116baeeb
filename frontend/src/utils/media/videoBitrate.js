const BITS_PER_SECOND = 2_000_000;

/** The bit rate at which to encode a video as H.264, or null if it can go as it is. */
export const chooseVideoBitrate = ({ isH264, size, durationSec }) => {
    const bitrate = (size * 8) / durationSec;
    if (isH264 && bitrate <= BITS_PER_SECOND) return null;
    // H.264 needs about twice the bits of a newer codec.
    return Math.round(Math.min(BITS_PER_SECOND, bitrate * 2));
};
