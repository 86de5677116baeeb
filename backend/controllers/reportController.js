import { RECEIVED_EVENTS } from '../../common/events.js';
import { asMember } from '../config/database.js';
import {
    countOpenReports,
    deleteReports,
    findReport,
    insertReport,
    listOpenReports,
    listReportedMessages,
} from '../models/reports.js';
import { removeMessage } from '../models/room/roomMessages.js';
import { announceRoomChanges, announceToEditors } from '../services/announcer.js';
import { explainRoomError } from '../services/room/refusals.js';
import { toPage } from '../utils/paging.js';
import Refusal from '../utils/Refusal.js';

const refuseOwnReport = () =>
    new Refusal('forbidden', 'Another editor must resolve a report of your own message.', {
        reason: 'needs_other_editor',
    });

// POST /reports
// Member
export const fileReport = async (req, res) => {
    const isNew = await asMember(req.member.id, (db) =>
        insertReport(db, req.input).catch(explainRoomError)
    );
    if (isNew) announceToEditors(RECEIVED_EVENTS.reportsChanged, {});
    res.status(isNew ? 201 : 200).json({});
};

const showPage = (list) => async (req, res) => {
    const { rows, openCount } = await asMember(req.member.id, async (db) => ({
        rows: await list(db, req.input),
        openCount: await countOpenReports(db),
    }));
    const page = toPage(rows, req.input.limit, ({ createdAt, id }) => [createdAt, id]);
    res.json({ ...page, openCount });
};

// GET /reports
// Editor
export const showOpenReports = showPage(listOpenReports);

// GET /reports/by-message
// Editor
export const showReportedMessages = showPage(listReportedMessages);

// POST /reports/:id/resolution
// Editor. It settles every report of the same message. With its `messageId`, that is removed even
// if another editor has just dismissed the report.
export const resolveReport = async (req, res) => {
    const { id } = req.params;
    const removing = req.input.action === 'remove';
    await asMember(req.member.id, async (db) => {
        const report = await findReport(db, id);
        const messageId = report?.messageId ?? (removing && req.input.messageId);
        if (!messageId) throw Refusal.notFound();
        if (report?.needsOtherEditor) throw refuseOwnReport();
        if (removing) await removeMessage(db, messageId).catch(explainRoomError);
        await deleteReports(db, messageId, removing ? null : req.input.upTo);
    });

    if (removing) await announceRoomChanges();
    announceToEditors(RECEIVED_EVENTS.reportsChanged, {});
    res.status(204).end();
};
