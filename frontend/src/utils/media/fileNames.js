import { dropDirectionOverrides } from '../../../../common/text';

const UNSEEN = /[\p{Cc}\u061C\u200B\u200E\u200F\u2028\u2029\u2060-\u2065\uFEFF]/gu;
const EXTENSION = /(?!^)\.([a-z\d]{1,12})[. ]*$/i;

const ICONS = Object.entries({
    'file-pdf-box': 'pdf',
    'file-word-outline': 'doc docx odt pages rtf',
    'file-table-outline': 'csv numbers ods xls xlsx',
    'file-presentation-box': 'key odp ppt pptx',
    'folder-zip-outline': '7z gz rar tar zip',
    'file-image-outline': 'avif bmp gif heic jpeg jpg png svg tif tiff webp',
    'file-music-outline': 'aac flac m4a mp3 ogg opus wav',
    'file-video-outline': '3gp avi mkv mov mp4 webm',
    'file-document-outline': 'epub md txt',
});

export const displayFileName = (name) => dropDirectionOverrides(name).replace(UNSEEN, '').trim();

/** In lower case and without its dot; empty if the name has none. */
export const getExtension = (name) =>
    EXTENSION.exec(displayFileName(name))?.[1].toLowerCase() ?? '';

export const getFileIcon = (name) => {
    const extension = getExtension(name);
    const entry = ICONS.find(([, extensions]) => extensions.split(' ').includes(extension));
    return entry?.[0] ?? 'file-outline';
};

/** A photo or a video as saving takes it. Most have no name of their own. */
export const toNamedFile = ({ url, fileName }) => ({
    url,
    fileName: fileName ?? `youth-forum-${url.split('/').pop()}`,
});
