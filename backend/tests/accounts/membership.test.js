import { randomUUID } from 'node:crypto';

import { describeNewMember, SETUP_CODE } from '../support/clients.js';
import { connectDevice, seatMember, readHistory } from '../support/devices.js';
import { expectRefusal, logIn, refresh } from '../support/signInSteps.js';
import { uploadPicture } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();

// The first describe block makes this editor, by the set-up code.
let editor;

const change = (by, member, changes) => by.patch(`/members/${member.id}`).send(changes);

describe('the first editor', () => {
    const claim = (member, code) => member.post('/account/claim-editor').send({ code });
    const needsEditor = async () => (await forum.visitor.get('/forum')).body.needsEditor;

    test('is one member only of those who enter the code, however they type it', async () => {
        const members = [await forum.addMember(), await forum.addMember()];
        expect(await needsEditor()).toBe(true);
        const wrong = await expectRefusal(claim(members[0], 'a guess'), 403, 'forbidden');
        expect(wrong.reason).toBe('wrong_setup_code');

        const typed = ` ${SETUP_CODE.toLowerCase().replaceAll('-', ' ')} `;
        const answers = await Promise.all(members.map((member) => claim(member, typed)));
        expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
        expect(await needsEditor()).toBe(false);
        editor = members[answers.findIndex(({ body }) => body.role === 'editor')];
    });

    test.each([{ role: 'member' }, { suspended: true }])('cannot be given %j', async (changes) => {
        const refusal = await expectRefusal(change(editor, editor, changes), 409, 'conflict');
        expect(refusal.reason).toBe('last_editor');
    });

    test('or a second one remains, when the two demote each other together', async () => {
        const pair = [editor, await forum.addEditor()];
        const answers = await Promise.all([
            change(pair[0], pair[1], { role: 'member' }),
            change(pair[1], pair[0], { role: 'member' }),
        ]);
        expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
        editor = pair[answers.findIndex(({ status }) => status === 200)];
    });
});

describe('the profile', () => {
    test('changes only the fields given, and never the role or email', async () => {
        const member = await forum.addMember({ phone: '+212 600-000000' });
        const changes = { displayName: `${'م'.repeat(39)}😀`, bio: '<b>hi</b>', language: 'ar' };
        await member
            .patch('/account')
            .send({ ...changes, role: 'editor', email: 'other@example.org' })
            .expect(200, { ...member.user, ...changes, phone: '+212600000000' });

        await member.patch('/account').send({ phone: '', bio: null }).expect(200);
        await member.patch('/account').send({}).expect(200);
        await member.patch('/account').send({ displayName: null }).expect(400);
        await member.get('/account').expect({ ...member.user, ...changes, phone: null, bio: null });
    });

    test("takes as avatar only the member's own picture, and lets the old one go", async () => {
        const [member, other] = [await forum.addMember(), await forum.addMember()];
        const { url } = await uploadPicture(member);
        await other.patch('/account').send({ avatarUrl: url }).expect(400);
        await member.patch('/account').send({ avatarUrl: 'https://example.org/a.jpg' }).expect(400);

        await member.patch('/account').send({ avatarUrl: url }).expect(200);
        await other.get(url).expect(200);
        await member.patch('/account').send({ avatarUrl: null }).expect(200);
        await other.get(url).expect(404);
    });
});

test('deleting an account takes effect at once, and leaves its messages with no sender', async () => {
    const member = await seatMember(forum);
    const message = await member.send('Still here afterwards');
    const erase = (password) => member.delete('/account').send({ password });
    await expectRefusal(erase('not the password'), 401, 'bad_credentials');

    await erase(member.password).expect(204);
    await member.disconnected;
    await member.get('/account').expect(401);
    await refresh(forum, member).expect(401);
    const { items } = await readHistory(editor);
    expect(items[0]).toMatchObject({ text: message.text, sender: null, senderId: null });
    await forum.addMember({ email: member.email });
});

