import { fileURLToPath } from 'node:url';

import { sql } from 'kysely';

import { asServer, getDatabase } from '../../config/database.js';
import { createClient, describeNewMember, SETUP_CODE } from '../support/clients.js';
import { connectDevice } from '../support/devices.js';
import { runAs } from '../support/runAs.js';
import { runCli } from '../support/runCli.js';
import { useForum } from '../support/useForum.js';

const PUBLIC_URL = 'https://forum.example.org';
const WEB_DIR = fileURLToPath(new URL('../../../frontend/public', import.meta.url));

const forum = useForum({ PUBLIC_URL, WEB_DIR, RATE_LIMITS: 'on' });

let editor;
let member;

const register = (details) => forum.visitor.post('/auth/register').send(describeNewMember(details));
const check = (invitation) => forum.visitor.post('/invitations/check').send({ invitation });
const invite = async (terms) => (await editor.post('/invitations').send(terms).expect(201)).body;
const listInvitations = async () => (await editor.get('/invitations').expect(200)).body.items;
const countUses = async ({ id }) => (await listInvitations()).find((each) => each.id === id).uses;
const findReason = async (request) => (await request.expect(403)).body.error.reason;

test('a host closes a new forum before anyone can join, and enters with the set-up code', async () => {
    expect((await forum.visitor.get('/forum')).body.registrationOpen).toBe(true);
    const { code, stdout } = await runCli(forum.env, 'invitation-only');
    expect([code, stdout]).toEqual([0, expect.stringContaining('Accounts so far: 0.')]);
    expect(await findReason(register())).toBe('registration_closed');

    const { body } = await register({ setupCode: SETUP_CODE }).expect(201);
    editor = { ...body, ...createClient(forum.url, body.accessToken), id: body.user.id };
    member = await forum.addMember({ invitation: (await invite()).code });
    expect(member.user.role).toBe('member');
});

