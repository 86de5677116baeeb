// A local file is `{ uri, name, mimeType, size }` and, when known, `width`, `height`, `durationSec`.
import { File } from 'expo-file-system';

/** Whether a file that was picked before a restart can still be read. The system clears them. */
export const isStillThere = ({ uri }) => new File(uri).exists;

export const readBytes = async ({ uri }, start, end) => {
    const handle = new File(uri).open();
    try {
        const count = Math.min(end, handle.size) - start;
        handle.offset = start;
        return handle.readBytes(count);
    } finally {
        handle.close();
    }
};

// Android refuses a part with no type.
export const appendFile = (form, field, { uri, name, mimeType }) =>
    form.append(field, { uri, name, type: mimeType || 'application/octet-stream' });
