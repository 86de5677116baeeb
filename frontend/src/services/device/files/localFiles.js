// A local file is `{ uri, name, mimeType, size }` and, when known, `width`, `height`, `durationSec`.
import { File } from 'expo-file-system';

/** Whether a file that was picked before a restart can still be read. The system clears them. */
export const isStillThere = ({ uri }) => new File(uri).exists;

// Android refuses a part with no type.
export const appendFile = (form, field, { uri, name, mimeType }) =>
    form.append(field, { uri, name, type: mimeType || 'application/octet-stream' });
