import { randomUUID } from 'node:crypto';

import { connectDevice, seatMember, readHistory, uploadFile } from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let sender;
let reporter;
let editor;

beforeAll(async () => {
    sender = await seatMember(forum, { displayName: 'Example sender' });
    reporter = await seatMember(forum, { displayName: 'Example reporter' });
    editor = await seatMember(forum, {}, forum.addEditor);
});

const report = (member, messageId, details) =>
    member.post('/reports').send({ messageId, reason: 'harassment', ...details });
const readReports = async (member = editor) => (await member.get('/reports').expect(200)).body;
const resolve = (id, action, member = editor) =>
    member.post(`/reports/${id}/resolution`).send({ action });

describe('reports', () => {
    test('keep a copy, file included, for editors until they are resolved', async () => {
        const { url } = await uploadFile(sender, 'evidence.txt');
        const message = await sender.send({ type: 'file', mediaUrl: url, text: 'Unkind words' });
        const filed = await Promise.all(
            [1, 2].map(() => report(reporter, message.id, { note: 'Again' }))
        );
        expect(filed.map(({ status }) => status).sort()).toEqual([200, 201]);
        await editor.hear('reports.changed');
        await sender.act('message.delete', { messageId: message.id });

        const { items, openCount } = await readReports();
        expect(openCount).toBe(1);
        expect(items).toMatchObject([
            {
                reason: 'harassment',
                note: 'Again',
                senderEmail: sender.email,
                reporter: { id: reporter.id, displayName: 'Example reporter' },
                message: {
                    id: message.id,
                    text: 'Unkind words',
                    mediaUrl: url,
                    senderId: sender.id,
                    deletedAt: null,
                },
                messageRemoved: true,
            },
        ]);
        await editor.get(url).expect(200);
        await reporter.get(url).expect(404);
        await sender.get(url).expect(404);
        expect(sender.heard.map(({ event }) => event)).not.toContain('reports.changed');

        await resolve(items[0].id, 'remove').expect(204);
        await resolve(items[0].id, 'remove').expect(404);
        await editor.get(url).expect(404);
    });

    test('dismissing settles one report, and removing settles all of that message', async () => {
        const { id } = await sender.send('Disputed');
        for (const member of [reporter, editor, await forum.addMember()]) {
            await report(member, id).expect(201);
        }
        const { items } = await readReports();

        await resolve(items[0].id, 'dismiss').expect(204);
        expect((await readReports()).openCount).toBe(2);
        expect((await readHistory(sender)).items[0].text).toBe('Disputed');

        await resolve(items[1].id, 'remove').expect(204);
        expect(await readReports()).toEqual({ items: [], nextCursor: null, openCount: 0 });
        await sender.hear('message.deleted', (payload) => payload.id === id);
    });

    test('by one member count again with another reason or note, and once when replayed', async () => {
        const { id } = await sender.send('Worse than it seemed');
        const versions = [
            { reason: 'spam', note: null },
            { reason: 'harassment', note: null },
            { reason: 'harassment', note: 'It is a threat' },
        ];
        for (const status of [201, 200]) {
            for (const details of versions) await report(reporter, id, details).expect(status);
        }

        const { items } = await readReports();
        expect(items.toReversed()).toMatchObject(versions);
        await resolve(items[0].id, 'remove').expect(204);
    });

    test('an editor who is reported does not learn by whom, and leaves it to any other editor', async () => {
        const { id } = await editor.send('From an editor');
        await report(reporter, id, { note: 'It was aimed at me' }).expect(201);

        const [own] = (await readReports()).items;
        expect(own).toMatchObject({ reporter: null, note: null, needsOtherEditor: false });

        const colleague = await forum.addEditor();
        expect((await readReports(colleague)).items).toMatchObject([
            { reporter: { id: reporter.id }, needsOtherEditor: false },
        ]);
        expect((await readReports()).items[0].needsOtherEditor).toBe(true);
        for (const action of ['dismiss', 'remove']) {
            const { body } = await resolve(own.id, action).expect(403);
            expect(body.error.reason).toBe('needs_other_editor');
        }

        const watcher = await connectDevice(forum.url, editor);
        await editor.patch(`/members/${colleague.id}`).send({ suspended: true }).expect(200);
        await watcher.hear('reports.changed');
        await resolve(own.id, 'dismiss').expect(204);
    });

    test('outlast the accounts of both sides', async () => {
        const [author, witness] = [await seatMember(forum), await forum.addMember()];
        await report(witness, (await author.send('Parting words')).id).expect(201);
        const watcher = await connectDevice(forum.url, editor);
        for (const { password, delete: erase } of [author, witness]) {
            await erase('/account').send({ password }).expect(204);
        }
        await watcher.hear('reports.changed');
        expect((await readReports()).items).toMatchObject([
            { reporter: null, senderEmail: null, message: { text: 'Parting words', sender: null } },
        ]);
    });

    test('of a message that is removed already name its sender and time, with no copy', async () => {
        const { id, createdAt } = await sender.send('Soon gone');
        await sender.act('message.delete', { messageId: id });
        await report(reporter, id).expect(201);
        await report(reporter, id).expect(200);

        const [late] = (await readReports()).items;
        expect(late).toMatchObject({
            reason: 'harassment',
            message: { id, createdAt, senderId: sender.id, deletedAt: expect.any(String) },
            messageRemoved: true,
        });
        expect(JSON.stringify(late)).not.toContain('Soon gone');
        await resolve(late.id, 'dismiss').expect(204);
    });

    test('need a message and a reason, and an editor to read or resolve them', async () => {
        const { id } = await sender.send('Example');
        await report(reporter, id, { reason: 'boring' }).expect(400);
        await report(reporter, randomUUID()).expect(404);

        await reporter.get('/reports').expect(403);
        await resolve((await readReports()).items[0].id, 'dismiss', reporter).expect(403);
    });
});

