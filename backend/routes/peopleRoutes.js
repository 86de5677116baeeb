import { Router } from 'express';

import { showWriters } from '../controllers/roomController.js';
import { requireMember } from '../middleware/access.js';
import { validateQuery } from '../middleware/inputs.js';

import { PEOPLE_QUERY } from './roomQueries.js';

const router = Router();

router.use(requireMember);
router.get('/', validateQuery(PEOPLE_QUERY), showWriters);

export default router;
