import { Router } from 'express';

import { showVersions } from '../controllers/versionController.js';
import { requireMember } from '../middleware/access.js';

const router = Router();

router.get('/', requireMember, showVersions);

export default router;
