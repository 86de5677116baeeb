import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { log } from '../../config/log.js';
import { findLinkToken, logIn } from '../support/signInSteps.js';
import { useForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

const CERTIFICATE = readFileSync(new URL('fixtures/loopback.pem', import.meta.url), 'utf8');
const MAILBOX = { username: 'forum@example.org', password: 'p@ss#word/1 %' };
const LOGIN = [MAILBOX.username, MAILBOX.password].map(encodeURIComponent).join(':');

const forum = useForum({ PUBLIC_URL: 'https://forum.example.org', MAIL_FROM: MAILBOX.username });
let member;
let smtp;
let logins;
let received;
let output;

beforeAll(async () => {
    forum.env.LOG_LEVEL = 'info';
    jest.spyOn(log.transports[0], 'log').mockImplementation(({ message }, done) => {
        output += `${message}\n`;
        done();
    });
    member = await forum.addMember();
});

afterEach(() => new Promise((resolve) => smtp.close(resolve)));

/** Starts a mail server that needs the password, and restarts the forum to use it. */
const useMailServer = async (url, options, { isTrusted = true } = {}) => {
    [logins, received] = [[], []];
    smtp = new SMTPServer({
        key: CERTIFICATE,
        cert: CERTIFICATE,
        disableReverseLookup: true,
        onAuth: ({ username, password }, { secure }, done) => {
            logins.push({ username, password, secure });
            if (password === MAILBOX.password) done(null, { user: username });
            else done(new Error('Wrong password'));
        },
        onData: async (stream, _session, done) => {
            received.push(await simpleParser(stream));
            done();
        },
        ...options,
    });
    // A client that refuses the certificate breaks off the handshake.
    smtp.on('error', () => {});
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const address = new URL(url.replace('HOST', `127.0.0.1:${smtp.server.address().port}`));
    if (isTrusted) address.searchParams.set('tls.ca', CERTIFICATE);
    forum.env.SMTP_URL = address.href;
    await forum.restart();
    output = '';
};

const askToChangeEmail = (email) =>
    member.post('/auth/email-change').send({ email, password: member.password });

const expectNotSent = async (cause) => {
    await askToChangeEmail('unsent@example.org').expect(202);
    await waitUntil(() => output.includes('A mail could not be sent'));
    expect(output).toMatch(cause);
    expect(received).toEqual([]);
};

test.each([
    ['TLS from the start', `smtps://${LOGIN}@HOST`, true],
    ['STARTTLS', `smtp://${LOGIN}@HOST?requireTLS=true`, false],
])('a link arrives through %s and a password', async (_, url, secure) => {
    await useMailServer(url, { secure });
    const email = `moved-${secure}@example.org`;
    await askToChangeEmail(email).expect(202);

    expect(logins).toEqual([{ ...MAILBOX, secure: true }]);
    expect(received).toMatchObject([
        { from: { value: [{ address: MAILBOX.username }] }, to: { text: email } },
    ]);
    const token = findLinkToken(received[0].text);
    await forum.visitor.post('/auth/email-change/confirm').send({ token }).expect(204);
    await logIn(forum, { ...member, email }).expect(200);
});

test('a wrong password is named in the log, and not written there', async () => {
    await useMailServer('smtps://forum:mistyped@HOST', { secure: true });
    await expectNotSent(/Wrong password/);
    expect(output).not.toContain('mistyped');
});

test('the password is not given to a server whose certificate is unknown', async () => {
    await useMailServer(`smtps://${LOGIN}@HOST`, { secure: true }, { isTrusted: false });
    await expectNotSent(/self.signed certificate/);
    expect(logins).toEqual([]);
});

test('the password is not given to a server that lacks the TLS asked for', async () => {
    const options = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };
    await useMailServer(`smtp://${LOGIN}@HOST?requireTLS=true`, options);
    await expectNotSent(/STARTTLS/);
    expect(logins).toEqual([]);
});

test('a reset link that could not go arrives after a restart with mended settings', async () => {
    const { email } = await forum.addMember();
    await useMailServer('smtps://forum:mistyped@HOST', { secure: true });
    await forum.visitor.post('/auth/password-reset').send({ email }).expect(202);
    await waitUntil(() => output.includes('A mail could not be sent'));
    await new Promise((resolve) => smtp.close(resolve));

    await useMailServer(`smtps://${LOGIN}@HOST`, { secure: true });
    const { text } = await waitUntil(() => received.find(({ to }) => to.text === email));
    const reset = { token: findLinkToken(text), password: 'a new password' };
    await forum.visitor.post('/auth/password-reset/confirm').send(reset).expect(204);
});
