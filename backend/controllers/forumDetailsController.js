import { RECEIVED_EVENTS } from '../../common/events.js';
import { asMember, getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import { findForum, updateForum } from '../models/forum.js';
import { announceToAll } from '../services/announcer.js';

// GET /forum
// Anyone
export const showForum = async (_req, res) => {
    const { rules, contact, registrationOpen, needsEditor } = await findForum(getDatabase());
    res.json({
        rules,
        contact,
        registrationOpen: registrationOpen || needsEditor,
        mailEnabled: settings.smtpUrl !== null,
        needsEditor,
        mapsKey: settings.mapsKey,
    });
};

// PATCH /forum
// Editor
export const editForum = async (req, res) => {
    if (Object.keys(req.input).length) {
        await asMember(req.member.id, (db) => updateForum(db, req.input));
        announceToAll(RECEIVED_EVENTS.forumChanged, {});
    }
    await showForum(req, res);
};

// GET /health
// Anyone; 503 while the database does not answer
export const showHealth = async (_req, res) => {
    await findForum(getDatabase());
    res.json({ status: 'ok' });
};
