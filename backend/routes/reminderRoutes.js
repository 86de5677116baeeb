import { Router } from 'express';

import { REMINDER_FIELDS } from '../../common/fields.js';
import { PAGE_SIZES } from '../../common/limits.js';
import { boolean, instant, optional, uuid, withDefault } from '../../common/rules.js';
import { removeReminder, saveReminder, showReminders } from '../controllers/reminderController.js';
import { requireMember } from '../middleware/access.js';
import { validateBody, validateIds, validateQuery } from '../middleware/inputs.js';
import { pageFields, VERSION_FIELDS } from '../utils/paging.js';

const REMINDERS_QUERY = { ...pageFields(PAGE_SIZES.standard, [instant, uuid]), ...VERSION_FIELDS };
const SAVED_FIELDS = {
    ...REMINDER_FIELDS,
    title: optional(REMINDER_FIELDS.title),
    gatheringCancelled: withDefault(boolean, false),
};

const router = Router();

router.use(requireMember);

router.get('/', validateQuery(REMINDERS_QUERY), showReminders);
router.put('/:id', validateIds('id'), validateBody(SAVED_FIELDS), saveReminder);
router.delete('/:id', validateIds('id'), removeReminder);

export default router;
