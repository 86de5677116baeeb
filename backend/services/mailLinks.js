import { createHash, randomBytes } from 'node:crypto';

import { asServer, getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import {
    deleteExpiredMailLinks,
    deleteMailLinks,
    findMailLink,
    insertMailLink,
    rekeyMailLink,
    takeMailLink,
} from '../models/accounts/mailLinks.js';
import Refusal from '../utils/Refusal.js';

// A purpose is also the path of the screen that its link opens.
export const RESET_PASSWORD = 'reset-password';
export const CONFIRM_EMAIL = 'confirm-email';

const HOURS_VALID = { [RESET_PASSWORD]: 1, [CONFIRM_EMAIL]: 24 };

const hashToken = (token) => createHash('sha256').update(token).digest('hex');

// Our initials and hex digits: chat apps would take a `_` or a last `-` for punctuation.
const createToken = () => `yf${randomBytes(24).toString('hex')}`;

const toUrl = (purpose, token) => `${settings.publicUrl}/app/${purpose}?token=${token}`;

/** A single-use link, as `{ url, tokenHash }`. Only its hash is stored. */
export const addMailLink = async (db, { purpose, memberId, newEmail = null }) => {
    const token = createToken();
    const tokenHash = hashToken(token);
    await deleteExpiredMailLinks(db);
    // An address that was mistyped and then corrected must not be able to take the account.
    if (purpose === CONFIRM_EMAIL) await deleteMailLinks(db, { memberId, purpose });
    const hours = HOURS_VALID[purpose];
    await insertMailLink(db, { tokenHash, memberId, purpose, newEmail, hours });
    return { url: toUrl(purpose, token), tokenHash };
};

/** The URL of a link that is handed over without mail. */
export const createMailLink = async (purpose, memberId) =>
    (await asServer((db) => addMailLink(db, { purpose, memberId }))).url;

/**
 * Gives a stored link a new token, since its own was not kept: `{ purpose, newEmail, url }`, or
 * nothing if the link has been withdrawn.
 */
export const reissueMailLink = async (oldHash) => {
    const token = createToken();
    const renewal = { tokenHash: hashToken(token), hoursValid: HOURS_VALID };
    const link = await rekeyMailLink(getDatabase(), oldHash, renewal);
    return link && { ...link, url: toUrl(link.purpose, token) };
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
