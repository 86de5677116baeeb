import { Router } from 'express';

import { MEMBERSHIP_FIELDS } from '../../common/fields.js';
import { PAGE_SIZES, TEXT_LIMITS } from '../../common/limits.js';
import { instant, line, oneOf, optional, uuid } from '../../common/rules.js';
import { ROLES } from '../../common/vocabulary.js';
import { clearMessages, editMembership, listMembers } from '../controllers/memberController.js';
import { requireEditor } from '../middleware/access.js';
import { validateBody, validateIds, validateQuery } from '../middleware/inputs.js';
import { pageFields } from '../utils/paging.js';

const LIST_FIELDS = {
    ...pageFields(PAGE_SIZES.standard, [instant, uuid]),
    id: optional(uuid),
    role: optional(oneOf(ROLES)),
    suspended: optional(oneOf(['true', 'false'])),
    q: optional(line(TEXT_LIMITS.search)),
};

const router = Router();

router.use(requireEditor);

router.get('/', validateQuery(LIST_FIELDS), listMembers);
router.patch(
    '/:id',
    validateIds('id'),
    validateBody(MEMBERSHIP_FIELDS, { partial: true }),
    editMembership
);
router.delete('/:id/messages', validateIds('id'), clearMessages);

export default router;
