import { RECEIVED_EVENTS } from '../../common/events.js';
import { asMember, getDatabase } from '../config/database.js';
import { clearSignInCookies } from '../middleware/cookies.js';
import {
    deleteMember,
    findCredentials,
    findUser,
    updateMember,
} from '../models/accounts/members.js';
import {
    announceRoomChanges,
    announceToAll,
    announceToEditors,
    announceToMember,
    disconnectMember,
} from '../services/announcer.js';
import { offerSetupCode, redeemSetupCode } from '../services/editors.js';
import { checkPassword } from '../services/passwords.js';
import { refuseVisitor } from '../services/signIns.js';

const findOwnUser = async (db, id) => {
    const user = await findUser(db, id);
    if (!user) throw refuseVisitor();
    return user;
};

// GET /account
// Member
export const showAccount = async (req, res) => {
    const { id } = req.member;
    res.json(await asMember(id, (db) => findOwnUser(db, id)));
};

// PATCH /account
// Member
export const editAccount = async (req, res) => {
    const { id } = req.member;
    const { user, changes } = await asMember(id, async (db) => {
        const before = await findOwnUser(db, id);
        const changed = Object.entries(req.input).filter(([name, value]) => value !== before[name]);
        const values = Object.fromEntries(changed);
        return {
            changes: values,
            user: changed.length ? await updateMember(db, id, values) : before,
        };
    });

    if ('displayName' in changes || 'avatarUrl' in changes) await announceRoomChanges();
    if (Object.keys(changes).length) announceToMember(id, RECEIVED_EVENTS.accountChanged, {});
    res.json(user);
};

// DELETE /account
// Member, with their password
export const eraseAccount = async (req, res) => {
    const { id, role } = req.member;
    await checkPassword(await findCredentials(getDatabase(), { id }), req.input.password);
    await asMember(id, (db) => deleteMember(db, id));

    disconnectMember(id);
    // To all, since who had blocked them is no longer known.
    announceToAll(RECEIVED_EVENTS.blocksChanged, {});
    await announceRoomChanges();
    announceToEditors(RECEIVED_EVENTS.reportsChanged, {});
    if (role === 'editor' && (await offerSetupCode())) {
        announceToAll(RECEIVED_EVENTS.forumChanged, {});
    }
    clearSignInCookies(res);
    res.status(204).end();
};

// POST /account/claim-editor
// Member, with the set-up code, while the forum has no editor
export const claimEditor = async (req, res) => {
    res.json(await redeemSetupCode(req.member.id, req.input.code));
};
