import { Router } from 'express';

import { REPORT_FIELDS } from '../../common/fields.js';
import { PAGE_SIZES } from '../../common/limits.js';
import { instant, oneOf, optional, uuid } from '../../common/rules.js';
import {
    fileReport,
    resolveReport,
    showOpenReports,
    showReportedMessages,
} from '../controllers/reportController.js';
import { requireEditor, requireMember } from '../middleware/access.js';
import { validateBody, validateIds, validateQuery } from '../middleware/inputs.js';
import { pageFields } from '../utils/paging.js';

const REPORTS_QUERY = pageFields(PAGE_SIZES.standard, [instant, uuid]);
const RESOLUTION_FIELDS = {
    action: oneOf(['remove', 'dismiss']),
    messageId: optional(uuid),
    upTo: optional(instant),
};

const router = Router();

router.post('/', requireMember, validateBody(REPORT_FIELDS), fileReport);
router.get('/', requireEditor, validateQuery(REPORTS_QUERY), showOpenReports);
router.get('/by-message', requireEditor, validateQuery(REPORTS_QUERY), showReportedMessages);
router.post(
    '/:id/resolution',
    requireEditor,
    validateIds('id'),
    validateBody(RESOLUTION_FIELDS),
    resolveReport
);

export default router;
