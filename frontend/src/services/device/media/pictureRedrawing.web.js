import { getPictureBox } from '../../../../../common/pictures';
import { fitInside } from '../../../utils/media/pictureSizes';
import { withTimeLimit } from '../../../utils/timeLimit';
import { toLocalFile } from '../files/localFiles.web';

// Pictures are prepared one at a time, so a decoder that hangs would hold up all the later ones.
const REDRAW_LIMIT_MS = 30_000;

/** A canvas of what `source`, a bitmap or a video, shows. */
export const drawOnCanvas = (source, { width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, width, height);
    return canvas;
};

export const encodeCanvas = async (canvas, { format, quality }) => {
    const blob = await new Promise((resolve) => canvas.toBlob(resolve, `image/${format}`, quality));
    return { ...toLocalFile(blob), width: canvas.width, height: canvas.height };
};

const redraw = async (file, encoding) => {
    const bitmap = await createImageBitmap(file.blob);
    const canvas = drawOnCanvas(bitmap, fitInside(bitmap, getPictureBox(bitmap)));
    bitmap.close();
    return encodeCanvas(canvas, encoding);
};

// expo-image-manipulator's web version resizes in JavaScript, which freezes the page for seconds.
export const redrawPicture = (file, options) =>
    withTimeLimit(redraw(file, options), REDRAW_LIMIT_MS);
