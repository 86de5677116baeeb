import { getDatabase } from '../config/database.js';
import { clearSignInCookies, readRefreshCookie, setSignInCookies } from '../middleware/cookies.js';
import { findCredentials, hasLeft } from '../models/accounts/members.js';
import { registerEditor } from '../services/editors.js';
import { explainTakenEmail } from '../services/emailOwnership.js';
import { checkPassword, hashPassword } from '../services/passwords.js';
import { admitMember, checkAdmission } from '../services/registration.js';
import { beginSignIn, endSignIn, renewSignIn } from '../services/signIns.js';
import Refusal from '../utils/Refusal.js';

const usesCookies = (req) => req.body?.cookie === true;

const readRefreshToken = (req) =>
    usesCookies(req) ? readRefreshCookie(req) : req.input.refreshToken;

// Gives the tokens that belong in the body. A browser's scripts never see the refresh token.
const handOver = (req, res, tokens) => {
    const { accessToken, refreshToken } = tokens;
    if (!usesCookies(req)) return { accessToken, refreshToken };
    setSignInCookies(res, tokens);
    return { accessToken };
};

// POST /auth/register
// Anyone, while registration is open, or with an invitation or the set-up code
export const createAccount = async (req, res) => {
    const { password, setupCode, invitation, ...profile } = req.input;
    // Checked here too, so that a stranger's try costs no hashing.
    if (!setupCode) await checkAdmission(getDatabase(), invitation);

    const passwordHash = await hashPassword(password);
    const details = { ...profile, passwordHash };
    const user = await (
        setupCode ? registerEditor(details, setupCode) : admitMember(details, invitation)
    ).catch(explainTakenEmail);
    const tokens = await beginSignIn({ ...user, passwordHash });
    res.status(201).json({ ...handOver(req, res, tokens), user });
};

// POST /auth/login
// Anyone
export const signIn = async (req, res) => {
    const credentials = await findCredentials(getDatabase(), { email: req.input.email });
    await checkPassword(credentials, req.input.password);
    const tokens = await beginSignIn(credentials);
    const { passwordHash, ...user } = credentials;
    res.json({ ...handOver(req, res, tokens), user });
};

const explainDeletion = (memberId) => async (error) => {
    const isGone =
        error.code === 'unauthenticated' && memberId && (await hasLeft(getDatabase(), memberId));
    if (!isGone) throw error;
    throw new Refusal('unauthenticated', 'This account has been deleted.', {
        reason: 'account_deleted',
    });
};

// POST /auth/refresh
// Whoever holds a refresh token
export const renewTokens = async (req, res) => {
    const tokens = await renewSignIn(readRefreshToken(req)).catch(
        explainDeletion(req.input.memberId)
    );
    res.json(handOver(req, res, tokens));
};

// POST /auth/logout
// Anyone; ending a sign-in that is already over is not an error
export const signOut = async (req, res) => {
    await endSignIn(readRefreshToken(req));
    if (usesCookies(req)) clearSignInCookies(res);
    res.status(204).end();
};
