import { Router } from 'express';

import {
    ACCOUNT_DELETION_FIELDS,
    CREDENTIAL_FIELDS,
    EDITOR_CLAIM_FIELDS,
    PASSWORD_CHANGE_FIELDS,
    PROFILE_FIELDS,
} from '../../common/fields.js';
import {
    claimEditor,
    editAccount,
    eraseAccount,
    showAccount,
} from '../controllers/accountController.js';
import { changeEmail, changePassword } from '../controllers/credentialController.js';
import { requireMember } from '../middleware/access.js';
import { validateBody } from '../middleware/inputs.js';
import {
    limitEmailChanges,
    limitPasswordGuesses,
    limitSetupCodeGuesses,
} from '../middleware/rateLimits.js';

const router = Router();

router.use(requireMember);

router.get('/', showAccount);
router.patch('/', validateBody(PROFILE_FIELDS, { partial: true }), editAccount);
router.delete('/', validateBody(ACCOUNT_DELETION_FIELDS), limitPasswordGuesses, eraseAccount);
router.put('/password', validateBody(PASSWORD_CHANGE_FIELDS), limitPasswordGuesses, changePassword);
router.put(
    '/email',
    validateBody(CREDENTIAL_FIELDS),
    limitPasswordGuesses,
    limitEmailChanges,
    changeEmail
);
router.post('/claim-editor', validateBody(EDITOR_CLAIM_FIELDS), limitSetupCodeGuesses, claimEditor);

export default router;
