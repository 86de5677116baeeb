import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { fetchNamedCopy, shareCopy, writeNamedCopy } from '../media/mediaSaving';

const GRANT_READ_URI_PERMISSION = 1;

/** Opens a file in the app that takes its type. On iOS the share sheet previews it and lists them. */
const openCopy = async (copy, type) => {
    if (Platform.OS === 'ios') return shareCopy(copy);
    await startActivityAsync('android.intent.action.VIEW', {
        data: copy.contentUri,
        type,
        flags: GRANT_READ_URI_PERMISSION,
    }).catch(() => shareCopy(copy));
};

export const openFile = async (media, transfer) => openCopy(await fetchNamedCopy(media, transfer));

export const openText = async ({ type, ...file }) => openCopy(writeNamedCopy(file), type);
