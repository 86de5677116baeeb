import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { simpleParser } from 'mailparser';

import { getDatabase } from '../../config/database.js';
import { log } from '../../config/log.js';
import { settings } from '../../config/settings.js';
import { finishDeliveries, sendDueMail } from '../../services/mailQueue.js';
import { announceGathering } from '../content/helpers.js';
import { seatMember } from '../support/devices.js';
import { createInbox } from '../support/inbox.js';
import { runAs } from '../support/runAs.js';
import { expectRefusal, findLinkToken, logIn, refresh } from '../support/signInSteps.js';
import { useForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

const PUBLIC_URL = 'https://forum.example.org';
const NEW_PASSWORD = 'كلمة مرور جديدة';

const inbox = createInbox();
const forum = useForum(async () => ({ PUBLIC_URL, SMTP_URL: await inbox.open() }));

afterEach(() => {
    inbox.isBusy = false;
    log.silent = false;
});
afterAll(inbox.close);

const readInbox = async (email) => {
    await finishDeliveries();
    return inbox.listTo(email);
};

const query = async (text) => (await sql.raw(text).execute(getDatabase())).rows;

/** Mail fails for as long as `work` takes. Gives the rows that are then waiting. */
const whileMailFails = async (work) => {
    inbox.isBusy = true;
    log.silent = true;
    await work();
    await finishDeliveries();
    return query('SELECT * FROM mail_queue');
};

const makeMailDue = () => {
    inbox.isBusy = false;
    return query('UPDATE mail_queue SET due_at = now()');
};

const isQueueEmpty = async () => (await query('SELECT FROM mail_queue')).length === 0;

// Sooner than the server's next look at the queue.
const emptyQueue = async () => {
    await makeMailDue();
    await sendDueMail(new AbortController().signal);
    await waitUntil(isQueueEmpty);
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
        expect(await query('SELECT FROM mail_queue')).toEqual([]);
    });

    test('that waits for the mail server is withdrawn by a corrected address', async () => {
        const member = await forum.addMember();
        await whileMailFails(async () => {
            await ask(member, 'slip@example.org').expect(202);
            await ask(member, 'meant@example.org').expect(202);
        });
        await emptyQueue();
        expect(inbox.listTo('slip@example.org')).toEqual([]);
        await confirm(inbox.listTo('meant@example.org')[0]).expect(204);
    });
});

test('mail that fails is tried for a day, and its link is made only as it goes', async () => {
    const [member, late] = [await forum.addMember(), await forum.addMember()];
    const waiting = await whileMailFails(async () => {
        await askForReset(member.email);
        await askForReset(late.email);
    });
    expect(waiting).toHaveLength(2);
    expect(JSON.stringify(waiting)).not.toMatch(/yf[0-9a-f]{48}/);
    await query(`UPDATE mail_links SET expires_at = now() - interval '22 hours'`);
    await query(`UPDATE mail_queue SET queued_at = now() - CASE member_id
        WHEN '${late.id}' THEN interval '25 hours' ELSE interval '23 hours' END`);

    await emptyQueue();
    expect(inbox.listTo(late.email)).toEqual([]);
    expect(inbox.listTo(member.email)).toHaveLength(1);
    await resetWith(inbox.listTo(member.email)[0]).expect(204);
});

