import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { Failure } from '../../../utils/failures';
import { isOnServer, toStatusFailure } from '../../../utils/media/mediaUrls';
import { withAccessToken } from '../../api/signInKeeper';

import { findCachedPicture, getDownloadFolder } from './mediaCache';
import { toMediaSource } from './mediaSources';

export const SAVING = { icon: 'share-variant-outline', labelKey: 'pictures.saveOrShare' };

const LONGEST_NAME_BYTES = 240;

// Android's paths are URIs, in which brackets are not allowed either.
const UNSAFE = /[/\\:*?<>|[\]^\p{Cc}]|^\.+$/gu;

const toSafeName = (name) => {
    const [, stem, extension] = /^(.*?)((?:\.\w{1,8})?)$/su.exec(name.replace(UNSAFE, '_'));
    const letters = [...stem];
    const join = () => letters.join('') + extension;
    while (new TextEncoder().encode(join()).length > LONGEST_NAME_BYTES) letters.pop();
    return join();
};

const download = (url, target, transfer) =>
    withAccessToken((token) => {
        const { uri, headers } = toMediaSource(url, { token });
        const options = { ...transfer, headers, idempotent: true };
        return File.downloadFileAsync(uri, target, options).catch((error) => {
            // Both platforms tell the status only in the message.
            throw toStatusFailure(/status:? (\d{3})/.exec(error.message)?.[1]);
        });
    });

/**
 * A copy of a Media URL or local `uri` under its own name, as an expo-file-system File. `transfer`
 * has a download's `signal` and `onProgress`.
 */
export const fetchNamedCopy = async ({ url, fileName }, transfer) => {
    const folder = getDownloadFolder(isOnServer(url) ? url : url.split('/').pop());
    const named = new File(folder, toSafeName(fileName));
    if (named.exists) return named;

    // It takes its name only once it is whole.
    const part = new File(folder, '.part');
    folder.create({ intermediates: true, idempotent: true });
    if (part.exists) part.delete();
    const atHand = isOnServer(url) ? await findCachedPicture(url) : new File(url);
    if (atHand) await atHand.copy(part);
    else await download(url, part, transfer);
    if (transfer?.signal.aborted) throw new Failure({ code: 'cancelled' });
    await part.move(named);
    return named;
};

/** A file of the app's own making. It is among the downloads, which signing out clears. */
export const writeNamedCopy = ({ text, fileName }) => {
    const folder = getDownloadFolder('written');
    folder.create({ intermediates: true, idempotent: true });
    const named = new File(folder, toSafeName(fileName));
    named.write(text);
    return named;
};

export const shareCopy = ({ uri }) => shareAsync(uri);

/** Opens the share sheet, which also saves to the photo library or to files. */
export const saveMedia = async (media, transfer) =>
    shareCopy(await fetchNamedCopy(media, transfer));
