import { randomUUID } from 'node:crypto';

import { RECEIVED_EVENTS } from '../../common/events.js';
import { findScheduleProblems } from '../../common/gatherings.js';
import { asMember } from '../config/database.js';
import {
    deleteGathering,
    findGathering,
    findNextGathering,
    insertGathering,
    listGatherings,
    lockGathering,
    markMoved,
    updateGathering,
} from '../models/gatherings.js';
import { listNewsOfGathering } from '../models/news.js';
import { announceToAll } from '../services/announcer.js';
import { acceptEdit } from '../services/edits.js';
import { hasMoved } from '../services/gatheringMoves.js';
import { announceNewsChange } from '../services/news/announcements.js';
import { toPage } from '../utils/paging.js';
import Refusal from '../utils/Refusal.js';

const checkSchedule = (times) => {
    const problems = findScheduleProblems(times);
    if (problems) throw Refusal.invalid(problems);
};

// GET /gatherings
// Member
export const showGatherings = async (req, res) => {
    const gatherings = await asMember(req.member.id, (db) => listGatherings(db, req.input));
    res.json(toPage(gatherings, req.input.limit, ({ startsAt, id }) => [startsAt, id]));
};

// GET /gatherings/next
// Member
export const showNextGathering = async (req, res) => {
    res.json({ gathering: (await asMember(req.member.id, findNextGathering)) ?? null });
};

// GET /gatherings/:id
// Member
export const showGathering = async (req, res) => {
    const gathering = await asMember(req.member.id, (db) => findGathering(db, req.params.id));
    if (!gathering) throw Refusal.notFound();
    res.json(gathering);
};

// POST /gatherings
// Editor
export const createGathering = async (req, res) => {
    checkSchedule(req.input);
    const id = req.input.id ?? randomUUID();
    const { isNew, gathering } = await asMember(req.member.id, async (db) => ({
        isNew: await insertGathering(db, { ...req.input, id }),
        gathering: await findGathering(db, id),
    }));
    if (isNew) announceToAll(RECEIVED_EVENTS.gatheringChanged, { id });
    res.status(isNew ? 201 : 200).json(gathering);
};

// PATCH /gatherings/:id
// Editor
export const editGathering = async (req, res) => {
    const { id } = req.params;
    const { gathering, isMoved, isNewlyCancelled } = await asMember(req.member.id, async (db) => {
        const before = await lockGathering(db, id);
        if (!before) throw Refusal.notFound();
        const { status, ...changes } = acceptEdit(req.input, before);
        checkSchedule({ ...before, ...changes });
        // It may be a photo that another editor uploaded, which this one could not attach.
        if (changes.coverUrl === before.coverUrl) delete changes.coverUrl;

        const wasCancelled = before.status === 'cancelled';
        const cancelled = (status ?? before.status) === 'cancelled';
        if (wasCancelled && !cancelled) {
            throw new Refusal('invalid', 'A cancellation cannot be undone.', {
                fields: { status: { code: 'malformed' } },
                current: before,
            });
        }
        await updateGathering(db, id, { ...changes, cancelled });
        const isMoved = hasMoved(before, await findGathering(db, id));
        if (isMoved) await markMoved(db, id);
        const isNewlyCancelled = cancelled && !wasCancelled;
        if (isMoved || isNewlyCancelled) {
            await updateGathering(db, id, { planChangedBy: req.member.id });
        }
        return { gathering: await findGathering(db, id), isMoved, isNewlyCancelled };
    });

    if (isMoved) announceToAll(RECEIVED_EVENTS.gatheringMoved, gathering);
    if (isNewlyCancelled) announceToAll(RECEIVED_EVENTS.gatheringCancelled, gathering);
    announceToAll(RECEIVED_EVENTS.gatheringChanged, { id });
    res.json(gathering);
};

// DELETE /gatherings/:id
// Editor
export const removeGathering = async (req, res) => {
    const { id } = req.params;
    const unlinkedNews = await asMember(req.member.id, async (db) => {
        const news = await listNewsOfGathering(db, id);
        if (!(await deleteGathering(db, id))) throw Refusal.notFound();
        return news;
    });
    for (const item of unlinkedNews) announceNewsChange(item);
    announceToAll(RECEIVED_EVENTS.gatheringChanged, { id });
    res.status(204).end();
};
