import { RECEIVED_EVENTS } from '../../common/events.js';
import { asMember } from '../config/database.js';
import {
    deleteCoveragePhoto,
    findCoveragePhoto,
    insertCoveragePhoto,
    listCoveragePhotos,
} from '../models/coveragePhotos.js';
import { findGathering, lockGathering } from '../models/gatherings.js';
import { announceToAll } from '../services/announcer.js';
import { toPage } from '../utils/paging.js';
import Refusal from '../utils/Refusal.js';

// GET /gatherings/:id/photos
// Member
export const showCoverage = async (req, res) => {
    const { id: gatheringId } = req.params;
    const photos = await asMember(req.member.id, async (db) => {
        if (!(await findGathering(db, gatheringId))) throw Refusal.notFound();
        return listCoveragePhotos(db, gatheringId, req.input);
    });
    res.json(toPage(photos, req.input.limit, ({ uploadedAt, id }) => [uploadedAt, id]));
};

// POST /gatherings/:id/photos
// Editor
export const addCoveragePhoto = async (req, res) => {
    const { id } = req.params;
    const { url } = req.input;
    const { isNew, photo } = await asMember(req.member.id, async (db) => {
        if (!(await lockGathering(db, id))) throw Refusal.notFound();
        const existing = await findCoveragePhoto(db, id, url);
        if (existing) return { isNew: false, photo: existing };

        await insertCoveragePhoto(db, id, url);
        return { isNew: true, photo: await findCoveragePhoto(db, id, url) };
    });
    if (isNew) announceToAll(RECEIVED_EVENTS.gatheringChanged, { id });
    res.status(isNew ? 201 : 200).json(photo);
};

// DELETE /gatherings/:id/photos/:photoId
// Editor
export const removeCoveragePhoto = async (req, res) => {
    const { id, photoId } = req.params;
    const wasThere = await asMember(req.member.id, (db) => deleteCoveragePhoto(db, id, photoId));
    if (!wasThere) throw Refusal.notFound();
    announceToAll(RECEIVED_EVENTS.gatheringChanged, { id });
    res.status(204).end();
};
