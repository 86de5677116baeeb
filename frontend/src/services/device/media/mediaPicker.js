import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { MEDIA_LIMITS } from '../../../../../common/limits';
import { Failure } from '../../../utils/failures';
import { deviceKey, readValue, removeValue, writeValue } from '../storage/keyValueStore';

const PICKER_OWNER_KEY = deviceKey('pickerOwner');
const MEDIA_TYPES = { image: 'images', video: 'videos' };

// The system's library picker hands over only what is chosen, so it needs no permission.
const OPENERS = {
    library: (options, limit) =>
        ImagePicker.launchImageLibraryAsync({
            ...options,
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
            orderedSelection: true,
            // An iPhone cannot pass on unconverted a video that it keeps in iCloud.
            videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
        }),
    camera: (options) =>
        ImagePicker.launchCameraAsync({
            ...options,
            videoMaxDuration: MEDIA_LIMITS.video.seconds,
        }),
};

export const PICKER_SOURCES = Object.keys(OPENERS);

/** The sources that only the system's settings can allow again. */
export const findBlockedSources = async () => {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return granted || canAskAgain ? [] : ['camera'];
};

const toPicked = ({ type, uri, fileName, mimeType, width, height, duration }) => {
    const copy = new File(uri);
    return {
        kind: type === 'video' ? 'video' : 'image',
        file: {
            uri,
            name: fileName ?? copy.name,
            mimeType: mimeType ?? copy.type,
            size: copy.size,
            ...(width > 0 && { width, height }),
            ...(duration > 0 && { durationSec: duration / 1000 }),
        },
    };
};

/** Gives `[{ kind, file }]` as picked: none if cancelled, and at times more than `limit`. */
export const pickMedia = async ({ source, kinds, limit, owner }) => {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        throw new Failure({ code: 'camera_denied' });
    }
    try {
        await writeValue(PICKER_OWNER_KEY, owner).catch(() => {});
        // At full quality the picker copies the original, so a GIF keeps its frames.
        const options = { mediaTypes: kinds.map((kind) => MEDIA_TYPES[kind]), quality: 1 };
        const { assets } = await OPENERS[source](options, limit);
        return (assets ?? []).map(toPicked);
    } catch {
        throw new Failure({ code: `${source}_failed` });
    } finally {
        removeValue(PICKER_OWNER_KEY).catch(() => {});
    }
};

/** Android may end the app while the camera or library covers it. This gives `owner` that pick. */
export const takeInterruptedPick = async (owner) => {
    if ((await readValue(PICKER_OWNER_KEY)) !== owner) return [];
    await removeValue(PICKER_OWNER_KEY);
    const result = await ImagePicker.getPendingResultAsync();
    return (result?.assets ?? []).map(toPicked);
};
