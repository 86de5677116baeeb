import { SIGN_IN_MARK } from '../../common/signInMark.js';
import { settings } from '../config/settings.js';
import { SIGN_IN_DAYS } from '../models/accounts/signIns.js';

const REFRESH_COOKIE = { name: 'forum_refresh', path: '/auth' };
const MEDIA_COOKIE = { name: 'forum_media', path: '/media' };
// Safari erases what a script has stored after a week away, but not what a server has set.
const MARK_COOKIE = { name: SIGN_IN_MARK.name, path: '/', httpOnly: false };
const LIFETIME_MS = SIGN_IN_DAYS * 24 * 60 * 60 * 1000;

const getOptions = (res, { path, httpOnly = true }) => ({
    path,
    httpOnly,
    sameSite: 'strict',
    secure: res.req.secure || settings.publicUrl.startsWith('https:'),
});

const setCookie = (res, cookie, value) =>
    res.cookie(cookie.name, value, { ...getOptions(res, cookie), maxAge: LIFETIME_MS });

export const setSignInCookies = (res, { refreshToken, mediaToken }) => {
    setCookie(res, REFRESH_COOKIE, refreshToken);
    setCookie(res, MEDIA_COOKIE, mediaToken);
    setCookie(res, MARK_COOKIE, SIGN_IN_MARK.value);
};

export const clearSignInCookies = (res) => {
    for (const cookie of [REFRESH_COOKIE, MEDIA_COOKIE, MARK_COOKIE]) {
        res.clearCookie(cookie.name, getOptions(res, cookie));
    }
};

export const readRefreshCookie = (req) => req.cookies[REFRESH_COOKIE.name];

export const readMediaCookie = (req) => req.cookies[MEDIA_COOKIE.name];
