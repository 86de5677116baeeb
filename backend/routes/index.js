import { Router } from 'express';

import accountRoutes from './accountRoutes.js';
import blockRoutes from './blockRoutes.js';
import deviceTokenRoutes from './deviceTokenRoutes.js';
import forumDetailsRoutes from './forumDetailsRoutes.js';
import gatheringRoutes from './gatheringRoutes.js';
import invitationRoutes from './invitationRoutes.js';
import mediaRoutes from './mediaRoutes.js';
import memberRoutes from './memberRoutes.js';
import newsRoutes from './newsRoutes.js';
import peopleRoutes from './peopleRoutes.js';
import reminderRoutes from './reminderRoutes.js';
import reportRoutes from './reportRoutes.js';
import roomRoutes from './roomRoutes.js';
import savedMessageRoutes from './savedMessageRoutes.js';
import signInRoutes from './signInRoutes.js';
import summaryRoutes from './summaryRoutes.js';
import uploadRoutes from './uploadRoutes.js';

const router = Router();

router.use(forumDetailsRoutes);
router.use('/auth', signInRoutes);
router.use('/account', accountRoutes);
router.use('/members', memberRoutes);
router.use('/invitations', invitationRoutes);
router.use('/device-token', deviceTokenRoutes);
router.use('/summary', summaryRoutes);

router.use('/uploads', uploadRoutes);
router.use('/media', mediaRoutes);
router.use('/news', newsRoutes);
router.use('/gatherings', gatheringRoutes);
router.use('/reminders', reminderRoutes);

router.use('/messages', roomRoutes);
router.use('/saved-messages', savedMessageRoutes);
router.use('/people', peopleRoutes);
router.use('/blocks', blockRoutes);
router.use('/reports', reportRoutes);

export default router;
