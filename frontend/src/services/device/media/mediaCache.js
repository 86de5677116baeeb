import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Where Expo's modules leave what a member picked.
const PICKED_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'VideoThumbnails'];
// And what they recorded: on iOS, on Android, and on iOS in releases that used expo-av.
const RECORDED_FOLDERS = ['ExpoAudio', 'Audio', 'AV'];

const getDownloads = () => new Directory(Paths.cache, 'downloads');

/** Where the downloaded copy of a Media URL belongs. */
export const getDownloadFolder = (url) => new Directory(getDownloads(), url.replace(/\W/g, '-'));

export const findCachedPicture = async (url) => {
    const path = await Image.getCachePathAsync(url);
    return path && new File(`file://${path}`);
};

// expo-image has cached it already.
export const rememberSeenPicture = () => {};

const remove = (entry) => entry?.exists && entry.delete();

export const forgetCachedMedia = async (urls) => {
    if (urls.length === 0) return;
    await Promise.allSettled([
        ...urls.map(async (url) => remove(await findCachedPicture(url))),
        ...urls.map(async (url) => remove(getDownloadFolder(url))),
        Image.clearMemoryCache(),
    ]);
};

export const eraseCachedMedia = async () => {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    remove(getDownloads());
    [...PICKED_FOLDERS, ...RECORDED_FOLDERS].forEach((name) =>
        remove(new Directory(Paths.cache, name))
    );
};
