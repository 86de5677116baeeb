import { toByteArray } from 'base64-js';
import { thumbHashToAverageRGBA } from 'thumbhash';

import { colors } from '../../constants/theme';

const LIGHT_INK = 0.6;
// Black and white both have AA contrast with it.
const MIDDLE_GREY = '#767676';

/** The colour that makes a picture with clear parts readable, or none for a picture that has none. */
export const findGround = ({ placeholder, fileName }) => {
    // A file that is still on the device has not been looked into.
    if (!placeholder) return /\.(png|gif|webp)$/i.test(fileName) ? MIDDLE_GREY : undefined;
    // The average is of the ink alone, without the clear parts.
    const { r, g, b, a } = thumbHashToAverageRGBA(toByteArray(placeholder));
    if (a === 1) return undefined;
    return 0.3 * r + 0.59 * g + 0.11 * b > LIGHT_INK ? colors.charcoal : colors.onPrimary;
};
