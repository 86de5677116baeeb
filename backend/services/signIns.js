import { getDatabase } from '../config/database.js';
import {
    advanceSignIn,
    deleteLapsedSignInsOf,
    deleteSignIn,
    findSignedInMember,
    insertSignIn,
} from '../models/accounts/signIns.js';
import Refusal from '../utils/Refusal.js';

import { disconnectSignIn } from './announcer.js';
import { issueTokens, readToken } from './tokens.js';

export const refuseVisitor = () => new Refusal('unauthenticated', 'Sign in to continue.');

export const refuseSuspended = () =>
    new Refusal('suspended', 'An editor has suspended this account.');

// Asked of the database each time, so that a change made on any server holds at once.
const identify = async (claims) => {
    const member = claims && (await findSignedInMember(getDatabase(), claims.sid));
    if (!member) throw refuseVisitor();
    if (member.suspended) throw refuseSuspended();
    return { id: member.id, role: member.role, signInId: claims.sid };
};

/** Whose access token this is, as `{ id, role, signInId }`. Refuses anyone who may not come in. */
export const identifyCaller = (accessToken) => identify(readToken('access', accessToken));

export const identifyMediaReader = (mediaToken) => identify(readToken('media', mediaToken));

/** Signs in a member whose password has been checked against `passwordHash`. Gives the tokens. */
export const beginSignIn = async ({ id, passwordHash, suspended }) => {
    if (suspended) throw refuseSuspended();
    await deleteLapsedSignInsOf(getDatabase(), id);
    const signIn = await insertSignIn(getDatabase(), { id, passwordHash });
    if (!signIn) throw refuseVisitor();
    return issueTokens(signIn);
};

export const renewSignIn = async (refreshToken) => {
    const claims = readToken('refresh', refreshToken);
    const { signInId } = await identify(claims);
    const { generation } = claims;
    const signIn = await advanceSignIn(getDatabase(), { id: signInId, generation });
    if (!signIn) throw refuseVisitor();
    return issueTokens(signIn);
};

/** Any refresh token that the sign-in has ever had can end it. */
export const endSignIn = async (refreshToken) => {
    const claims = readToken('refresh', refreshToken);
    if (!claims) return;
    await deleteSignIn(getDatabase(), claims.sid);
    disconnectSignIn(claims.sid);
};
