import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { expect, test as base } from './fixtures.js';

/** For a forum that sends its mail to an SMTP server of the test's own. */
export const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it
    inbox: async ({}, use) => {
        const mails = [];
        const smtp = new SMTPServer({
            authOptional: true,
            disabledCommands: ['STARTTLS'],
            disableReverseLookup: true,
            onData: async (stream, _session, done) => {
                mails.push(await simpleParser(stream));
                done();
            },
        });
        await once(smtp.listen(0, '127.0.0.1'), 'listening');

        const readLink = async (address) => {
            const findMail = () => mails.find(({ to }) => to.text === address);
            await expect.poll(findMail).toBeDefined();
            return /\/app\/\S+token=[\w-]+/.exec(findMail().text)[0];
        };
        await use({ url: `smtp://127.0.0.1:${smtp.server.address().port}`, readLink });
        await new Promise((resolve) => smtp.close(resolve));
    },

    settings: ({ inbox }, use) => use({ SMTP_URL: inbox.url, PUBLIC_URL: 'http://127.0.0.1' }),
});
