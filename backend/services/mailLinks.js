import { createHash, randomBytes } from 'node:crypto';

import { asServer, getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import {
    deleteExpiredMailLinks,
    deleteMailLinks,
    findMailLink,
    insertMailLink,
    takeMailLink,
} from '../models/accounts/mailLinks.js';
import Refusal from '../utils/Refusal.js';

// A purpose is also the path of the screen that its link opens.
export const RESET_PASSWORD = 'reset-password';
export const CONFIRM_EMAIL = 'confirm-email';

const HOURS_VALID = { [RESET_PASSWORD]: 1, [CONFIRM_EMAIL]: 24 };

const hashToken = (token) => createHash('sha256').update(token).digest('hex');

/** A single-use link. Only its hash is stored. */
export const createMailLink = async (purpose, memberId, newEmail = null) => {
    // Our initials and hex digits: chat apps would take a `_` or a last `-` for punctuation.
    const token = `yf${randomBytes(24).toString('hex')}`;
    await asServer(async (db) => {
        await deleteExpiredMailLinks(db);
        // An address that was mistyped and then corrected must not be able to take the account.
        if (purpose === CONFIRM_EMAIL) await deleteMailLinks(db, { memberId, purpose });
        const hours = HOURS_VALID[purpose];
        await insertMailLink(db, {
            tokenHash: hashToken(token),
            memberId,
            purpose,
            newEmail,
            hours,
        });
    });
    return `${settings.publicUrl}/app/${purpose}?token=${token}`;
};

const refuseLink = () =>
    new Refusal('invalid', 'This link has expired or has been used.', { reason: 'link_expired' });

/** Refuses a link that would not work, and leaves a good one unspent. */
export const checkMailLink = async (purpose, token) => {
    const link = await findMailLink(getDatabase(), { tokenHash: hashToken(token), purpose });
    if (!link) throw refuseLink();
};

/** Spends a link, and with it every other link of its member. Gives `{ memberId, newEmail }`. */
export const redeemMailLink = async (db, purpose, token) => {
    const link = await takeMailLink(db, { tokenHash: hashToken(token), purpose });
    if (!link) throw refuseLink();
    await deleteMailLinks(db, { memberId: link.memberId });
    return link;
};
