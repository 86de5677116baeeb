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
