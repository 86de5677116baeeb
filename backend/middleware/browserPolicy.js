import cors from 'cors';
import helmet from 'helmet';

import { SERVER_TIME_HEADER } from '../../common/clock.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const APP_SOURCES = {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    mediaSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    workerSrc: ["'self'", 'blob:'],
    frameSrc: ["'self'"],
};

const GOOGLE = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];

// From developers.google.com/maps/documentation/javascript/content-security-policy. Its sample also
// allows inline scripts, and scripts from hosts where anyone can publish: those are left out.
const MAP_SOURCES = {
    scriptSrc: [
        "'unsafe-eval'",
        'blob:',
        'https://maps.googleapis.com',
        'https://maps.gstatic.com',
    ],
    styleSrc: ['https://fonts.googleapis.com'],
    imgSrc: [...GOOGLE, 'https://*.ggpht.com', 'https://*.googleusercontent.com'],
    fontSrc: ['https://fonts.gstatic.com'],
    connectSrc: GOOGLE,
    frameSrc: ['https://*.google.com'],
};

export const setSecurityHeaders = ({ mapsKey }) => {
    const sources = Object.entries(APP_SOURCES).map(([directive, own]) => [
        directive,
        [...own, ...((mapsKey && MAP_SOURCES[directive]) || [])],
    ]);
    return helmet({
        contentSecurityPolicy: {
            // Upgrading would break plain HTTP on a local network.
            directives: { ...Object.fromEntries(sources), upgradeInsecureRequests: null },
        },
        // The development server shows this server's pictures from another port.
        crossOriginResourcePolicy: { policy: 'same-site' },
        // Google checks a Maps key against the origin. No other host sees a path or its token.
        referrerPolicy: { policy: 'strict-origin' },
        strictTransportSecurity: { includeSubDomains: false },
    });
};

/** Expo's development server is the only other origin that the web app runs on. */
export const allowDevelopmentOrigin = cors({
    origin: LOOPBACK_ORIGIN,
    credentials: true,
    exposedHeaders: SERVER_TIME_HEADER,
    maxAge: 600,
});
