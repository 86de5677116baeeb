import { Router } from 'express';

import { NEWS_FIELDS } from '../../common/fields.js';
import { PAGE_SIZES } from '../../common/limits.js';
import { instant, optional, uuid } from '../../common/rules.js';
import {
    editNewsItem,
    listNews,
    publishNewsItem,
    removeNewsItem,
    showNewsItem,
} from '../controllers/newsController.js';
import { requireEditor, requireMember } from '../middleware/access.js';
import { validateBody, validateEdit, validateIds, validateQuery } from '../middleware/inputs.js';
import { flag, pageFields, searchText } from '../utils/paging.js';

const validatePage = validateQuery({
    ...pageFields(PAGE_SIZES.news, [instant, uuid]),
    q: optional(searchText),
    scheduled: flag,
});
const validateNew = validateBody({ id: optional(uuid), ...NEWS_FIELDS });
const validateChanges = validateEdit(NEWS_FIELDS);

const router = Router();

router.use(requireMember);

router.get('/', validatePage, listNews);
router.get('/:id', validateIds('id'), showNewsItem);

router.post('/', requireEditor, validateNew, publishNewsItem);
router.patch('/:id', requireEditor, validateIds('id'), validateChanges, editNewsItem);
router.delete('/:id', requireEditor, validateIds('id'), removeNewsItem);

export default router;
