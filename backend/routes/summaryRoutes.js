import { Router } from 'express';

import { showSummary } from '../controllers/summaryController.js';
import { requireMember } from '../middleware/access.js';

const router = Router();

router.get('/', requireMember, showSummary);

export default router;
