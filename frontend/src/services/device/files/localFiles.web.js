// On the web a local file also has its `blob`.
export const toLocalFile = (blob, name = blob.name) => ({
    uri: URL.createObjectURL(blob),
    blob,
    name,
    mimeType: blob.type,
    size: blob.size,
});

// A blob ends with its page.
export const isStillThere = () => false;

export const appendFile = (form, field, { blob, name }) => form.append(field, blob, name);

export const dropScratchFile = ({ uri }) => URL.revokeObjectURL(uri);
