// Reads and writes part of a local file, for files too large to hold in memory.
import { File, FileMode, Paths } from 'expo-file-system';

import { createRandomId } from '../randomId';

const withHandleAt = (file, mode, offset, work) => {
    const handle = file.open(mode);
    try {
        handle.offset = offset;
        return work(handle);
    } finally {
        handle.close();
    }
};

/** The bytes from `start` up to `end`, or fewer where the file ends. */
export const readRange = async ({ uri }, start, end) =>
    withHandleAt(new File(uri), FileMode.ReadOnly, start, (handle) =>
        handle.readBytes(Math.min(end, handle.size) - start)
    );

/** A new scratch file. `finish` gives it as a local file. */
export const startScratchFile = ({ name, mimeType }) => {
    // The picker's folder is erased on signing out.
    const file = new File(Paths.cache, 'ImagePicker', `${createRandomId()}-${name}`);
    file.create({ intermediates: true });
    return {
        write: (position, bytes) =>
            withHandleAt(file, FileMode.ReadWrite, position, (handle) => handle.writeBytes(bytes)),
        finish: () => ({ uri: file.uri, name, mimeType, size: file.size }),
    };
};
