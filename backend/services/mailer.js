import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import nodemailer from 'nodemailer';

import { log } from '../config/log.js';
import { settings } from '../config/settings.js';

const underWay = new Set();

// Whoever opens the file in an editor must be able to copy the link, which encoding would break up.
const toUnencodedPart = (text) => ({
    raw: `Content-Type: text/plain; charset=utf-8\nContent-Transfer-Encoding: 8bit\n\n${text}`,
});

const keepAsFile = async ({ text, ...mail }) => {
    const transport = nodemailer.createTransport({ streamTransport: true, newline: 'windows' });
    const { message } = await transport.sendMail({ ...mail, text: toUnencodedPart(text) });
    const name = `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID().slice(0, 8)}`;
    const draft = path.join(settings.dataDir, `${name}.tmp`);
    const file = path.join(settings.dataDir, 'mail', `${name}.eml`);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(draft, message, { mode: 0o600 });
    await rename(draft, file);
    log.info(`SMTP_URL is not set, so a mail was written to ${file} and not sent.`);
};

const sendBySmtp = (mail) =>
    nodemailer
        .createTransport({
            url: settings.smtpUrl,
            connectionTimeout: 10_000,
            greetingTimeout: 10_000,
            socketTimeout: 20_000,
        })
        .sendMail(mail);

/** Sends `{ subject, text, html }` to an address. A failure is logged; gives whether it went. */
export const deliverMail = (address, content) => {
    const mail = {
        ...content,
        from: settings.mailFrom ?? {
            name: 'Youth Forum',
            address: `no-reply@${new URL(settings.publicUrl).hostname}`,
        },
        to: { address },
    };
    const delivery = (settings.smtpUrl ? sendBySmtp(mail) : keepAsFile(mail))
        .then(() => true)
        .catch((error) => {
            log.error(`A mail could not be sent: ${error.message}`);
            return false;
        })
        .finally(() => underWay.delete(delivery));
    underWay.add(delivery);
    return delivery;
};

export const finishDeliveries = () => Promise.all(underWay);
