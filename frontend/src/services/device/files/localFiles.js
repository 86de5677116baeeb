// A local file is `{ uri, name, mimeType, size }` and, when known, `width`, `height`, `durationSec`.
import { File } from 'expo-file-system';

/** Whether a file that was picked before a restart can still be read. The system clears them. */
export const isStillThere = ({ uri }) => new File(uri).exists;

// Android refuses a part with no type.
export const appendFile = (form, field, { uri, name, mimeType }) =>
    form.append(field, { uri, name, type: mimeType || 'application/octet-stream' });

/** Frees a recording, poster or compressed copy that the app made and needs no longer. */
export const dropScratchFile = ({ uri }) => {
    try {
        new File(uri).delete();
    } catch {
        // It is in a folder that the system clears, and may have cleared already.
    }
};
