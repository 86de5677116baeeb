import { RECEIVED_EVENTS } from '../../common/events.js';
import { asMember } from '../config/database.js';
import { findNewsItem } from '../models/news.js';
import {
    findUnreadNews,
    insertNewsRead,
    isPublished,
    moveNewsMark,
    setNewsReaction,
} from '../models/newsReaders.js';
import { announceToAll, announceToMember } from '../services/announcer.js';
import Refusal from '../utils/Refusal.js';

// An editor can open an item that is waiting for its time, but is not yet its reader.
const asReader = ({ member, params }, work) =>
    asMember(member.id, async (db) => {
        if (!(await isPublished(db, params.id))) throw Refusal.notFound();
        return work(db, params.id);
    });

const finishReading = (req, res) => {
    announceToMember(req.member.id, RECEIVED_EVENTS.unreadNewsChanged, {});
    res.status(204).end();
};

// GET /news/unread
// Member
export const showUnreadNews = async (req, res) => {
    res.json(await asMember(req.member.id, findUnreadNews));
};

// PUT /news/:id/read
// Member
export const markNewsItemRead = async (req, res) => {
    await asReader(req, insertNewsRead);
    finishReading(req, res);
};

// PUT /news/read
// Member
export const markAllNewsRead = async (req, res) => {
    await asMember(req.member.id, (db) => moveNewsMark(db, req.input.upTo));
    finishReading(req, res);
};

// PUT /news/:id/reaction
// Member
export const reactToNewsItem = async (req, res) => {
    const { hasChanged, item } = await asReader(req, async (db, id) => ({
        hasChanged: await setNewsReaction(db, id, req.input.emoji),
        item: await findNewsItem(db, id),
    }));
    const { id, reactions, reactedAt, myReaction } = item;
    if (hasChanged && reactedAt) {
        const totals = { id, reactions, reactedAt };
        // Their own devices first, which would otherwise count a pending reaction twice.
        announceToMember(req.member.id, RECEIVED_EVENTS.newsReacted, { ...totals, myReaction });
        announceToAll(RECEIVED_EVENTS.newsReacted, totals);
    }
    res.json(item);
};
