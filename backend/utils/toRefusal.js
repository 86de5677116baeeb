import { log } from '../config/log.js';

import Refusal from './Refusal.js';

const DISK_FULL = /^(53100|ENOSPC|EDQUOT)$/;
// SQLSTATE classes for lost connections, rollbacks, exhausted resources, timeouts, shutdowns and I/O.
const DATABASE_BUSY = /^((08|40|53|57|58)...|25P03|ECONNRESET|EPIPE|ETIMEDOUT|DATABASE_DOWN)$/;
// `pg` gives these no code.
const CONNECTION_LOST =
    /^(Connection terminated|Client has encountered a connection error|Client was closed|Query read timeout)/;

const findInputRefusal = ({ code, status }) => {
    if (code === 'YF001') {
        return new Refusal('invalid', 'Upload that file again.', { reason: 'media_gone' });
    }
    if (code === '42501') return new Refusal('forbidden', 'You may not do that.');
    if (code === '23505') return new Refusal('conflict', 'That already exists.');
    if (status === 404) return Refusal.notFound();
    if (status === 413) return new Refusal('too_large', 'The request is over the 256 kB limit.');
    if (status === 415) return new Refusal('unsupported', 'Send JSON in UTF-8.');
    if (/^2[23]...$/.test(code) || (status >= 400 && status < 500)) {
        return new Refusal('invalid', 'The request is malformed.');
    }
    return null;
};

const findOutage = ({ code, message }) => {
    if (DISK_FULL.test(code)) {
        return new Refusal('unavailable', 'The disk is full.', { reason: 'disk_full' });
    }
    if (DATABASE_BUSY.test(code) || CONNECTION_LOST.test(message)) {
        return new Refusal('unavailable', 'The database is unavailable. Try again shortly.');
    }
    return null;
};

/** What to tell the caller about any error. Outages and faults of our own are logged. */
export const toRefusal = (error) => {
    if (error instanceof Refusal) return error;

    const outage = findOutage(error);
    if (outage) log.warn(`${outage.message} (${error.message})`);
    const refusal = outage ?? findInputRefusal(error);
    if (refusal) return refusal;

    log.error(error.stack);
    return new Refusal('internal', 'Something went wrong on the server.');
};
