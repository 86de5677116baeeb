import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { settings } from '../config/settings.js';
import Refusal from '../utils/Refusal.js';

const refuseForNow = (req, _res, next) => {
    const retryAfterMs = Math.max(req.rateLimit.resetTime - Date.now(), 1);
    next(new Refusal('rate_limited', 'Too many attempts. Try again later.', { retryAfterMs }));
};

/** Lets `limit` requests with the same `by(req)` through in `minutes`. Each server counts alone. */
const createLimiter = ({ minutes, limit, by, skip = () => false, ...options }) =>
    rateLimit({
        windowMs: minutes * 60_000,
        limit,
        keyGenerator: by,
        skip: (req) => !settings.rateLimits || skip(req),
        handler: refuseForNow,
        legacyHeaders: false,
        validate: false,
        ...options,
    });

const byAddress = (req) => ipKeyGenerator(req.ip ?? '');
const byMember = (req) => req.member.id;
const byEmail = (req) => req.input.email;

// A right password costs nothing, and neither does an attempt that an outage cut short.
const createGuessLimiter = (options) =>
    createLimiter({
        minutes: 15,
        skipSuccessfulRequests: true,
        requestWasSuccessful: (_req, res) => res.statusCode !== 401,
        ...options,
    });

export const limitWrites = createLimiter({
    minutes: 1,
    limit: 600,
    by: byMember,
    skip: (req) => req.method === 'GET',
});

// A whole hall shares one address, so limits by address are wide and those by account narrow.
export const limitRegistrations = createLimiter({ minutes: 10, limit: 300, by: byAddress });

export const limitInvitationGuesses = createLimiter({
    minutes: 10,
    limit: 1000,
    by: byAddress,
    skipSuccessfulRequests: true,
});

export const limitLinkRequests = createLimiter({ minutes: 10, limit: 300, by: byAddress });

const withAddress = (email, req) => `${email} ${byAddress(req)}`;

// The narrowest limit is by both, so that one stranger cannot lock a member out everywhere.
const guessesFromHere = createGuessLimiter({
    limit: 10,
    by: (req) => withAddress(byEmail(req), req),
});
const guessesFromAnywhere = createGuessLimiter({ limit: 50, by: byEmail });

export const limitSignInGuesses = [
    guessesFromHere,
    guessesFromAnywhere,
    createGuessLimiter({ limit: 500, by: byAddress }),
];

/** Someone who forgot their password has usually spent their guesses before they reset it. */
export const forgiveSignInGuesses = (email, req) => {
    guessesFromHere.resetKey(withAddress(email, req));
    guessesFromAnywhere.resetKey(email);
};

export const limitPasswordGuesses = createGuessLimiter({ limit: 10, by: byMember });

export const limitSetupCodeGuesses = createLimiter({
    minutes: 15,
    limit: 20,
    by: byAddress,
    skip: ({ input }) => !input.code && !input.setupCode,
});

export const limitEmailChanges = createLimiter({
    minutes: 60,
    limit: 5,
    by: byMember,
    skipFailedRequests: true,
});

// The answer stays the same, but nobody's inbox can be flooded.
export const limitResetMails = createLimiter({
    minutes: 60,
    limit: 5,
    by: byEmail,
    handler: (_req, res) => res.status(202).json({}),
});
