import { RECEIVED_EVENTS } from '../../common/events.js';
import { asMember } from '../config/database.js';
import {
    deleteBlock,
    insertBlock,
    listBlocks,
    listFormerSeqs,
    personExists,
} from '../models/blocks.js';
import { announceToMember } from '../services/announcer.js';
import { toPage } from '../utils/paging.js';
import Refusal from '../utils/Refusal.js';

import { showOwnList } from './ownLists.js';

const changeBlocks = async (req, res, change) => {
    await asMember(req.member.id, change);
    announceToMember(req.member.id, RECEIVED_EVENTS.blocksChanged, {});
    res.status(204).end();
};

// GET /blocks
// Member, their own
export const showBlocked = (req, res) =>
    showOwnList(req, res, 'blocks', async (db) => {
        const rows = await listBlocks(db, req.input);
        const page = toPage(rows, req.input.limit, ({ blockedAt, id }) => [blockedAt, id]);
        const items = page.items.map(({ blockedAt, ...person }) => person);
        return { ...page, items, formerSeqs: await listFormerSeqs(db) };
    });

// PUT /blocks/:memberId
// Member
export const blockMember = (req, res) => {
    const { memberId } = req.params;
    if (memberId === req.member.id) throw new Refusal('invalid', 'You cannot block yourself.');
    return changeBlocks(req, res, async (db) => {
        if (!(await personExists(db, memberId))) throw Refusal.notFound();
        await insertBlock(db, memberId);
    });
};

// DELETE /blocks/:memberId
// Member
export const unblockMember = (req, res) =>
    changeBlocks(req, res, (db) => deleteBlock(db, req.params.memberId));
