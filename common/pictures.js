import { PICTURE_EDGE_PX } from './limits.js';

const LONG_PICTURE = { ratio: 2, acrossPx: 1080, alongPx: 12_000 };

/**
 * The box that an upright picture of this size is shrunk to fit. A long one, such as a screenshot
 * of a whole page, gets a long box: in a square its text would be too small to read.
 */
export const getPictureBox = ({ width, height }) => {
    const { ratio, acrossPx, alongPx } = LONG_PICTURE;
    if (height > width * ratio) return { width: acrossPx, height: alongPx };
    if (width > height * ratio) return { width: alongPx, height: acrossPx };
    return { width: PICTURE_EDGE_PX, height: PICTURE_EDGE_PX };
};
