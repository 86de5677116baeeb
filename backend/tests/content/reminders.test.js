import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { connectDevice } from '../support/devices.js';
import { runAs } from '../support/runAs.js';
import { useStaffedForum } from '../support/useForum.js';

import { announceGathering, describeGathering, inHours } from './helpers.js';

const { forum, editor, member } = useStaffedForum();

beforeEach(() => sql`DELETE FROM reminders`.execute(getDatabase()));

describe('reminders', () => {
    const FIELDS = {
        title: 'Call',
        note: 'Private',
        fireAt: inHours(-24),
        repeat: 'weekly',
        timeZone: 'Africa/Cairo',
    };
    const put = (id, fields, owner = member) =>
        owner.put(`/reminders/${id}`).send({ ...FIELDS, ...fields });
    const read = async (path, owner = member) => (await owner.get(path).expect(200)).body;
    const list = async (owner) => (await read('/reminders', owner)).items;

    test("one that was made offline is accepted, and only its member's devices hear of it", async () => {
        const devices = await Promise.all(
            [member, editor].map((one) => connectDevice(forum.url, one))
        );
        const id = randomUUID();

        const { body } = await put(id).expect(200);
        await put(id, { note: null }).expect(200, { ...body, note: null });

        expect(body).toEqual({
            ...FIELDS,
            id,
            userId: member.id,
            gatheringId: null,
            leadMinutes: null,
            gatheringCancelled: false,
            localNotificationId: id,
            createdAt: expect.any(String),
        });
        expect(await list()).toEqual([{ ...body, note: null }]);
        await devices[0].hear('reminders.changed');
        await announceGathering(editor);
        await devices[1].hear('gathering.changed');
        expect(devices[1].heard).toHaveLength(1);
        devices.forEach(({ socket }) => socket.close());
    });

    test('a deleted one never comes back, even if the delete arrives first', async () => {
        const [known, unknown] = [randomUUID(), randomUUID()];
        await put(known).expect(200);

        for (const id of [known, unknown, known]) {
            await member.delete(`/reminders/${id}`).expect(204);
            await put(id).expect(409);
        }

        expect(await list()).toEqual([]);
        const { rows } = await runAs(member, sql`SELECT DISTINCT title, note FROM reminders`);
        expect(rows).toEqual([{ title: null, note: null }]);
    });

    test('a lead time follows its gathering, a custom time stays, and both show a cancellation', async () => {
        const gathering = await announceGathering(editor);
        const linked = { gatheringId: gathering.id, fireAt: inHours(47) };
        await put(randomUUID(), { ...linked, leadMinutes: 60 }).expect(200);
        await put(randomUUID(), linked).expect(200);

        // Also into the past, which tells a device to fire it at once.
        await editor.patch(`/gatherings/${gathering.id}`).send(describeGathering(0.5)).expect(200);
        expect(await list()).toMatchObject([{ fireAt: inHours(47) }, { fireAt: inHours(-0.5) }]);
        const { version } = await read('/reminders?known=none');
        await member.get(`/reminders?known=${version}`).expect(204);

        await editor
            .patch(`/gatherings/${gathering.id}`)
            .send({ ...describeGathering(72), status: 'cancelled' })
            .expect(200);

        const { items, nextCursor } = await read(`/reminders?limit=1&known=${version}`);
        expect([...items, ...(await read(`/reminders?cursor=${nextCursor}`)).items]).toMatchObject([
            { fireAt: inHours(47), gatheringCancelled: true },
            { fireAt: inHours(71), gatheringCancelled: true },
        ]);
    });

    test.each([
        ['timeZone', { timeZone: 'Mars/Olympus' }],
        ['gatheringId', { gatheringId: randomUUID() }],
        ['gatheringId', { leadMinutes: 15 }],
    ])('a bad %s is named', async (name, fields) => {
        const { body } = await put(randomUUID(), fields).expect(400);

        expect(Object.keys(body.error.fields)).toEqual([name]);
    });

    test("not even an editor reaches a member's, by the API or with SQL", async () => {
        const { body: reminder } = await put(randomUUID()).expect(200);

        await put(reminder.id, { title: 'Mine' }, editor).expect(403);
        await editor.delete(`/reminders/${reminder.id}`).expect(403);
        await runAs(editor, sql`UPDATE reminders SET title = 'Mine'`);
        await expect(
            runAs(
                editor,
                sql`INSERT INTO reminders (id, member_id, deleted) VALUES (${randomUUID()}, ${member.id}, true)`
            )
        ).rejects.toMatchObject({ code: '42501' });

        expect((await runAs(editor, sql`SELECT id FROM reminders`)).rows).toEqual([]);
        expect(await list(editor)).toEqual([]);
        expect(await list(member)).toEqual([reminder]);
    });
});

describe('device tokens', () => {
    const register = (owner, token) =>
        owner.put('/device-token').send({ token, platform: 'ios' }).expect(204);
    const readTokens = () =>
        getDatabase().selectFrom('deviceTokens').select(['token', 'memberId']).execute();

    test('a token is replaced, moves with its phone, and ends with its sign-in', async () => {
        const next = await forum.addMember();
        await register(member, 'old');
        await register(member, 'phone');
        await register(next, 'phone');
        expect(await readTokens()).toEqual([{ token: 'phone', memberId: next.id }]);
        await expect(runAs(editor, sql`SELECT token FROM device_tokens`)).rejects.toMatchObject({
            code: '42501',
        });

        await forum.visitor
            .post('/auth/logout')
            .send({ refreshToken: next.refreshToken })
            .expect(204);

        expect(await readTokens()).toEqual([]);
    });

    test('deleting an account removes its tokens and reminders', async () => {
        const leaver = await forum.addMember();
        await register(leaver, 'phone');
        await leaver.delete(`/reminders/${randomUUID()}`).expect(204);

        await leaver.delete('/account').send({ password: leaver.password }).expect(204);

        expect(await readTokens()).toEqual([]);
        expect(await getDatabase().selectFrom('reminders').select('id').execute()).toEqual([]);
    });
});
