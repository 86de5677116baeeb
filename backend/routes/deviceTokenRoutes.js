import { Router } from 'express';

import { DEVICE_TOKEN_FIELDS } from '../../common/fields.js';
import { saveDeviceToken } from '../controllers/deviceTokenController.js';
import { requireMember } from '../middleware/access.js';
import { validateBody } from '../middleware/inputs.js';

const router = Router();

router.put('/', requireMember, validateBody(DEVICE_TOKEN_FIELDS), saveDeviceToken);

export default router;
