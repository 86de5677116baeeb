import { Router } from 'express';

import { moveReadMark, showChanges, showHistory } from '../controllers/roomController.js';
import { requireMember } from '../middleware/access.js';
import { validateBody, validateQuery } from '../middleware/inputs.js';

import { CHANGES_QUERY, HISTORY_QUERY, READ_MARK_FIELDS } from './roomQueries.js';

const router = Router();

router.use(requireMember);
router.get('/', validateQuery(HISTORY_QUERY), showHistory);
router.get('/changes', validateQuery(CHANGES_QUERY), showChanges);
router.put('/read', validateBody(READ_MARK_FIELDS), moveReadMark);

export default router;