describe('an invitation', () => {
    test('is taken as people type or paste it, and editors see it used', async () => {
        const device = await connectDevice(forum.url, editor);
        const invitation = await invite();
        const { code, url } = invitation;
        expect(url).toBe(`${PUBLIC_URL}/app/register#invitation=${code}`);
        await editor.post('/invitations').send({ id: invitation.id }).expect(200, invitation);
        expect(await listInvitations()).toContainEqual(invitation);

        const typed = `\u200f ${code.toLowerCase().replaceAll('-', ' ')}\n`;
        for (const text of [
            typed,
            `انضم إلينا: ${url.replace('#', '?fbclid=1#')} أهلًا`,
            `${url}.`,
        ]) {
            await check(text).expect(204);
        }
        expect(await countUses(invitation)).toBe(0);
        device.heard.length = 0;
        await register({ invitation: typed }).expect(201);
        expect(await device.hear('invitations.changed')).toEqual({});
        expect(await countUses(invitation)).toBe(1);
    });

    test('that no longer works says why, and blocks nobody once registration is open', async () => {
        const expiresAt = new Date(Date.now() + 60_000).toISOString();
        const [expired, usedUp, revoked] = [
            await invite({ expiresAt }),
            await invite({ maxUses: 1 }),
            await invite(),
        ];
        await check(expired.code).expect(204);
        await sql`UPDATE invitations SET expires_at = now() WHERE id = ${expired.id}`.execute(
            getDatabase()
        );
        await register({ invitation: usedUp.code }).expect(201);
        await editor.delete(`/invitations/${revoked.id}`).expect(204);
        await editor.delete(`/invitations/${revoked.id}`).expect(204);
        await editor.delete(`/invitations/${member.id}`).expect(404);
        expect(await listInvitations()).not.toContainEqual(revoked);

        const stale = [
            [expired.code, 'invitation_expired'],
            [usedUp.code, 'invitation_used_up'],
            [revoked.code, 'invitation_revoked'],
            [`\0%${'x'.repeat(900)}`, 'invitation_unknown'],
        ];
        for (const [invitation, reason] of stale) {
            expect(await findReason(check(invitation))).toBe(reason);
            expect(await findReason(register({ invitation }))).toBe(reason);
        }
        for (const invitation of ['', null, 7, [expired.code]]) {
            expect(await findReason(register({ invitation }))).toBe('registration_closed');
        }

        await editor.patch('/forum').send({ registrationOpen: true }).expect(200);
        for (const [invitation] of stale) await register({ invitation }).expect(201);
        await editor.patch('/forum').send({ registrationOpen: false }).expect(200);
        expect(await countUses(usedUp)).toBe(1);
    });

    test('is not spent by a registration that fails', async () => {
        const { code: invitation } = await invite({ maxUses: 1 });
        await register({ invitation, email: member.email }).expect(409);
        await register({ invitation, password: 'short' }).expect(400);
        await register({ invitation }).expect(201);
    });

    test('for 100 lets in exactly 100 of a hall that registers at once from one address', async () => {
        const invitation = await invite({ maxUses: 100 });
        const join = async () => {
            const { status } = await check(invitation.code);
            expect([204, 403]).toContain(status);
            return (await register({ invitation: invitation.code })).status;
        };
        const statuses = await Promise.all(Array.from({ length: 105 }, join));
        expect(statuses.sort()).toEqual([...Array(100).fill(201), ...Array(5).fill(403)]);
        expect(await countUses(invitation)).toBe(100);
    }, 120_000);

    test.each([
        { maxUses: 0 },
        { maxUses: 1.5 },
        { maxUses: 10_001 },
        { expiresAt: '2020-01-01T00:00:00Z' },
    ])('cannot have %j', (terms) => editor.post('/invitations').send(terms).expect(400));

    test('is for editors alone, in the routes and in the database', async () => {
        const { id } = await invite();
        await forum.visitor.get('/invitations').expect(401);
        await member.get('/invitations').expect(403);
        await member.post('/invitations').expect(403);
        await member.delete(`/invitations/${id}`).expect(403);

        const run = (caller, text) => runAs(caller, sql.raw(text));
        expect((await run(member, 'SELECT code FROM invitations')).rows).toEqual([]);
        for (const text of [
            'UPDATE invitations SET revoked = true',
            "UPDATE forum SET name = 'x'",
        ]) {
            expect((await run(member, text)).numAffectedRows).toBe(0n);
        }
        for (const [caller, text] of [
            [member, "INSERT INTO invitations (code) VALUES ('MINE')"],
            [editor, 'UPDATE invitations SET uses = 0'],
            [editor, 'UPDATE invitations SET revoked = false'],
            [editor, 'DELETE FROM invitations'],
        ]) {
            await expect(run(caller, text)).rejects.toMatchObject({ code: '42501' });
        }
    });
});

test("the forum's name is text in the page, its preview and the manifest, until it is taken away", async () => {
    const readPage = async (url) => (await forum.visitor.get(url).expect(200)).text;
    const readManifest = async () => (await forum.visitor.get('/manifest.json').expect(200)).body;
    const [unnamedPage, unnamedManifest] = [await readPage('/'), await readManifest()];
    expect(unnamedPage).toContain('og:title" content="Youth Forum · منتدى الشباب"');
    expect(unnamedManifest.short_name).toBe('Youth Forum');

    const name = 'شباب "آسفي" </title><b> $& {{x}}';
    await member.patch('/forum').send({ name }).expect(403);
    await editor
        .patch('/forum')
        .send({ name: 'x'.repeat(61) })
        .expect(400);
    await editor
        .patch('/forum')
        .send({ name: ` ${name}\r\n` })
        .expect(200);
    expect((await forum.visitor.get('/forum')).body.name).toBe(name);
    expect(await readManifest()).toEqual({ ...unnamedManifest, name, short_name: name });

    const page = await readPage('/');
    const escaped = 'شباب &quot;آسفي&quot; &lt;/title&gt;&lt;b&gt; $&amp; {{x}}';
    expect(page).toContain(`<title>${escaped}</title>`);
    expect(page).toContain(`<meta property="og:title" content="${escaped}" />`);
    expect(page).toContain(`<meta property="og:image" content="${PUBLIC_URL}/icon-512.png" />`);
    expect(await readPage(`/app/news/${member.id}`)).toBe(page);

    await asServer(async (db) => {
        await sql`LOCK TABLE forum`.execute(db);
        expect(await readPage('/')).toBe(unnamedPage);
    });

    await editor.patch('/forum').send({ name: '' }).expect(200);
    expect([await readPage('/'), await readManifest()]).toEqual([unnamedPage, unnamedManifest]);
});
