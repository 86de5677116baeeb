import { Router } from 'express';

import { FORUM_FIELDS } from '../../common/fields.js';
import { editForum, showForum, showHealth } from '../controllers/forumDetailsController.js';
import { requireEditor } from '../middleware/access.js';
import { validateEdit } from '../middleware/inputs.js';

const router = Router();

router.get('/health', showHealth);
router.get('/forum', showForum);
router.patch('/forum', requireEditor, validateEdit(FORUM_FIELDS), editForum);

export default router;
