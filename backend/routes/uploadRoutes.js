import { Router } from 'express';

import { continueUpload, createUpload, reachUpload } from '../controllers/uploadController.js';
import { requireMember } from '../middleware/access.js';
import { validateIds } from '../middleware/inputs.js';
import { keepConnectionOpen } from '../middleware/multipart.js';

const router = Router();

router.use(keepConnectionOpen);
router.post('/', requireMember, createUpload);
router.head('/:id', requireMember, validateIds('id'), reachUpload);
router.patch('/:id', requireMember, validateIds('id'), continueUpload);
router.delete('/:id', requireMember, validateIds('id'), reachUpload);

export default router;
