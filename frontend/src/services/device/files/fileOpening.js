import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { fetchNamedCopy, shareCopy } from '../media/mediaSaving';

const GRANT_READ_URI_PERMISSION = 1;

/** Opens a file in the app that takes its type. On iOS the share sheet previews it and lists them. */
export const openFile = async (media, transfer) => {
    const copy = await fetchNamedCopy(media, transfer);
    if (Platform.OS === 'ios') return shareCopy(copy);
    await startActivityAsync('android.intent.action.VIEW', {
        data: copy.contentUri,
        flags: GRANT_READ_URI_PERMISSION,
    }).catch(() => shareCopy(copy));
};
