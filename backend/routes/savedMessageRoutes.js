import { Router } from 'express';

import { showSaved } from '../controllers/roomController.js';
import { requireMember } from '../middleware/access.js';
import { validateQuery } from '../middleware/inputs.js';

import { SAVED_QUERY } from './roomQueries.js';

const router = Router();

router.get('/', requireMember, validateQuery(SAVED_QUERY), showSaved);

export default router;
