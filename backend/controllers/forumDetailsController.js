import { RECEIVED_EVENTS } from '../../common/events.js';
import { asMember, getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import { findForum, lockForumDetails, updateForum } from '../models/forum.js';
import { announceToAll } from '../services/announcer.js';
import { acceptEdit } from '../services/edits.js';

export const describeForum = async () => {
    const { name, rules, contact, registrationOpen, needsEditor } = await findForum(getDatabase());
    return {
        name,
        rules,
        contact,
        registrationOpen,
        mailEnabled: settings.smtpUrl !== null,
        needsEditor,
        mapsKey: settings.mapsKey,
    };
};

// GET /forum
// Anyone
export const showForum = async (_req, res) => {
    res.json(await describeForum());
};

// PATCH /forum
// Editor
export const editForum = async (req, res) => {
    await asMember(req.member.id, async (db) => {
        const before = await lockForumDetails(db);
        await updateForum(db, { ...before, ...acceptEdit(req.input, before) });
    });
    announceToAll(RECEIVED_EVENTS.forumChanged, {});
    await showForum(req, res);
};

// GET /health
// Anyone; 503 while the database does not answer
export const showHealth = async (_req, res) => {
    await findForum(getDatabase());
    res.json({ status: 'ok' });
};
