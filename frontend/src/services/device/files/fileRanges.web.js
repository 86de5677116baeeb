import { toLocalFile } from './localFiles.web';

export const readRange = async ({ blob }, start, end) =>
    new Uint8Array(await blob.slice(start, end).arrayBuffer());

// A browser can keep a large blob on its disk, which it can't do with an array.
export const startScratchFile = ({ name, mimeType }) => {
    let blob = new Blob();
    return {
        write: (position, bytes) => {
            const parts = [blob.slice(0, position), bytes, blob.slice(position + bytes.length)];
            blob = new Blob(parts, { type: mimeType });
        },
        finish: () => toLocalFile(blob, name),
    };
};
