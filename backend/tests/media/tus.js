import path from 'node:path';

export const TUS = { 'Tus-Resumable': '1.0.0' };

export const beginUpload = (member, size, metadata = {}) => {
    const pairs = Object.entries(metadata).map(
        ([key, value]) => `${key} ${Buffer.from(value).toString('base64')}`
    );
    const described = pairs.length > 0 ? { 'Upload-Metadata': pairs.join() } : {};
    return member.post('/uploads').set({ ...TUS, ...described, 'Upload-Length': size });
};

/** Gives its id. */
export const createUpload = async (member, size, metadata) =>
    path.posix.basename((await beginUpload(member, size, metadata).expect(201)).headers.location);

export const sendBytes = (member, id, offset, bytes) =>
    member
        .patch(`/uploads/${id}`)
        .set({ ...TUS, 'Upload-Offset': offset })
        .type('application/offset+octet-stream')
        .send(bytes);

export const readOffset = async (member, id) =>
    Number((await member.head(`/uploads/${id}`).set(TUS).expect(200)).headers['upload-offset']);

/** Gives its id. */
export const sendWhole = async (member, bytes, metadata) => {
    const id = await createUpload(member, bytes.length, metadata);
    await sendBytes(member, id, 0, bytes).expect(204);
    return id;
};

export const askForMedia = (member, uploadId, kind = 'file') =>
    member.post(`/media?kind=${kind}`).send({ uploadId });
