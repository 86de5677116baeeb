import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getDatabase } from '../../config/database.js';
import { log } from '../../config/log.js';
import { settings } from '../../config/settings.js';
import { finishDeliveries } from '../../services/mailer.js';
import { seatMember } from '../support/devices.js';
import { expectRefusal, findLinkToken, logIn, refresh } from '../support/signInSteps.js';
import { useForum } from '../support/useForum.js';

const PUBLIC_URL = 'https://forum.example.org';
const NEW_PASSWORD = 'كلمة مرور جديدة';

const received = [];
const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith('bounce') ? new Error('No such mailbox') : null),
    onData: async (stream, _session, done) => {
        received.push(await simpleParser(stream));
        done();
    },
});

const forum = useForum(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    return { PUBLIC_URL, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
});

afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const readInbox = async (email) => {
    await finishDeliveries();
    return received.filter(({ to }) => to.text === email);
};

const askForReset = (email) =>
    forum.visitor
        .post('/auth/password-reset')
        .set('Host', 'other.example')
        .send({ email })
        .expect(202);

const receiveResetMail = async ({ email }) => {
    await askForReset(email);
    return (await readInbox(email)).at(-1);
};

const resetWith = (mail, password = NEW_PASSWORD) =>
    forum.visitor
        .post('/auth/password-reset/confirm')
        .send({ token: findLinkToken(mail.text), password });

const expectExpired = async (request) =>
    expect((await expectRefusal(request, 400, 'invalid')).reason).toBe('link_expired');

describe('a password reset', () => {
    test('sets the password once, and ends every sign-in and every other link', async () => {
        const member = await seatMember(forum);
        const [earlier, mail] = [await receiveResetMail(member), await receiveResetMail(member)];
        expect(mail.text).toContain(`${PUBLIC_URL}/app/reset-password?token=`);
        await logIn(forum, member).expect(200);

        await resetWith(mail, 'short').expect(400);
        await resetWith(mail).expect(204);
        await member.disconnected;
        await refresh(forum, member).expect(401);
        await logIn(forum, member).expect(401);
        await logIn(forum, { ...member, password: NEW_PASSWORD }).expect(200);
        await expectExpired(resetWith(mail));
        await expectExpired(resetWith(earlier));
    });

    test('expires after an hour', async () => {
        const mail = await receiveResetMail(await forum.addMember());
        await sql`UPDATE mail_links SET expires_at = expires_at - interval '1 hour'`.execute(
            getDatabase()
        );
        await expectExpired(resetWith(mail));
    });

    test.each([
        ['ar', 'إعادة تعيين كلمة المرور', ['rtl']],
        ['en', 'Reset your password', ['ltr']],
        ['system', 'إعادة تعيين كلمة المرور | Reset your password', ['rtl', 'ltr']],
    ])('is written for the language %s', async (language, subject, directions) => {
        const member = await forum.addMember();
        await member.patch('/account').send({ language }).expect(200);
        const mail = await receiveResetMail(member);
        expect(mail.subject).toBe(subject);
        expect(mail.html.match(/(?<=<div [^>]*dir=")\w+/g)).toEqual(directions);
    });

    test('is accepted for an unknown address, and sends nothing', async () => {
        expect(await receiveResetMail({ email: 'nobody@example.org' })).toBeUndefined();
    });

    test('cannot flood an inbox', async () => {
        const { email } = await forum.addMember();
        settings.rateLimits = true;
        for (let attempt = 0; attempt < 7; attempt++) await askForReset(email);
        settings.rateLimits = false;
        expect(await readInbox(email)).toHaveLength(5);
    });

    test('lets in at once a member who had run out of guesses', async () => {
        const member = { ...(await forum.addMember()), password: NEW_PASSWORD };
        settings.rateLimits = true;
        for (let attempt = 0; attempt < 10; attempt++) await logIn(forum, member).expect(401);
        await logIn(forum, member).expect(429);

        await resetWith(await receiveResetMail(member)).expect(204);
        await logIn(forum, member).expect(200);
        settings.rateLimits = false;
    });

    test('is kept as a file when there is no mail server', async () => {
        const { email } = await forum.addMember();
        const { smtpUrl } = settings;
        settings.smtpUrl = null;
        await askForReset(email);
        settings.smtpUrl = smtpUrl;

        const folder = path.join(forum.dataDir, 'mail');
        const files = await readdir(folder);
        expect(files).toEqual([expect.stringMatching(/\.eml$/)]);
        const raw = await readFile(path.join(folder, files[0]), 'utf8');
        const mail = await simpleParser(raw);
        expect(raw).toContain(`/app/reset-password?token=${findLinkToken(mail.text)}`);
        await resetWith(mail).expect(204);
    });
});

describe('an email change', () => {
    const ask = (member, email, password = member.password) =>
        member.post('/auth/email-change').send({ email, password });

    const confirm = (mail) =>
        forum.visitor.post('/auth/email-change/confirm').send({ token: findLinkToken(mail.text) });

    const receiveConfirmation = async (member, email) => {
        await ask(member, email).expect(202);
        return (await readInbox(email)).at(-1);
    };

    test('holds once the newest address confirms it', async () => {
        const member = await forum.addMember();
        const resetMail = await receiveResetMail(member);
        const mistyped = await receiveConfirmation(member, 'mistyped@example.org');
        const mail = await receiveConfirmation(member, 'moved@example.org');
        expect(mail.text).toContain(`${PUBLIC_URL}/app/confirm-email?token=`);
        await logIn(forum, member).expect(200);
        await expectExpired(confirm(mistyped));
        await expectExpired(resetWith(mail));

        await confirm(mail).expect(204);
        await logIn(forum, member).expect(401);
        await logIn(forum, { ...member, email: 'moved@example.org' }).expect(200);
        await expectExpired(confirm(mail));
        await expectExpired(resetWith(resetMail));
    });

    test('needs the password, and an address that is still free', async () => {
        const [member, other] = [await forum.addMember(), await forum.addMember()];
        await expectRefusal(ask(member, 'free@example.org', 'wrong'), 401, 'bad_credentials');
        await expectRefusal(ask(member, other.email), 409, 'conflict');

        const mail = await receiveConfirmation(member, 'free@example.org');
        await forum.addMember({ email: 'free@example.org' });
        const refusal = await expectRefusal(confirm(mail), 409, 'conflict');
        expect(refusal.fields).toEqual({ email: { code: 'email_taken' } });
    });

    test('says so when the mail server refuses the mail', async () => {
        log.silent = true;
        await expectRefusal(ask(await forum.addMember(), 'bounce@example.org'), 503, 'unavailable');
        log.silent = false;
    });
});
