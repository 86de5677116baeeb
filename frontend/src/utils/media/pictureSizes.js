import { COLUMN_WIDTH } from '../../constants/theme';

/** Enlarged further, a small picture is only a blur. */
export const MOST_ENLARGEMENT = 3;

/** The largest size of the same shape inside `box`, enlarged at most `maxScale` times. */
export const fitInside = ({ width, height }, box, maxScale = 1) => {
    const scale = Math.min(box.width / width, box.height / height, maxScale);
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
    };
};

// Beyond any phone's own screen, whose screenshots are best seen whole.
const LONG_RATIO = 2.5;

/** A picture such as a screenshot of a whole page, which is read from the top down. */
export const isLongPicture = ({ width, height }) => height > width * LONG_RATIO;

/** A long picture's size at the width of the `stage`, or of a column of text in a wide one. */
export const getReadingSize = (picture, stage) =>
    fitInside(
        picture,
        { width: Math.min(stage.width, COLUMN_WIDTH), height: Infinity },
        MOST_ENLARGEMENT
    );
