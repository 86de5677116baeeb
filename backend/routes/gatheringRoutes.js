import { Router } from 'express';

import { GATHERING_FIELDS } from '../../common/fields.js';
import { PAGE_SIZES } from '../../common/limits.js';
import { instant, oneOf, opaque, optional, uuid } from '../../common/rules.js';
import { GATHERING_STATUSES } from '../../common/vocabulary.js';
import {
    addCoveragePhoto,
    removeCoveragePhoto,
    showCoverage,
} from '../controllers/coverageController.js';
import {
    createGathering,
    editGathering,
    removeGathering,
    showGathering,
    showGatherings,
    showNextGathering,
} from '../controllers/gatheringController.js';
import { requireEditor, requireMember } from '../middleware/access.js';
import { validateBody, validateEdit, validateIds, validateQuery } from '../middleware/inputs.js';
import { pageFields } from '../utils/paging.js';

const PAGE_FIELDS = pageFields(PAGE_SIZES.standard, [instant, uuid]);
const LIST_FIELDS = { ...PAGE_FIELDS, status: optional(oneOf(GATHERING_STATUSES)) };
const STORED_FIELDS = { ...GATHERING_FIELDS, coverUrl: optional(opaque) };
const CHANGE_FIELDS = { ...STORED_FIELDS, status: oneOf(GATHERING_STATUSES) };

const validateNew = validateBody({ id: optional(uuid), ...STORED_FIELDS });
const validateChanges = validateEdit(CHANGE_FIELDS);
const validatePhoto = validateBody({ url: opaque });

const router = Router();

router.use(requireMember);

router.get('/', validateQuery(LIST_FIELDS), showGatherings);
router.get('/next', showNextGathering);
router.get('/:id', validateIds('id'), showGathering);
router.get('/:id/photos', validateIds('id'), validateQuery(PAGE_FIELDS), showCoverage);

router.post('/', requireEditor, validateNew, createGathering);
router.patch('/:id', requireEditor, validateIds('id'), validateChanges, editGathering);
router.delete('/:id', requireEditor, validateIds('id'), removeGathering);
router.post('/:id/photos', requireEditor, validateIds('id'), validatePhoto, addCoveragePhoto);
router.delete(
    '/:id/photos/:photoId',
    requireEditor,
    validateIds('id', 'photoId'),
    removeCoveragePhoto
);

export default router;
