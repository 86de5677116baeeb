import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { fitInside } from '../../utils/pictureSizes';

/** Draws a picture upright inside `box`, as a new 'jpeg' or 'png' file. Throws if it cannot. */
export const redrawPicture = async (file, { box, format, quality }) => {
    const context = ImageManipulator.manipulate(file.uri);
    const held = [context];
    const render = async () => {
        const image = await context.renderAsync();
        held.push(image);
        return image;
    };
    try {
        context.resize(fitInside(await render(), box));
        const image = await render();
        const { uri, width, height } = await image.saveAsync({ format, compress: quality });
        return { uri, width, height, size: new File(uri).size };
    } finally {
        // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
        held.forEach((native) => native.release());
    }
};
