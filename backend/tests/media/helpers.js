import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

export const readFixture = (name) => readFile(new URL(`./fixtures/${name}`, import.meta.url));

export const listFolder = (forum, name) =>
    readdir(path.join(forum.dataDir, name), { recursive: true });

export const isOnDisk = async (forum, url) =>
    (await listFolder(forum, 'media')).includes(path.basename(url));

/** Starts an upload and leaves it open. Gives the request, to write to, and its `answer`. */
export const openUpload = (forum, member, headers = {}) => {
    const upload = request(`${forum.url}/media?kind=file`, {
        method: 'POST',
        agent: false,
        headers: {
            Authorization: `Bearer ${member.accessToken}`,
            'Content-Type': 'multipart/form-data; boundary=part',
            ...headers,
        },
    });
    const answer = new Promise((resolve) => {
        upload.on('error', resolve).on('response', async (response) => {
            const body = JSON.parse(Buffer.concat(await response.toArray()));
            resolve({ status: response.statusCode, body });
        });
    });
    upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    upload.write(Buffer.alloc(1000));
    return { upload, answer };
};

export const isReceiving = async (forum) =>
    (await listFolder(forum, 'incoming')).some((name) => name.includes(path.sep));

export const expectRefusal = async (request, status, error) =>
    expect((await request.expect(status)).body.error).toMatchObject(error);
