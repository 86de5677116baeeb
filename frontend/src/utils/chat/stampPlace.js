import { findOpening } from '../text/excerpt';
import { findWordsDirection, splitByDirection } from '../text/textParts';

/**
 * Where a bubble shows its time: 'over' a photo with no caption, at the 'start' or 'end' of its
 * text's last line, whichever that line runs towards, or 'below' what the bubble holds.
 */
export const findStampPlace = ({ type, text, mentioned, deletedAt }, layoutDirection) => {
    if (deletedAt) return 'below';
    if (!text) return type === 'image' ? 'over' : 'below';
    if (findOpening(text)) return 'below';
    const lastPassage = splitByDirection(text, mentioned).at(-1);
    const direction = findWordsDirection(lastPassage, mentioned) ?? layoutDirection;
    return direction === layoutDirection ? 'end' : 'start';
};
