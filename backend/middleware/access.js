// Each of these sets `req.member` to `{ id, role, signInId }`, or refuses.
import { identifyCaller, identifyMediaReader } from '../services/signIns.js';
import Refusal from '../utils/Refusal.js';

import { readMediaCookie } from './cookies.js';
import { limitWrites } from './rateLimits.js';

const readBearerToken = (req) => /^Bearer +(\S+)$/i.exec(req.get('Authorization'))?.[1];

export const requireMember = async (req, res, next) => {
    req.member ??= await identifyCaller(readBearerToken(req));
    limitWrites(req, res, next);
};

export const requireEditor = async (req, _res, next) => {
    req.member ??= await identifyCaller(readBearerToken(req));
    if (req.member.role !== 'editor') throw new Refusal('forbidden', 'Only editors may do that.');
    next();
};

/** A browser's `<img>` and `<video>` cannot send a header, so media also takes its own cookie. */
export const requireMediaReader = async (req, _res, next) => {
    const accessToken = readBearerToken(req);
    req.member = await (accessToken
        ? identifyCaller(accessToken)
        : identifyMediaReader(readMediaCookie(req)));
    next();
};
