import { fitInside } from '../../utils/pictureSizes';

import { toLocalFile } from './localFiles.web';

// expo-image-manipulator's web version resizes in JavaScript, which freezes the page for seconds.
export const redrawPicture = async (file, { box, format, quality }) => {
    const bitmap = await createImageBitmap(file.blob);
    const { width, height } = fitInside(bitmap, box);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const blob = await new Promise((resolve) => canvas.toBlob(resolve, `image/${format}`, quality));
    return { ...toLocalFile(blob), width, height };
};
