import sharp from 'sharp';

/** A plain picture, as a sharp pipeline. */
export const drawPicture = ({ width = 40, height = 30, background = 'red' } = {}) =>
    sharp({ create: { width, height, channels: 3, background } });

export const sendUpload = (member, bytes, { kind = 'image', name = 'upload' } = {}) =>
    member.post(`/media?kind=${kind}`).attach('file', bytes, name);

/** Uploads `bytes` and gives the Media. */
export const upload = async (member, bytes, options) =>
    (await sendUpload(member, bytes, options).expect(201)).body;

export const uploadPicture = async (member) =>
    upload(member, await drawPicture().jpeg().toBuffer());

/** A request whose `body` is the bytes at a Media URL. */
export const download = (member, url) => member.get(url).responseType('arraybuffer');