describe('blocks', () => {
    const readBlocks = async (member) => (await member.get('/blocks').expect(200)).body.items;

    test("are the blocker's alone, and keep those messages out of the unread count", async () => {
        const blocker = await seatMember(forum);
        await sender.send('Unwanted');
        await blocker.put(`/blocks/${sender.id}`).expect(204);
        await blocker.put(`/blocks/${sender.id}`).expect(204);

        await blocker.hear('blocks.changed');
        expect(await readBlocks(blocker)).toEqual([
            { id: sender.id, displayName: 'Example sender', avatarUrl: null, isEditor: false },
        ]);
        expect(await readBlocks(sender)).toEqual([]);
        expect((await readHistory(blocker)).unreadCount).toBe(0);

        const { version } = (await blocker.get('/blocks?known=none')).body;
        await blocker.get(`/blocks?known=${version}`).expect(204);

        await blocker.delete(`/blocks/${sender.id}`).expect(204);
        await blocker.get(`/blocks?known=${version}`).expect(200);
        expect(await readBlocks(blocker)).toEqual([]);
        expect((await readHistory(blocker)).unreadCount).toBe(1);
    });

    test('need another member', async () => {
        await reporter.put(`/blocks/${reporter.id}`).expect(400);
        await reporter.put(`/blocks/${randomUUID()}`).expect(404);
    });
});

describe('an open socket', () => {
    const setMembership = ({ id }, change) =>
        editor.patch(`/members/${id}`).send(change).expect(200);

    test('closes on suspension, and opens again once the member is restored', async () => {
        const member = await seatMember(forum);
        await setMembership(member, { suspended: true });
        expect(await member.disconnected).toBe('io server disconnect');
        await expect(connectDevice(forum.url, member)).rejects.toMatchObject({
            data: { code: 'suspended' },
        });

        await setMembership(member, { suspended: false });
        const device = await connectDevice(forum.url, member);
        expect((await device.send('Back')).senderId).toBe(member.id);
    });

    test("closes on sign-out, while the member's other sign-ins stay", async () => {
        const member = await seatMember(forum);
        const { email, password, refreshToken } = member;
        const { body } = await forum.visitor.post('/auth/login').send({ email, password });
        const otherDevice = await connectDevice(forum.url, body);

        await forum.visitor.post('/auth/logout').send({ refreshToken }).expect(204);
        expect(await member.disconnected).toBe('io server disconnect');
        expect((await otherDevice.send('Still here')).senderId).toBe(member.id);
    });

    test("gains and loses an editor's rights at once", async () => {
        const member = await seatMember(forum);
        const [first, second] = [await sender.send('One'), await sender.send('Two')];

        await setMembership(member, { role: 'editor' });
        await member.act('message.delete', { messageId: first.id });
        await setMembership(member, { role: 'member' });
        const refused = await member.ask('message.delete', { messageId: second.id });
        expect(refused.error.code).toBe('forbidden');
    });
});