describe('an editor', () => {
    test('finds members by name, email or phone, as people type them', async () => {
        const details = {
            displayName: 'عضو آسفي',
            email: 'find_me@example.org',
            phone: '0509876543',
        };
        const member = await forum.addMember(details);
        const find = async (q) =>
            (await editor.get('/members').query({ q }).expect(200)).body.items;

        for (const q of ['اسفي', 'FIND_ME', '٩٨٧ ٦٥']) expect(await find(q)).toEqual([member.user]);
        expect(await find('%')).toEqual([]);
        expect((await editor.get('/members').query({ id: member.id })).body.items).toEqual([
            member.user,
        ]);
        await expectRefusal(member.get('/members'), 403, 'forbidden');
    });

    test('pages through the members with none repeated or skipped', async () => {
        const { items } = (await editor.get('/members')).body;
        const first = (await editor.get('/members?limit=2')).body;
        await forum.addMember();
        const rest = (await editor.get('/members').query({ cursor: first.nextCursor })).body;

        expect([...first.items, ...rest.items]).toEqual(items);
        expect(rest.nextCursor).toBeNull();
        await editor.get('/members?cursor=nonsense').expect(400);
        await editor.get('/members?limit=101').expect(400);
    });

    test('appoints and demotes, which holds at once on an open socket', async () => {
        const [deputy, sender] = [await seatMember(forum), await seatMember(forum)];
        const remove = async () =>
            deputy.ask('message.delete', { messageId: (await sender.send('Example')).id });

        await change(editor, deputy, { role: 'editor' }).expect(200);
        await deputy.hear('account.changed');
        expect((await remove()).ok).toBe(true);

        await change(editor, deputy, { role: 'member' }).expect(200);
        expect((await remove()).error.code).toBe('forbidden');
        await deputy.get('/members').expect(403);
        await change(editor, { id: randomUUID() }, { role: 'editor' }).expect(404);
    });

    test('suspends and restores a member', async () => {
        const member = await seatMember(forum);
        await change(editor, member, { suspended: true }).expect(200);

        await member.disconnected;
        for (const request of [member.get('/news'), logIn(forum, member), refresh(forum, member)]) {
            await expectRefusal(request, 403, 'suspended');
        }
        await expect(connectDevice(forum.url, member)).rejects.toMatchObject({
            data: { code: 'suspended' },
        });

        await change(editor, member, { suspended: false }).expect(200);
        await refresh(forum, member).expect(200);
    });

    test('sets the rules and pauses registration, which visitors can read', async () => {
        const member = await forum.addMember();
        const details = {
            name: 'Example forum',
            rules: 'Be kind.',
            contact: 'forum@example.org',
            registrationOpen: false,
        };
        await member.patch('/forum').send(details).expect(403);
        await editor.patch('/forum').send(details).expect(200);
        await editor
            .patch('/forum')
            .send({ rules: 'Other', expected: { rules: null } })
            .expect(409);

        await forum.visitor
            .get('/forum')
            .expect({ ...details, mailEnabled: false, needsEditor: false, mapsKey: null });
        const attempt = forum.visitor.post('/auth/register').send(describeNewMember());
        expect((await expectRefusal(attempt, 403, 'forbidden')).reason).toBe('registration_closed');
        await logIn(forum, member).expect(200);
        await editor.patch('/forum').send({ registrationOpen: true }).expect(200);
    });
});

describe('the list of members', () => {
    const find = async (query) =>
        (await editor.get('/members').query(query).expect(200)).body.items;

    beforeAll(async () => {
        for (const phone of ['+966598765432', '0598765432', '00966598765432', '+20598765432']) {
            await forum.addMember({ phone });
        }
    });

    const SAUDI = ['+966598765432', '00966598765432', '0598765432'];
    const ALL = ['+20598765432', ...SAUDI];

    test.each([
        ['0598765432', ALL],
        ['٠٥٩ ٨٧٦-٥٤٣٢', ALL],
        ['05987', ALL],
        ['+966598765432', SAUDI],
        ['00966 59 876 5432', SAUDI],
        ['966598765432', SAUDI],
        ['\u200e+٩٦٦ (٠) ٥٩٨٧٦٥٤٣٢', SAUDI],
        ['+966 5987', SAUDI],
        ['+20', ['+20598765432']],
        ['0598765433', []],
        ['+[598765432', []],
    ])('finds %s with or without a country code', async (q, phones) => {
        expect((await find({ q })).map(({ phone }) => phone).sort()).toEqual(phones);
    });

    test('can be narrowed to the suspended', async () => {
        const [kept, suspended] = [await forum.addMember(), await forum.addMember()];
        await change(editor, suspended, { suspended: true }).expect(200);
        const listed = await find({ suspended: true });
        expect(listed[0].id).toBe(suspended.id);
        expect(listed.filter((member) => !member.suspended)).toEqual([]);
        expect((await find({ suspended: false }))[0].id).toBe(kept.id);
    });
});
