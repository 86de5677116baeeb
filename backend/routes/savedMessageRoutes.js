import { Router } from 'express';

import { showSaved, showSavedMarks } from '../controllers/roomController.js';
import { requireMember } from '../middleware/access.js';
import { validateQuery } from '../middleware/inputs.js';
import { VERSION_FIELDS } from '../utils/paging.js';

import { SAVED_QUERY } from './roomQueries.js';

const router = Router();

router.get('/', requireMember, validateQuery(SAVED_QUERY), showSaved);
router.get('/marks', requireMember, validateQuery(VERSION_FIELDS), showSavedMarks);

export default router;
