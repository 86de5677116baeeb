import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { settings } from '../../config/settings.js';
import { createClient, describeNewMember } from '../support/clients.js';
import { connectDevice } from '../support/devices.js';
import { expectRefusal, logIn, refresh } from '../support/signInSteps.js';
import { uploadPicture } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

const forum = useForum();

const register = (details) => forum.visitor.post('/auth/register').send(describeNewMember(details));

describe('registering', () => {
    test('gives a member with cleaned contact data, whatever role the body asks for', async () => {
        const details = { email: 'Sara@Example.org ', phone: '٠٥٠ ١٢٣-٤٥٦٧', role: 'editor' };
        const { body } = await register(details).expect(201);

        expect(body.user).toEqual({
            id: expect.any(String),
            email: 'sara@example.org',
            phone: '0501234567',
            displayName: 'Example member',
            avatarUrl: null,
            bio: null,
            role: 'member',
            language: 'system',
            suspended: false,
            createdAt: expect.stringMatching(/Z$/),
        });
        const again = await logIn(forum, describeNewMember({ email: 'sara@example.org' }));
        expect(again.body.user).toEqual(body.user);
    });

    test('names each field that is wrong', async () => {
        const details = { displayName: ' \u200f\u200b ', email: 'a\0@b.org', password: 'short' };
        expect((await expectRefusal(register(details), 400, 'invalid')).fields).toEqual({
            displayName: { code: 'required' },
            email: { code: 'malformed' },
            password: { code: 'too_few_characters', count: 8 },
        });
    });

    test('gives an email to only one of two who ask together', async () => {
        const email = 'wanted@example.org';
        const answers = await Promise.all([register({ email }), register({ email })]);
        const refused = answers.find(({ status }) => status === 409);
        expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
        expect(refused.body.error.fields).toEqual({ email: { code: 'email_taken' } });
    });
});

describe('signing in', () => {
    test('answers a wrong password and an unknown email alike', async () => {
        const member = await forum.addMember();
        const wrong = logIn(forum, { ...member, password: 'another password' });
        const unknown = logIn(forum, { ...member, email: 'nobody@example.org' });
        expect(await expectRefusal(wrong, 401, 'bad_credentials')).toEqual(
            (await unknown).body.error
        );
    });

    test('counts every letter of a long Arabic password, and its spaces', async () => {
        const password = ` ${'ك'.repeat(100)}أ`;
        const member = await forum.addMember({ password });
        await logIn(forum, { ...member, password: password.normalize('NFD') }).expect(200);
        await logIn(forum, { ...member, password: password.replace('أ', 'ب') }).expect(401);
        await logIn(forum, { ...member, password: password.trim() }).expect(401);
    });

    test('takes no other kind of token as an access token', async () => {
        const { refreshToken, accessToken } = await forum.addMember();
        for (const token of [undefined, 'nonsense', refreshToken, `${accessToken}x`]) {
            await expectRefusal(
                createClient(forum.url, token).get('/account'),
                401,
                'unauthenticated'
            );
        }
        await refresh(forum, { refreshToken: accessToken }).expect(401);
    });
});

describe('refreshing', () => {
    test('replaces an access token that has expired', async () => {
        settings.accessTokenTtlSec = 1;
        const member = await forum.addMember();
        settings.accessTokenTtlSec = 900;
        await waitUntil(async () => (await member.get('/account')).status === 401);

        const { body } = await refresh(forum, member).expect(200);
        await createClient(forum.url, body.accessToken).get('/account').expect(200);
    });

    test('takes the old token again until its successor has been used', async () => {
        const member = await forum.addMember();
        const lost = await refresh(forum, member).expect(200);
        const repeated = await refresh(forum, member).expect(200);
        expect(repeated.body.refreshToken).toBe(lost.body.refreshToken);
        expect(repeated.body.refreshToken).not.toBe(member.refreshToken);

        const next = await refresh(forum, repeated.body).expect(200);
        await expectRefusal(refresh(forum, member), 401, 'unauthenticated');
        await refresh(forum, next.body).expect(200);
    });

    test('lets five calls with one token all through', async () => {
        const member = await forum.addMember();
        const answers = await Promise.all(Array.from({ length: 5 }, () => refresh(forum, member)));
        expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(200));
        await refresh(forum, answers[0].body).expect(200);
    });

    test('keeps a sign-in for 90 days from its last use', async () => {
        const member = await forum.addMember();
        const age = (days) =>
            sql`UPDATE sign_ins SET last_used_at = last_used_at - make_interval(days => ${days})
                WHERE member_id = ${member.id}`.execute(getDatabase());

        await age(89);
        const first = await refresh(forum, member).expect(200);
        await age(89);
        const second = await refresh(forum, first.body).expect(200);
        await age(91);
        await refresh(forum, second.body).expect(401);
    });
});

