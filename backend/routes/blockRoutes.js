import { Router } from 'express';

import { PAGE_SIZES } from '../../common/limits.js';
import { instant, uuid } from '../../common/rules.js';
import { blockMember, showBlocked, unblockMember } from '../controllers/blockController.js';
import { requireMember } from '../middleware/access.js';
import { validateIds, validateQuery } from '../middleware/inputs.js';
import { pageFields, VERSION_FIELDS } from '../utils/paging.js';

const BLOCKS_QUERY = { ...pageFields(PAGE_SIZES.max, [instant, uuid]), ...VERSION_FIELDS };

const router = Router();

router.use(requireMember);
router.get('/', validateQuery(BLOCKS_QUERY), showBlocked);
router.put('/:memberId', validateIds('memberId'), blockMember);
router.delete('/:memberId', validateIds('memberId'), unblockMember);

export default router;
