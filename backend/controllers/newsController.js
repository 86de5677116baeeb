import { randomUUID } from 'node:crypto';

import { asMember } from '../config/database.js';
import {
    deleteNewsItem,
    findNewsItem,
    insertNewsItem,
    listNewsItems,
    lockNewsItem,
    updateNewsItem,
} from '../models/news.js';
import { acceptEdit } from '../services/edits.js';
import { announceNewsChange } from '../services/news/announcements.js';
import { applyNewsChanges } from '../services/news/changes.js';
import { toPage } from '../utils/paging.js';
import Refusal from '../utils/Refusal.js';

// GET /news
// Member
export const listNews = async (req, res) => {
    const items = await asMember(req.member.id, (db) => listNewsItems(db, req.input));
    res.json(toPage(items, req.input.limit, ({ publishedAt, id }) => [publishedAt, id]));
};

// GET /news/:id
// Member
export const showNewsItem = async (req, res) => {
    const item = await asMember(req.member.id, (db) => findNewsItem(db, req.params.id));
    if (!item) throw Refusal.notFound();
    res.json(item);
};

// POST /news
// Editor
export const publishNewsItem = async (req, res) => {
    const id = req.input.id ?? randomUUID();
    const { isNew, item } = await asMember(req.member.id, async (db) => ({
        isNew: await insertNewsItem(db, await applyNewsChanges(db, { ...req.input, id })),
        item: await findNewsItem(db, id),
    }));
    if (isNew) announceNewsChange(item);
    res.status(isNew ? 201 : 200).json(item);
};

// PATCH /news/:id
// Editor
export const editNewsItem = async (req, res) => {
    const { id } = req.params;
    const [item, earlier] = await asMember(req.member.id, async (db) => {
        const before = await lockNewsItem(db, id);
        if (!before) throw Refusal.notFound();
        await updateNewsItem(db, await applyNewsChanges(db, acceptEdit(req.input, before), before));
        return [await findNewsItem(db, id), before];
    });
    announceNewsChange(item, earlier);
    res.json(item);
};

// DELETE /news/:id
// Editor
export const removeNewsItem = async (req, res) => {
    const item = await asMember(req.member.id, (db) => deleteNewsItem(db, req.params.id));
    if (!item) throw Refusal.notFound();
    announceNewsChange(item);
    res.status(204).end();
};
