import { RECEIVED_EVENTS } from '../../common/events.js';
import { asServer, getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import { forgiveSignInGuesses } from '../middleware/rateLimits.js';
import { findCredentials, updateMember } from '../models/accounts/members.js';
import { deleteSignInsOf } from '../models/accounts/signIns.js';
import { announceToMember, disconnectMember } from '../services/announcer.js';
import { explainTakenEmail, refuseTakenEmail } from '../services/emailOwnership.js';
import {
    checkMailLink,
    CONFIRM_EMAIL,
    redeemMailLink,
    RESET_PASSWORD,
} from '../services/mailLinks.js';
import { queueLinkMail } from '../services/mailQueue.js';
import { checkPassword, hashPassword } from '../services/passwords.js';
import Refusal from '../utils/Refusal.js';

// POST /auth/password-reset
// Anyone; the answer does not say whether the address has an account
export const requestPasswordReset = async (req, res) => {
    const member = await findCredentials(getDatabase(), { email: req.input.email });
    if (member) {
        const { firstTry } = await queueLinkMail({ purpose: RESET_PASSWORD, memberId: member.id });
        // Waiting for a mail server would show, by the delay, that there is an account.
        if (!settings.smtpUrl) await firstTry;
    }
    res.status(202).json({});
};

// POST /auth/password-reset/check
// Whoever holds the link
export const checkResetLink = async (req, res) => {
    await checkMailLink(RESET_PASSWORD, req.input.token);
    res.status(204).end();
};

// POST /auth/password-reset/confirm
// Whoever holds the link
export const confirmPasswordReset = async (req, res) => {
    const passwordHash = await hashPassword(req.input.password);
    const { id, email } = await asServer(async (db) => {
        const { memberId } = await redeemMailLink(db, RESET_PASSWORD, req.input.token);
        const user = await updateMember(db, memberId, { passwordHash });
        await deleteSignInsOf(db, memberId);
        return user;
    });
    disconnectMember(id);
    forgiveSignInGuesses(email, req);
    res.status(204).end();
};

// POST /auth/email-change
// Member, with their password
export const requestEmailChange = async (req, res) => {
    const { email, password } = req.input;
    const member = await findCredentials(getDatabase(), { id: req.member.id });
    await checkPassword(member, password);
    if (await findCredentials(getDatabase(), { email })) throw refuseTakenEmail();

    const link = { purpose: CONFIRM_EMAIL, memberId: member.id, newEmail: email };
    const { firstTry } = await queueLinkMail(link);
    if (!(await firstTry))
        throw new Refusal('unavailable', 'The mail server refused this address.');
    res.status(202).json({});
};

// POST /auth/email-change/confirm
// Whoever holds the link
export const confirmEmailChange = async (req, res) => {
    const user = await asServer(async (db) => {
        const { memberId, newEmail } = await redeemMailLink(db, CONFIRM_EMAIL, req.input.token);
        return updateMember(db, memberId, { email: newEmail }).catch(explainTakenEmail);
    });
    announceToMember(user.id, RECEIVED_EVENTS.accountChanged, {});
    res.status(204).end();
};
