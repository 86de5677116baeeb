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

export const readFirstBytes = async ({ blob }, count) =>
    new Uint8Array(await blob.slice(0, count).arrayBuffer());

export const appendFile = (form, field, { blob, name }) => form.append(field, blob, name);
