// Who may register: anyone while registration is open, and otherwise the holder of an invitation.
import { RECEIVED_EVENTS } from '../../common/events.js';
import { asServer, getDatabase } from '../config/database.js';
import { findInvitationState, spendInvitation } from '../models/accounts/invitations.js';
import { insertMember } from '../models/accounts/members.js';
import { countAccounts, findForum, updateForum } from '../models/forum.js';
import Refusal from '../utils/Refusal.js';

import { announceToAll, announceToEditors } from './announcer.js';

export const announceInvitations = () => announceToEditors(RECEIVED_EVENTS.invitationsChanged, {});

/** Refuses a code that would not work, and leaves a good one unspent. */
export const checkInvitation = async (db, code) => {
    const state = await findInvitationState(db, code);
    if (state === 'valid') return;
    throw new Refusal('forbidden', `That invitation is ${state.replace('_', ' ')}.`, {
        reason: `invitation_${state}`,
    });
};

/** Refuses whoever may not register with this code, which is null if they have none. */
export const checkAdmission = async (db, code) => {
    if ((await findForum(db)).registrationOpen) return;
    if (code) return checkInvitation(db, code);
    throw new Refusal('forbidden', 'Registration needs an invitation.', {
        reason: 'registration_closed',
    });
};

/** Makes the member and spends their invitation in one transaction, so a failure spends nothing. */
export const admitMember = async (details, code) => {
    const { user, isInvited } = await asServer(async (db) => {
        const isSpent = await spendInvitation(db, code);
        if (!isSpent) await checkAdmission(db, code);
        return { user: await insertMember(db, details), isInvited: isSpent };
    });
    if (isInvited) announceInvitations();
    return user;
};

/** For whoever runs the host. Gives the number of accounts that were made before. */
export const closeRegistration = async () => {
    await updateForum(getDatabase(), { registrationOpen: false });
    announceToAll(RECEIVED_EVENTS.forumChanged, {});
    return countAccounts(getDatabase());
};