describe('a change to a gathering', () => {
    const YEAR = new Date().getFullYear() + 1;
    const JULY = { startsAt: `${YEAR}-07-01T15:00:00.000Z`, endsAt: `${YEAR}-07-01T17:00:00.000Z` };
    let editor;

    beforeAll(async () => {
        editor = await forum.addEditor();
    });

    const edit = ({ id }, changes) => editor.patch(`/gatherings/${id}`).send(changes).expect(200);
    const remind = async (member, { id: gatheringId, startsAt: fireAt }, timeZone = 'UTC') => {
        const url = `/reminders/${randomUUID()}`;
        await member.put(url).send({ gatheringId, fireAt, repeat: 'none', timeZone }).expect(200);
        return url;
    };
    const addReader = async (language, ...reminder) => {
        const member = await forum.addMember();
        await member.patch('/account').send({ language }).expect(200);
        return { ...member, reminderUrl: await remind(member, ...reminder) };
    };

    test('is mailed once to each member with a reminder, in their language and zone', async () => {
        const [gathering, past] = [
            await announceGathering(editor),
            await announceGathering(editor, -48),
        ];
        const english = await addReader('en', gathering, 'Europe/London');
        await remind(english, gathering, 'Europe/London');
        await remind(english, past);
        const arabic = await addReader('ar', gathering, 'Asia/Riyadh');
        const [suspended, other] = [
            await addReader('en', gathering),
            await addReader('en', gathering),
        ];
        await editor.patch(`/members/${suspended.id}`).send({ suspended: true }).expect(200);
        await other.delete(other.reminderUrl).expect(204);
        const title = '<b>Tea</b> & $& =?UTF-8?B?aGk=?=';
        inbox.received.length = 0;

        await edit(gathering, { title, topic: 'Corrected' });
        await edit(past, { placeName: 'The old hall' });
        await edit(past, { status: 'cancelled' });
        expect(await query('SELECT FROM mail_queue')).toEqual([]);
        // Its mail waits for corrections.
        for (const changes of [JULY, { placeName: 'Mistyped' }, { placeName: 'قاعة <أ>' }]) {
            await edit(gathering, changes);
            const soon = await query("SELECT FROM mail_queue WHERE due_at < now() + '2 minutes'");
            expect(soon).toEqual([]);
        }
        await makeMailDue();
        await waitUntil(isQueueEmpty);

        expect(inbox.received).toHaveLength(2);
        const [[inEnglish], [inArabic]] = [english, arabic].map(({ email }) => inbox.listTo(email));
        expect(inEnglish.subject).toBe(`“${title}” has a new time or place`);
        expect(inEnglish.text).toMatch(new RegExp(`When: \\w+,? 1 July ${YEAR} at 16:00`));
        expect(inEnglish.text).toContain(
            `Where: قاعة <أ>\n\n${PUBLIC_URL}/app/gathering/${gathering.id}`
        );
        expect(inEnglish.html).toContain('&lt;b&gt;Tea&lt;/b&gt; &amp; $&amp;');
        expect(inEnglish.html).toContain('قاعة &lt;أ&gt;');
        expect(inArabic.subject).toBe(`تغيّر موعد أو مكان لقاء «${title}»`);
        expect(inArabic.text).toMatch(/الموعد: .*1 يوليو.*18:00/);
    });

    test('that still waits gives way to the cancellation, which outlives a deletion', async () => {
        const gathering = await announceGathering(editor);
        const member = await addReader('en', gathering);
        const waiting = await whileMailFails(async () => {
            await edit(gathering, JULY);
            await edit(gathering, { status: 'cancelled' });
            await editor.delete(`/gatherings/${gathering.id}`).expect(204);
        });
        expect(waiting).toHaveLength(1);
        for (const caller of [editor, member]) {
            await expect(runAs(caller, sql`SELECT * FROM mail_queue`)).rejects.toMatchObject({
                code: '42501',
            });
        }

        await emptyQueue();
        expect(inbox.listTo(member.email)).toMatchObject([
            { subject: '“Weekly session” is cancelled' },
        ]);
    });

    test('comes from the forum by its own name, as a link does', async () => {
        const name = 'نادي "النور" <i>, $&';
        const gathering = await announceGathering(editor);
        const member = await addReader('system', gathering);
        await editor.patch('/forum').send({ name }).expect(200);
        await edit(gathering, JULY);
        await askForReset(member.email);
        await emptyQueue();

        expect(inbox.listTo(member.email)).toHaveLength(2);
        for (const { from, text, html } of inbox.listTo(member.email)) {
            expect(from.value).toEqual([{ name, address: 'no-reply@forum.example.org' }]);
            expect(text.split(name)).toHaveLength(3);
            expect(html).toContain('&lt;i&gt;, $&amp;');
        }
    });

    test('is written nowhere when there is no mail server', async () => {
        const gathering = await announceGathering(editor);
        const member = await addReader('en', gathering);
        const listFiles = () =>
            readdir(forum.dataDir, { recursive: true }).then((names) =>
                names.filter((name) => name.endsWith('.eml'))
            );
        const [before, { smtpUrl }] = [await listFiles(), settings];
        settings.smtpUrl = null;
        await edit(gathering, { status: 'cancelled' });
        await emptyQueue();
        settings.smtpUrl = smtpUrl;
        expect([await listFiles(), inbox.listTo(member.email)]).toEqual([before, []]);
    });
});
