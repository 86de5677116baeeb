/** A local attachment in the shape of a Media, so that both are shown the same way. */
export const toShownMedia = ({ file, poster, waveform }) => ({
    url: file.uri,
    previewUrl: poster?.uri,
    width: file.width,
    height: file.height,
    durationSec: file.durationSec,
    waveform,
    fileName: file.name,
    fileSize: file.size,
});

export const getShownMedia = (row) => row.media ?? toShownMedia(row.attachment);
