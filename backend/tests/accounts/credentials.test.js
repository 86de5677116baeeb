import { execFileSync } from 'node:child_process';

import { settings } from '../../config/settings.js';
import { HOST_OPERATIONS } from '../../services/hostOperations.js';
import { connectDevice, seatMember } from '../support/devices.js';
import { BACKEND } from '../support/serverProcess.js';
import { expectRefusal, findLinkToken, logIn, refresh } from '../support/signInSteps.js';
import { useForum } from '../support/useForum.js';

const forum = useForum({ RATE_LIMITS: 'on' });

const NEW_PASSWORD = 'another long password';

const changePassword = (member, password = member.password, newPassword = NEW_PASSWORD) =>
    member.put('/account/password').send({ password, newPassword });
const changeEmail = (member, email, password = member.password) =>
    member.put('/account/email').send({ email, password });

const createResetToken = async ({ email }) =>
    findLinkToken(await HOST_OPERATIONS.createResetLink({ email }));
const checkResetToken = (token) => forum.visitor.post('/auth/password-reset/check').send({ token });

// In a process of its own, since cheapHashes.js lowers the cost in this one.
test('a password is hashed with argon2id, at 19 MiB and two passes', () => {
    const script = `import { hashPassword } from './services/passwords.js';
        console.log(await hashPassword('${NEW_PASSWORD}'));`;
    const args = ['--input-type=module', '--eval', script];
    const hash = execFileSync(process.execPath, args, { cwd: BACKEND, encoding: 'utf8' });
    expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

describe('changing the password', () => {
    test('ends every other sign-in and reset link, and keeps this sign-in', async () => {
        const member = await seatMember(forum);
        const { body: other } = await logIn(forum, member).expect(200);
        const otherDevice = await connectDevice(forum.url, other);
        const token = await createResetToken(member);

        await changePassword(member).expect(204);
        expect(await otherDevice.disconnected).toBe('io server disconnect');
        await refresh(forum, other).expect(401);
        await checkResetToken(token).expect(400);
        await logIn(forum, member).expect(401);
        await logIn(forum, { ...member, password: NEW_PASSWORD }).expect(200);

        expect((await member.send('Still here')).senderId).toBe(member.id);
        await refresh(forum, member).expect(200);
    });

    test('needs the present one, and a new one that is long enough', async () => {
        const member = await forum.addMember();
        await expectRefusal(changePassword(member, 'a guess'), 401, 'bad_credentials');
        const { fields } = await expectRefusal(
            changePassword(member, undefined, 'short'),
            400,
            'invalid'
        );
        expect(fields.newPassword.code).toBe('too_few_characters');
        await changePassword({ ...forum.visitor, password: member.password }).expect(401);
        await logIn(forum, member).expect(200);
    });

    test('twice at once takes only one of the new ones', async () => {
        const member = await forum.addMember();
        const passwords = ['the first new one', 'the second new one'];
        const answers = await Promise.all(
            passwords.map((each) => changePassword(member, undefined, each))
        );
        const statuses = answers.map(({ status }) => status);
        expect(statuses.toSorted()).toEqual([204, 401]);
        await logIn(forum, { ...member, password: passwords[statuses.indexOf(204)] }).expect(200);
    });

    test('allows ten wrong guesses, together with those for the email', async () => {
        const member = await forum.addMember();
        for (let round = 0; round < 5; round++) {
            await changePassword(member, 'a guess').expect(401);
            await changeEmail(member, 'guessed@example.org', 'a guess').expect(401);
        }
        await expectRefusal(changePassword(member), 429, 'rate_limited');
        await expectRefusal(changeEmail(member, 'guessed@example.org'), 429, 'rate_limited');
    });
});

describe('changing the email with no mail set up', () => {
    test('holds at once, can be repeated, and ends reset links', async () => {
        const member = await seatMember(forum);
        const token = await createResetToken(member);
        await changeEmail(member, ' Moved@Example.org').expect(200);
        const { body } = await changeEmail(member, 'moved@example.org').expect(200);

        expect(body).toEqual({ ...member.user, email: 'moved@example.org' });
        await member.hear('account.changed');
        await checkResetToken(token).expect(400);
        await logIn(forum, member).expect(401);
        await logIn(forum, { ...member, email: body.email }).expect(200);
    });

    test("takes nobody's address, and nothing comes with one that was given up", async () => {
        const [editor, member] = [await forum.addEditor(), await forum.addMember()];
        const taken = changeEmail(member, editor.email.toUpperCase());
        expect((await expectRefusal(taken, 409, 'conflict')).fields.email.code).toBe('email_taken');

        await changeEmail(editor, 'editor@example.org').expect(200);
        const { body } = await changeEmail(member, editor.email).expect(200);
        expect(body).toMatchObject({ id: member.id, role: 'member' });
        await member.get('/members').expect(403);
    });

    test('is refused once the forum can confirm an address', async () => {
        const member = await forum.addMember();
        settings.smtpUrl = 'smtp://mail.example';
        const { status, body } = await changeEmail(member, 'unconfirmed@example.org');
        settings.smtpUrl = null;
        expect([status, body.error.reason]).toEqual([403, 'needs_confirmation']);
    });
});
