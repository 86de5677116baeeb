import Refusal from '../utils/Refusal.js';
import { toRefusal } from '../utils/toRefusal.js';

export const refuseUnknownPath = () => {
    throw Refusal.notFound();
};

export const sendRefusal = (error, _req, res, _next) => {
    // Too late to answer: only a broken connection tells the client that the body is incomplete.
    if (res.headersSent) return res.destroy();

    // A range or condition that a file cannot meet has an answer of its own in HTTP.
    if (error.status === 412 || error.status === 416) {
        return res
            .status(error.status)
            .set(error.headers ?? {})
            .end();
    }

    const refusal = toRefusal(error);
    const { retryAfterMs } = refusal.details;
    if (retryAfterMs) res.set('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
    res.removeHeader('Content-Encoding');
    res.removeHeader('Content-Disposition');
    res.status(refusal.status).set('Cache-Control', 'no-store').type('json');
    return res.json({ error: refusal });
};
