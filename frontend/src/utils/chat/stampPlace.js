import { findTextDirection } from '../../../../common/text';
import { findOpening } from '../text/excerpt';
import { splitByDirection } from '../text/textParts';

/**
 * Where a bubble shows its time: 'over' a photo with no caption, at the 'start' or 'end' of its
 * text's last line, whichever that line runs towards, or 'below' what the bubble holds.
 */
export const findStampPlace = ({ type, text, deletedAt }, layoutDirection) => {
    if (deletedAt) return 'below';
    if (!text) return type === 'image' ? 'over' : 'below';
    if (findOpening(text)) return 'below';
    const direction = findTextDirection(splitByDirection(text).at(-1)) ?? layoutDirection;
    return direction === layoutDirection ? 'end' : 'start';
};
