import { RECEIVED_EVENTS } from '../../common/events.js';
import { asServer, getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import { deleteMailLinks } from '../models/accounts/mailLinks.js';
import { findCredentials, updateCredentials } from '../models/accounts/members.js';
import { deleteOtherSignIns } from '../models/accounts/signIns.js';
import { announceToMember, disconnectSignIn } from '../services/announcer.js';
import { explainTakenEmail } from '../services/emailOwnership.js';
import { checkPassword, hashPassword, refuseCredentials } from '../services/passwords.js';
import Refusal from '../utils/Refusal.js';

const checkOwnPassword = async ({ member, input }) => {
    const credentials = await findCredentials(getDatabase(), { id: member.id });
    await checkPassword(credentials, input.password);
    return credentials;
};

// A link that was given out before could otherwise undo the change.
const replaceCredentials = async (db, checked, changes) => {
    const user = await updateCredentials(db, checked, changes);
    if (!user) throw refuseCredentials();
    await deleteMailLinks(db, { memberId: user.id });
    return user;
};

// PUT /account/password
// Member, with their password
export const changePassword = async (req, res) => {
    const checked = await checkOwnPassword(req);
    const passwordHash = await hashPassword(req.input.newPassword);
    const ended = await asServer(async (db) => {
        await replaceCredentials(db, checked, { passwordHash });
        return deleteOtherSignIns(db, req.member);
    });
    for (const { id } of ended) disconnectSignIn(id);
    res.status(204).end();
};

// PUT /account/email
// Member, with their password, while the forum sends no mail
export const changeEmail = async (req, res) => {
    if (settings.smtpUrl) {
        throw new Refusal('forbidden', 'Confirm the address through POST /auth/email-change.', {
            reason: 'needs_confirmation',
        });
    }
    const checked = await checkOwnPassword(req);
    const user = await asServer((db) =>
        replaceCredentials(db, checked, { email: req.input.email }).catch(explainTakenEmail)
    );
    announceToMember(user.id, RECEIVED_EVENTS.accountChanged, {});
    res.json(user);
};
