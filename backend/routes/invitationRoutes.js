import { Router } from 'express';

import { INVITATION_FIELDS, INVITED_FIELDS } from '../../common/invitations.js';
import { PAGE_SIZES } from '../../common/limits.js';
import { instant, optional, uuid } from '../../common/rules.js';
import {
    checkHeldInvitation,
    createInvitation,
    revokeInvitation,
    showInvitations,
} from '../controllers/invitationController.js';
import { requireEditor } from '../middleware/access.js';
import { validateBody, validateIds, validateQuery } from '../middleware/inputs.js';
import { limitInvitationGuesses } from '../middleware/rateLimits.js';
import { pageFields } from '../utils/paging.js';

const INVITATIONS_QUERY = pageFields(PAGE_SIZES.standard, [instant, uuid]);
const validateNew = validateBody({ id: optional(uuid), ...INVITATION_FIELDS });

const router = Router();

router.post('/', requireEditor, validateNew, createInvitation);
router.get('/', requireEditor, validateQuery(INVITATIONS_QUERY), showInvitations);
router.delete('/:id', requireEditor, validateIds('id'), revokeInvitation);
router.post('/check', validateBody(INVITED_FIELDS), limitInvitationGuesses, checkHeldInvitation);

export default router;
