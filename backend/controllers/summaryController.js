import { asMember, getDatabase } from '../config/database.js';
import { findDeviceToken } from '../models/accounts/deviceTokens.js';
import { findUser } from '../models/accounts/members.js';
import { listComingCancellations, listComingMoves } from '../models/gatherings.js';
import { findListVersions } from '../models/listVersions.js';
import { findUnreadNews, listLatestReactions } from '../models/newsReaders.js';
import { countOpenReports } from '../models/reports.js';
import { describeHost } from '../services/hostHealth.js';
import { refuseVisitor } from '../services/signIns.js';

import { describeForum } from './forumDetailsController.js';

// GET /summary
// Member. A device asks once on each connection, and then fetches only what has changed.
export const showSummary = async (req, res) => {
    const { id, role, signInId } = req.member;
    const own = await asMember(id, async (db) => ({
        account: await findUser(db, id),
        cancellations: await listComingCancellations(db),
        moves: await listComingMoves(db),
        openReportCount: role === 'editor' ? await countOpenReports(db) : 0,
        unreadNews: await findUnreadNews(db),
        newsReactions: await listLatestReactions(db),
        versions: await findListVersions(db),
    }));
    if (!own.account) throw refuseVisitor();
    res.json({
        ...own,
        forum: await describeForum(),
        host: role === 'editor' ? await describeHost() : null,
        deviceToken: await findDeviceToken(getDatabase(), signInId),
    });
};
