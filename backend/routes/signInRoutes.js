import { Router } from 'express';

import {
    CREDENTIAL_FIELDS,
    NEW_PASSWORD_FIELDS,
    REGISTRATION_FIELDS,
    RESET_REQUEST_FIELDS,
} from '../../common/fields.js';
import { INVITED_FIELDS } from '../../common/invitations.js';
import { opaque, optional, uuid } from '../../common/rules.js';
import {
    checkResetLink,
    confirmEmailChange,
    confirmPasswordReset,
    requestEmailChange,
    requestPasswordReset,
} from '../controllers/mailLinkController.js';
import { createAccount, renewTokens, signIn, signOut } from '../controllers/signInController.js';
import { requireMember } from '../middleware/access.js';
import { validateBody } from '../middleware/inputs.js';
import {
    limitEmailChanges,
    limitLinkRequests,
    limitPasswordGuesses,
    limitRegistrations,
    limitResetMails,
    limitSetupCodeGuesses,
    limitSignInGuesses,
} from '../middleware/rateLimits.js';

const router = Router();
const credentials = validateBody(CREDENTIAL_FIELDS);
const refreshToken = optional(opaque);
const linkToken = validateBody({ token: opaque });

router.post(
    '/register',
    validateBody({ ...REGISTRATION_FIELDS, ...INVITED_FIELDS }),
    limitRegistrations,
    limitSetupCodeGuesses,
    createAccount
);
router.post('/login', credentials, limitSignInGuesses, signIn);
router.post('/refresh', validateBody({ refreshToken, memberId: optional(uuid) }), renewTokens);
router.post('/logout', validateBody({ refreshToken }), signOut);

router.post(
    '/password-reset',
    validateBody(RESET_REQUEST_FIELDS),
    limitLinkRequests,
    limitResetMails,
    requestPasswordReset
);
router.post('/password-reset/check', linkToken, limitLinkRequests, checkResetLink);
router.post(
    '/password-reset/confirm',
    validateBody(NEW_PASSWORD_FIELDS),
    limitLinkRequests,
    confirmPasswordReset
);

router.post(
    '/email-change',
    requireMember,
    credentials,
    limitPasswordGuesses,
    limitEmailChanges,
    requestEmailChange
);
router.post('/email-change/confirm', linkToken, limitLinkRequests, confirmEmailChange);

export default router;
