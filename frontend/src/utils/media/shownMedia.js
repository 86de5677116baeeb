/** A local attachment in the shape of a Media, so that both are shown the same way. */
export const toShownMedia = ({ file, poster, waveform }) => ({
    url: file.uri ?? '',
    previewUrl: poster?.uri,
    width: file.width,
    height: file.height,
    durationSec: file.durationSec,
    waveform,
    fileName: file.name,
    fileSize: file.size,
});

/** An unsent row's own copy may not be open yet, or may be lost; then its `url` is empty. */
export const getShownMedia = ({ media, attachment, fileName, fileSize, mediaDurationSec }) =>
    media ??
    toShownMedia(
        attachment ?? { file: { name: fileName, size: fileSize, durationSec: mediaDurationSec } }
    );

/** Whether others see an attachment's file name. Of voice notes, only an audio file `isNamed`. */
export const keepsName = ({ kind, isNamed }) => kind === 'file' || Boolean(isNamed);

/** A voice row as the player takes it. */
export const toNote = (row) => {
    const { url, durationSec } = getShownMedia(row);
    return { key: row.key, seq: row.seq, isOwn: row.isOwn, url, durationSec };
};
