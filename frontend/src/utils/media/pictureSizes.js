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

/** What a crop keeps unless told: the top of a long picture, and of a portrait where the faces are. */
export const getUsualFocus = (picture) => {
    if (isLongPicture(picture)) return { x: 0.5, y: 0 };
    return { x: 0.5, y: picture.height > picture.width ? 0.25 : 0.5 };
};

const centreOn = (point, keptShare) => {
    const share = keptShare < 1 ? (point - keptShare / 2) / (1 - keptShare) : 0.5;
    return `${Math.round(Math.min(1, Math.max(0, share)) * 100)}%`;
};

/** The `position` at which a crop of this `shape` has the `focus` as near its middle as it can. */
export const getCropPosition = ({ width, height }, focus, shape) => ({
    left: centreOn(focus.x, (shape * height) / width),
    top: centreOn(focus.y, width / (shape * height)),
});
