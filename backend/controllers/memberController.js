import { asMember } from '../config/database.js';
import { changeMembership, findUser, listUsers } from '../models/accounts/members.js';
import { announceRoomChanges, disconnectMember } from '../services/announcer.js';
import { announceMembership } from '../services/editors.js';
import { clearMessagesOf } from '../services/room/clearing.js';
import { toPage } from '../utils/paging.js';
import Refusal from '../utils/Refusal.js';

const explainLastEditor = (error) => {
    if (error.code !== 'YFED1') throw error;
    throw new Refusal('conflict', 'Appoint another editor first.', { reason: 'last_editor' });
};

// GET /members
// Editor
export const listMembers = async (req, res) => {
    const users = await asMember(req.member.id, (db) => listUsers(db, req.input));
    res.json(toPage(users, req.input.limit, ({ createdAt, id }) => [createdAt, id]));
};

// PATCH /members/:id
// Editor
export const editMembership = async (req, res) => {
    const { id } = req.params;
    const user = await asMember(req.member.id, async (db) => {
        await changeMembership(db, id, req.input).catch(explainLastEditor);
        return findUser(db, id);
    });
    if (!user) throw Refusal.notFound();

    announceMembership(user);
    if (user.suspended) disconnectMember(id);
    await announceRoomChanges();
    res.json(user);
};

// DELETE /members/:id/messages
// Editor. It goes on if the caller leaves.
export const clearMessages = async (req, res) => {
    const sender = await asMember(req.member.id, (db) => findUser(db, req.params.id));
    if (!sender) throw Refusal.notFound();
    await clearMessagesOf(sender.id, req.member.id);
    res.status(204).end();
};
