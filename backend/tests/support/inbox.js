import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A mail server on this machine. It refuses addresses that begin with "bounce" for good, and all
 * others for now while `isBusy`.
 */
export const createInbox = () => {
    const refuse = (responseCode, reason) => Object.assign(new Error(reason), { responseCode });
    const smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: ({ address }, _session, done) => {
            if (address.startsWith('bounce')) done(refuse(550, 'No such mailbox'));
            else done(inbox.isBusy ? refuse(451, 'Try again later') : null);
        },
        onData: async (stream, _session, done) => {
            inbox.received.push(await simpleParser(stream));
            done();
        },
    });
    const inbox = {
        received: [],
        isBusy: false,
        listTo: (email) => inbox.received.filter(({ to }) => to.text === email),
        /** Gives its SMTP_URL. */
        open: async () => {
            await once(smtp.listen(0, '127.0.0.1'), 'listening');
            return `smtp://127.0.0.1:${smtp.server.address().port}`;
        },
        close: () => new Promise((resolve) => smtp.close(resolve)),
    };
    return inbox;
};