test("signing out ends that sign-in and its socket, and not the member's others", async () => {
    const member = await forum.addMember();
    const other = (await logIn(forum, member)).body;
    const device = await connectDevice(forum.url, member);
    const logOut = () =>
        forum.visitor.post('/auth/logout').send({ refreshToken: member.refreshToken });

    await logOut().expect(204);
    await device.disconnected;
    await member.get('/account').expect(401);
    await refresh(forum, member).expect(401);
    await logOut().expect(204);
    await refresh(forum, other).expect(200);
});

describe('in a browser', () => {
    const toCookieHeader = (response) =>
        response.get('Set-Cookie').map((cookie) => cookie.split(';')[0]);

    const postWith = (cookies, path) =>
        forum.visitor.post(path).set('Cookie', cookies).send({ cookie: true });

    test('the refresh token travels only in a guarded cookie', async () => {
        const response = await register({ cookie: true }).expect(201);
        expect(Object.keys(response.body)).toEqual(['accessToken', 'user']);
        expect(response.get('Set-Cookie')).toEqual([
            expect.stringMatching(/^forum_refresh=.*Path=\/auth;.*HttpOnly; SameSite=Strict$/),
            expect.stringMatching(/^forum_media=.*Path=\/media;.*HttpOnly; SameSite=Strict$/),
            expect.stringMatching(
                /^forum_signed_in=yes;.*Path=\/; Expires=[^;]*; SameSite=Strict$/
            ),
        ]);

        const renewed = await postWith(toCookieHeader(response), '/auth/refresh')
            .set('X-Forwarded-Proto', 'https')
            .expect(200);
        expect(Object.keys(renewed.body)).toEqual(['accessToken']);
        expect(renewed.get('Set-Cookie')).toEqual(Array(3).fill(expect.stringContaining('Secure')));
        // The browser's copies of media last for as long as this cookie stays the same.
        expect(toCookieHeader(renewed)[1]).toBe(toCookieHeader(response)[1]);

        // A script that leaves out `cookie: true` must not be handed the token.
        await forum.visitor
            .post('/auth/refresh')
            .set('Cookie', toCookieHeader(renewed))
            .expect(401);
    });

    test('the media cookie reads media, nothing else, and ends with the sign-in', async () => {
        const response = await register({ cookie: true });
        const cookies = toCookieHeader(response);
        const { url } = await uploadPicture(createClient(forum.url, response.body.accessToken));

        await forum.visitor.get(url).set('Cookie', cookies).expect(200);
        await forum.visitor.post('/media').set('Cookie', cookies).expect(401);
        await forum.visitor.get('/account').set('Cookie', cookies).expect(401);

        const signedOut = await postWith(cookies, '/auth/logout').expect(204);
        expect(toCookieHeader(signedOut)).toEqual([
            'forum_refresh=',
            'forum_media=',
            'forum_signed_in=',
        ]);
        await forum.visitor.get(url).set('Cookie', cookies).expect(401);
    });

    test('a phone gets no cookies', async () => {
        expect((await register()).get('Set-Cookie')).toBeUndefined();
    });
});

describe('with rate limits on', () => {
    beforeAll(() => (settings.rateLimits = true));
    afterAll(() => (settings.rateLimits = false));

    const from = (address, request) => request.set('X-Forwarded-For', address);
    const HALL = '192.0.2.1';

    test("guessing is slowed, and neither the hall nor the member's home is locked out", async () => {
        const [member, neighbour] = [await forum.addMember(), await forum.addMember()];
        const guess = () => from(HALL, logIn(forum, { ...member, password: 'a wrong guess' }));
        for (let attempt = 0; attempt < 10; attempt++) await guess().expect(401);

        const refusal = await expectRefusal(guess(), 429, 'rate_limited');
        expect(refusal.retryAfterMs).toBeGreaterThan(0);
        await from(HALL, logIn(forum, member)).expect(429);
        await from(HALL, logIn(forum, neighbour)).expect(200);
        await from('192.0.2.2', logIn(forum, member)).expect(200);
    });

    test('guessing from many addresses is slowed too', async () => {
        const credentials = describeNewMember();
        const guess = (number) => from(`198.51.100.${number}`, logIn(forum, credentials));
        for (let attempt = 1; attempt <= 50; attempt++) await guess(attempt).expect(401);
        await guess(51).expect(429);
    });

    test('a right password never counts as a guess', async () => {
        const member = await forum.addMember();
        for (let attempt = 0; attempt < 12; attempt++) await logIn(forum, member).expect(200);
    });
});
