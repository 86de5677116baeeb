import { randomUUID } from 'node:crypto';

import { toInvitationPath } from '../../common/invitations.js';
import { asMember, getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import {
    findInvitation,
    insertInvitation,
    listInvitations,
    markRevoked,
} from '../models/accounts/invitations.js';
import { announceInvitations, checkInvitation } from '../services/registration.js';
import { toPage } from '../utils/paging.js';
import { createReadableCode } from '../utils/readableCode.js';
import Refusal from '../utils/Refusal.js';

const withUrl = (row) => ({ ...row, url: settings.publicUrl + toInvitationPath(row.code) });

// POST /invitations
// Editor
export const createInvitation = async (req, res) => {
    const values = { ...req.input, id: req.input.id ?? randomUUID(), code: createReadableCode() };
    const made = await asMember(req.member.id, (db) => insertInvitation(db, values));
    const row = made ?? (await asMember(req.member.id, (db) => findInvitation(db, values.id)));
    if (made) announceInvitations();
    res.status(made ? 201 : 200).json(withUrl(row));
};

// GET /invitations
// Editor
export const showInvitations = async (req, res) => {
    const rows = await asMember(req.member.id, (db) => listInvitations(db, req.input));
    res.json(toPage(rows.map(withUrl), req.input.limit, ({ createdAt, id }) => [createdAt, id]));
};

// DELETE /invitations/:id
// Editor
export const revokeInvitation = async (req, res) => {
    const isKnown = await asMember(req.member.id, (db) => markRevoked(db, req.params.id));
    if (!isKnown) throw Refusal.notFound();
    announceInvitations();
    res.status(204).end();
};

// POST /invitations/check
// Anyone
export const checkHeldInvitation = async (req, res) => {
    await checkInvitation(getDatabase(), req.input.invitation);
    res.status(204).end();
};
