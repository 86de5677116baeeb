import { RECEIVED_EVENTS } from '../../common/events.js';
import { toReminderTitle } from '../../common/gatherings.js';
import { asMember } from '../config/database.js';
import { findGathering } from '../models/gatherings.js';
import { buryReminder, findReminder, listReminders, putReminder } from '../models/reminders.js';
import { announceToMember } from '../services/announcer.js';
import { toPage } from '../utils/paging.js';
import Refusal from '../utils/Refusal.js';

import { showOwnList } from './ownLists.js';

const announceChange = (member) =>
    announceToMember(member.id, RECEIVED_EVENTS.remindersChanged, {});

const findLinkedGathering = async (db, { gatheringId, leadMinutes }) => {
    if (gatheringId === null) {
        if (leadMinutes !== null) throw Refusal.invalid({ gatheringId: { code: 'required' } });
        return null;
    }
    const gathering = await findGathering(db, gatheringId);
    if (!gathering) throw Refusal.invalid({ gatheringId: { code: 'malformed' } });
    return gathering;
};

// GET /reminders
// Member, for their own
export const showReminders = (req, res) =>
    showOwnList(req, res, 'reminders', async (db) => {
        const reminders = await listReminders(db, req.input);
        return toPage(reminders, req.input.limit, ({ createdAt, id }) => [createdAt, id]);
    });

// PUT /reminders/:id
// Member, for their own
export const saveReminder = async (req, res) => {
    const { id } = req.params;
    const { gatheringCancelled, ...values } = req.input;
    const reminder = await asMember(req.member.id, async (db) => {
        const gathering = await findLinkedGathering(db, values);
        const title = values.title ?? (gathering && toReminderTitle(gathering));
        if (!title) throw Refusal.invalid({ title: { code: 'required' } });
        await putReminder(db, id, {
            ...values,
            title,
            gatheringDeleted: gatheringCancelled && !gathering,
        });
        return findReminder(db, id);
    });
    if (!reminder) throw new Refusal('conflict', 'That reminder was deleted.');
    announceChange(req.member);
    res.json(reminder);
};

// DELETE /reminders/:id
// Member, for their own
export const removeReminder = async (req, res) => {
    await asMember(req.member.id, (db) => buryReminder(db, req.params.id));
    announceChange(req.member);
    res.status(204).end();
};
