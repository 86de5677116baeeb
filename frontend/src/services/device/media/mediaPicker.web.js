import { toLocalFile } from '../files/localFiles.web';

// Only a phone's or tablet's browser opens the camera for a file input.
export const PICKER_SOURCES = window.matchMedia('(pointer: coarse)').matches
    ? ['library', 'camera']
    : ['library'];

// A file input needs no permission.
export const findBlockedSources = async () => [];

// A file input ends with its page.
export const takeInterruptedPick = async () => [];

const ACCEPTED = { image: 'image/*,.heic,.heif', video: 'video/*' };

const toPicked = (blob, kinds) => ({
    kind: kinds.find((kind) => blob.type.startsWith(`${kind}/`)) ?? kinds[0],
    file: toLocalFile(blob),
});

// expo-image-picker never answers for a file whose type the browser does not know, such as HEIC.
export const pickMedia = ({ source, kinds, limit }) =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
            type: 'file',
            hidden: true,
            multiple: source === 'library' && limit > 1,
            accept: kinds.map((kind) => ACCEPTED[kind]).join(),
        });
        if (source === 'camera') input.setAttribute('capture', 'environment');

        const finish = () => {
            input.remove();
            resolve(Array.from(input.files, (blob) => toPicked(blob, kinds)));
        };
        input.addEventListener('change', finish);
        input.addEventListener('cancel', finish);
        document.body.append(input);
        input.click();
    });
