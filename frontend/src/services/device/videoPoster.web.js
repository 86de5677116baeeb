import { POSTER_QUALITY } from '../../constants/video';

import { drawOnCanvas, encodeCanvas } from './media/pictureRedrawing.web';

const MOST_TRIES = 20;
const FRAME_WAIT_MS = 250;

// Every fourth byte is a pixel's opacity.
const isBlack = (canvas) =>
    canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height)
        .data.every((level, index) => level === 0 || index % 4 === 3);

// A tab in the background presents no frames.
const nextFrame = (video) =>
    new Promise((resolve) => {
        video.requestVideoFrameCallback?.(resolve);
        setTimeout(resolve, FRAME_WAIT_MS);
    });

/**
 * The first frame of a muted `video` that shows anything, if one soon does. WebKit draws black until
 * it has presented a frame, and at times after, so only the pixels can tell.
 */
export const drawPoster = async (video, size) => {
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
        const canvas = drawOnCanvas(video, size);
        if (!isBlack(canvas)) {
            const poster = await encodeCanvas(canvas, { format: 'jpeg', quality: POSTER_QUALITY });
            return { ...poster, name: 'poster.jpg' };
        }
        video.play().catch(() => {});
        await nextFrame(video);
    }
};
