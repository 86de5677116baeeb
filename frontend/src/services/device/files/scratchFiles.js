import { File } from 'expo-file-system';

/** Frees a recording, poster or compressed copy that the app made and needs no longer. */
export const dropScratchFile = ({ uri }) => {
    try {
        new File(uri).delete();
    } catch {
        // It is in a folder that the system clears, and may have cleared already.
    }
};
