import { Router } from 'express';

import { MEDIA_LIMITS } from '../../common/limits.js';
import { oneOf, withDefault } from '../../common/rules.js';
import { serveMedia, uploadMedia } from '../controllers/mediaController.js';
import { requireMediaReader, requireMember } from '../middleware/access.js';
import { validateQuery } from '../middleware/inputs.js';
import { keepConnectionOpen } from '../middleware/multipart.js';

const UPLOAD_FIELDS = { kind: withDefault(oneOf(Object.keys(MEDIA_LIMITS)), 'image') };

const router = Router();

router.post('/', keepConnectionOpen, requireMember, validateQuery(UPLOAD_FIELDS), uploadMedia);
router.get('/:name', requireMediaReader, serveMedia);

export default router;
