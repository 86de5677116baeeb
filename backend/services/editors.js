import { createHash, timingSafeEqual } from 'node:crypto';

import { RECEIVED_EVENTS } from '../../common/events.js';
import { foldText } from '../../common/folding.js';
import { asServer } from '../config/database.js';
import { log } from '../config/log.js';
import { settings } from '../config/settings.js';
import { insertMember, updateMember } from '../models/accounts/members.js';
import { lockForum, updateForum } from '../models/forum.js';
import { createReadableCode } from '../utils/readableCode.js';
import Refusal from '../utils/Refusal.js';

import {
    announceRoleChange,
    announceRoomChanges,
    announceToAll,
    announceToEditors,
    announceToMember,
} from './announcer.js';

const fingerprint = (code) =>
    createHash('sha256')
        .update(foldText(code).replace(/[\s\p{Pd}]/gu, ''))
        .digest();

/** Prints the set-up code if the forum has no editor, and says whether it did. */
export const offerSetupCode = async () => {
    const code = await asServer(async (db) => {
        const { needsEditor, setupCode } = await lockForum(db);
        if (!needsEditor) return null;
        const kept = setupCode ?? createReadableCode();
        await updateForum(db, { setupCode: kept });
        return settings.editorSetupCode ?? kept;
    });
    if (code) {
        log.info('This forum has no editor. Register, open More, and enter the code below.');
        log.info(`Editor set-up code: ${code}`);
    }
    return code !== null;
};

export const announceMembership = ({ id, role }) => {
    announceRoleChange(id, role);
    announceToMember(id, RECEIVED_EVENTS.accountChanged, {});
    // Who may resolve a report depends on who the editors are.
    announceToEditors(RECEIVED_EVENTS.reportsChanged, {});
};

const EDITOR = { role: 'editor', suspended: false };

const promote = (memberId) => (db) => updateMember(db, memberId, EDITOR);

const appoint = async (saveEditor, checkForum) => {
    const user = await asServer(async (db) => {
        checkForum(await lockForum(db));
        await updateForum(db, { setupCode: null });
        return saveEditor(db);
    });
    announceMembership(user);
    announceToAll(RECEIVED_EVENTS.forumChanged, {});
    await announceRoomChanges();
    return user;
};

/** For whoever runs the host, who needs no code. Also lifts a suspension. */
export const appointEditor = (memberId) => appoint(promote(memberId), () => {});

const appointByCode = (saveEditor, code) =>
    appoint(saveEditor, ({ needsEditor, setupCode }) => {
        const expected = needsEditor && (settings.editorSetupCode ?? setupCode);
        if (expected && timingSafeEqual(fingerprint(code), fingerprint(expected))) return;
        throw new Refusal('forbidden', 'That set-up code is wrong or has been used.', {
            reason: 'wrong_setup_code',
        });
    });

export const redeemSetupCode = (memberId, code) => appointByCode(promote(memberId), code);

export const registerEditor = (details, code) =>
    appointByCode((db) => insertMember(db, { ...details, ...EDITOR }), code);
