import { getDatabase } from '../config/database.js';
import { clearSignInCookies, readRefreshCookie, setSignInCookies } from '../middleware/cookies.js';
import { findForum } from '../models/forum.js';
import { findCredentials, insertMember } from '../models/members.js';
import { explainTakenEmail } from '../services/emailOwnership.js';
import { checkPassword, hashPassword } from '../services/passwords.js';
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
// Anyone, while registration is open
export const createAccount = async (req, res) => {
    const { password, ...profile } = req.input;
    const { registrationOpen, needsEditor } = await findForum(getDatabase());
    // With no editor left, nobody could open it again.
    if (!registrationOpen && !needsEditor) {
        throw new Refusal('forbidden', 'Registration is paused.', {
            reason: 'registration_closed',
        });
    }

    const passwordHash = await hashPassword(password);
    const user = await insertMember(getDatabase(), { ...profile, passwordHash }).catch(
        explainTakenEmail
    );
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

// POST /auth/refresh
// Whoever holds a refresh token
export const renewTokens = async (req, res) => {
    res.json(handOver(req, res, await renewSignIn(readRefreshToken(req))));
};

// POST /auth/logout
// Anyone; ending a sign-in that is already over is not an error
export const signOut = async (req, res) => {
    await endSignIn(readRefreshToken(req));
    if (usesCookies(req)) clearSignInCookies(res);
    res.status(204).end();
};
