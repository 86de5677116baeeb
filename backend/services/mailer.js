import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import nodemailer from 'nodemailer';

import { log } from '../config/log.js';
import { settings } from '../config/settings.js';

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

// MAIL_FROM is an address, or a name and one in angle brackets.
const getSender = (forumName) =>
    settings.mailFrom?.includes('<')
        ? settings.mailFrom
        : {
              name: forumName ?? 'Youth Forum',
              address: settings.mailFrom ?? `no-reply@${new URL(settings.publicUrl).hostname}`,
          };

/** One try, for the mail queue. Rejects if the mail did not go. */
export const deliverMail = ({ address, forumName, subject, text, html }) => {
    const mail = { from: getSender(forumName), to: { address }, subject, text, html };
    return settings.smtpUrl ? sendBySmtp(mail) : keepAsFile(mail);
};

/** Any other failure may pass, or be mended by the host. */
export const isAddressRefused = ({ command, responseCode }) =>
    command === 'RCPT TO' && responseCode >= 500;
