import { Router } from 'express';

import { NEWS_FIELDS, REACTION_FIELDS } from '../../common/fields.js';
import { PAGE_SIZES } from '../../common/limits.js';
import { instant, optional, uuid } from '../../common/rules.js';
import {
    editNewsItem,
    listNews,
    publishNewsItem,
    removeNewsItem,
    showNewsItem,
} from '../controllers/newsController.js';
import {
    markAllNewsRead,
    markNewsItemRead,
    reactToNewsItem,
    showUnreadNews,
} from '../controllers/newsReaderController.js';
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
const validateMark = validateBody({ upTo: optional(instant) });
const validateReaction = validateBody({ emoji: REACTION_FIELDS.emoji });

const router = Router();

router.use(requireMember);

router.get('/', validatePage, listNews);
router.get('/unread', showUnreadNews);
router.get('/:id', validateIds('id'), showNewsItem);

router.put('/read', validateMark, markAllNewsRead);
router.put('/:id/read', validateIds('id'), markNewsItemRead);
router.put('/:id/reaction', validateIds('id'), validateReaction, reactToNewsItem);

router.post('/', requireEditor, validateNew, publishNewsItem);
router.patch('/:id', requireEditor, validateIds('id'), validateChanges, editNewsItem);
router.delete('/:id', requireEditor, validateIds('id'), removeNewsItem);

export default router;
