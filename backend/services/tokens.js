import jwt from 'jsonwebtoken';

import { getSecret } from '../config/secret.js';
import { settings } from '../config/settings.js';

const sign = (audience, claims, options) =>
    jwt.sign(claims, getSecret(), { audience, algorithm: 'HS256', ...options });

/**
 * The three tokens of a sign-in. Each names the sign-in and dies with it. Only the access token
 * holds a time, so a repeated refresh gives the same refresh token, and the media token never changes.
 */
export const issueTokens = ({ id, memberId, generation }) => ({
    accessToken: sign(
        'access',
        // Whole seconds, rounded up, so that a token never lasts less than the setting says.
        { sid: id, exp: Math.ceil(Date.now() / 1000) + settings.accessTokenTtlSec },
        { subject: memberId }
    ),
    refreshToken: sign('refresh', { sid: id, generation }, { noTimestamp: true }),
    mediaToken: sign('media', { sid: id }, { noTimestamp: true }),
});

/** The claims of a good token of this kind ('access', 'refresh' or 'media'), or null. */
export const readToken = (kind, token) => {
    try {
        return jwt.verify(token, getSecret(), { audience: kind, algorithms: ['HS256'] });
    } catch {
        return null;
    }
};
