import { jwtDecode } from 'jwt-decode';

import { getDeviceTime } from '../../../../common/clock';
import { Failure, isTransient } from '../../utils/failures';
import { deviceKey, readValue, removeValue, writeValue } from '../device/storage/keyValueStore';
import { withTabLock } from '../device/storage/otherTabs';
import {
    forgetRefreshToken,
    getRefreshProof,
    keepRefreshToken,
    TOKEN_DELIVERY,
} from '../device/storage/refreshTokenVault';
import { hasSignInMark, removeSignInMark } from '../device/storage/signInMark';

import { callAsVisitor } from './transport';

const UNSENT_SIGN_OUT_KEY = deviceKey('unsentSignOut');
const USABLE_SHARE_OF_LIFETIME = 0.9;

// { accountId, onEnded, access: { token, staleAt }, refreshing }
let signIn = null;

const post = (url, data) => callAsVisitor({ method: 'post', url, data });

// A refresh token can be spent only once, and the browser's tabs share it.
const withSignInLock = (work) => withTabLock('sign-in', work);

// Counted from now, since a phone's clock may be wrong.
const readAccess = (token) => {
    const { sub, iat, exp } = jwtDecode(token);
    const staleAt = getDeviceTime() + (exp - iat) * 1000 * USABLE_SHARE_OF_LIFETIME;
    return { token, accountId: sub, staleAt };
};

const deliverSignOut = async () => {
    if (!(await readValue(UNSENT_SIGN_OUT_KEY))) return;
    await post('/auth/logout', await getRefreshProof()).catch((failure) => {
        if (isTransient(failure)) throw failure;
    });
    await forgetRefreshToken();
    await removeValue(UNSENT_SIGN_OUT_KEY);
};

const requestTokens = (url, getBody) =>
    withSignInLock(async () => {
        await deliverSignOut();
        const answer = await post(url, await getBody());
        await keepRefreshToken(answer.refreshToken);
        return answer;
    });

const refresh = async (owner) => {
    try {
        const { accessToken } = await requestTokens('/auth/refresh', async () => ({
            ...(await getRefreshProof()),
            memberId: owner.accountId,
        }));
        const access = readAccess(accessToken);
        // Another tab may have signed somebody else in.
        if (access.accountId !== owner.accountId) throw new Failure({ code: 'unauthenticated' });
        owner.access = access;
    } catch (error) {
        if (!(error instanceof Failure) || isTransient(error)) throw error;
        const code = error.code === 'suspended' ? error.code : 'unauthenticated';
        if (owner === signIn) owner.onEnded(error.reason ?? code);
        throw new Failure({ code });
    } finally {
        owner.refreshing = null;
    }
};

/** Signs in or registers, and gives `{ user, accessToken }`. */
export const requestSignIn = (url, body) =>
    requestTokens(url, () => ({ ...body, ...TOKEN_DELIVERY }));

/** `{ user, accessToken }` for a sign-in that has outlived the device's storage, if there is one. */
export const recoverSignIn = async () => {
    if (!hasSignInMark()) return null;
    try {
        const { accessToken } = await requestTokens('/auth/refresh', getRefreshProof);
        const headers = { Authorization: `Bearer ${accessToken}` };
        return { accessToken, user: await callAsVisitor({ url: '/account', headers }) };
    } catch (failure) {
        if (!isTransient(failure)) removeSignInMark();
        return null;
    }
};

/** `onEnded` gets `unauthenticated`, `suspended` or `account_deleted` when the server refuses a refresh. */
export const setSignIn = ({ accountId, accessToken, onEnded }) => {
    signIn = { accountId, onEnded, access: accessToken && readAccess(accessToken) };
};

export const dropSignIn = () => {
    signIn = null;
};

/** The token in hand, which may be stale or missing. It never waits. */
export const peekAccessToken = () => signIn?.access?.token;

/** A usable token other than `refusedToken`. All callers share one refresh. */
export const getAccessToken = async (refusedToken) => {
    const owner = signIn;
    if (!owner) throw new Failure({ code: 'cancelled' });
    const { access } = owner;
    if (!access || access.token === refusedToken || access.staleAt <= getDeviceTime()) {
        await (owner.refreshing ??= refresh(owner));
    }
    if (owner !== signIn) throw new Failure({ code: 'cancelled' });
    return owner.access.token;
};

/** Runs `call` with a token, and once more after a 401. An answer for an ended sign-in is dropped. */
export const withAccessToken = async (call) => {
    const owner = signIn;
    const token = await getAccessToken();
    const answer = await call(token).catch(async (failure) => {
        if (owner !== signIn || !['unauthenticated', 'suspended'].includes(failure.code))
            throw failure;
        return call(await getAccessToken(token));
    });
    if (owner !== signIn) throw new Failure({ code: 'cancelled' });
    return answer;
};

/** An unreachable server leaves the sign-out stored for the next try. */
export const sendUnsentSignOut = () => withSignInLock(deliverSignOut).catch(() => {});

/** Without its mark, the sign-in is not recovered even if the stored sign-out is cleared unsent. */
export const storeSignOut = () => {
    removeSignInMark();
    return writeValue(UNSENT_SIGN_OUT_KEY, true);
};
