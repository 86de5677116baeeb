import { asMember } from '../config/database.js';
import { receiveParts } from '../middleware/multipart.js';
import { findMedia } from '../models/media.js';
import { storeFinishedUpload } from '../services/media/finishedUploads.js';
import { inWorkFolder } from '../services/media/incomingFolder.js';
import { removeStoredLocation } from '../services/media/locations.js';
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

const watchClient = (res) => {
    const leaving = new AbortController();
    res.once('close', () => leaving.abort());
    return leaving.signal;
};

// POST /media
// Member
export const uploadMedia = async (req, res) => {
    const { kind } = req.input;
    const requester = { memberId: req.member.id, signal: watchClient(res) };
    const media = await inWorkFolder(async (folder) => {
        const parts = await receiveParts(req, res, kind, folder);
        return (parts.uploadId ? storeFinishedUpload : storeUpload)(requester, kind, folder, parts);
    });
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

    if (media.kind === 'file') {
        if (!media.locationRemoved) await removeStoredLocation(req.member.id, media.url);
        res.attachment(media.fileName).type('application/octet-stream');
    }
    // Or a shared browser would still show it from its cache after a sign-out.
    res.vary('Cookie');
    res.sendFile(name, { root: getMediaFolder(), headers: MEDIA_HEADERS });
};
