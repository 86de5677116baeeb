import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { getPictureBox } from '../../../../../common/pictures';
import { fitInside } from '../../../utils/media/pictureSizes';

/** Draws a picture upright and within size, as a new 'jpeg' or 'png' file. Throws if it cannot. */
export const redrawPicture = async (file, { format, quality }) => {
    const context = ImageManipulator.manipulate(file.uri);
    const nativeObjects = [context];
    const render = async () => {
        const image = await context.renderAsync();
        nativeObjects.push(image);
        return image;
    };
    try {
        const original = await render();
        context.resize(fitInside(original, getPictureBox(original)));
        const image = await render();
        const { uri, width, height } = await image.saveAsync({ format, compress: quality });
        return { uri, width, height, size: new File(uri).size };
    } finally {
        // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
        nativeObjects.forEach((native) => native.release());
    }
};
