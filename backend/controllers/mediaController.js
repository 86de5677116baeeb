import { asMember } from '../config/database.js';
import { receiveParts } from '../middleware/multipart.js';
import { findMedia } from '../models/media.js';
import { createWorkFolder, removeWorkFolder } from '../services/media/incomingFolder.js';
import { getMediaFolder } from '../services/media/mediaFolder.js';
import { storeUpload } from '../services/media/uploads.js';
import Refusal from '../utils/Refusal.js';

const STORED_NAME = /^[\da-f-]{36}(\.\w+)?$/;

const MEDIA_HEADERS = {
    // The bytes at a URL never change.
    'Cache-Control': 'private, max-age=31536000, immutable',
    // Opened as a page, a member's file still gets no scripts and none of the app's origin.
    'Content-Security-Policy': "default-src 'none'; img-src 'self'; media-src 'self'; sandbox",
};

// POST /media
// Member
export const uploadMedia = async (req, res) => {
    const { kind } = req.input;
    const folder = await createWorkFolder();
    const media = await receiveParts(req, res, kind, folder)
        .then((parts) => storeUpload(req.member.id, kind, folder, parts))
        .finally(() => removeWorkFolder(folder));
    res.status(201).json(media);
};

// GET /media/:name
// Member who may see what holds it, or its uploader until something does
export const serveMedia = async (req, res) => {
    const { name } = req.params;
    const media =
        STORED_NAME.test(name) &&
        (await asMember(req.member.id, (db) => findMedia(db, `/media/${name}`)));
    if (!media) throw Refusal.notFound();

    if (media.kind === 'file') res.attachment(media.fileName).type('application/octet-stream');
    // Or a shared browser would still show it from its cache after a sign-out.
    res.vary('Cookie');
    res.sendFile(name, { root: getMediaFolder(), headers: MEDIA_HEADERS });
};
