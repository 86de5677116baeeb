import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { insertClearing, listClearings } from '../../models/room/clearings.js';
import { finishClearings } from '../../services/room/clearing.js';
import {
    connectDevice,
    countFrom,
    draftPoll,
    seatMember,
    readChangedMessages,
    readHistory,
    uploadFile,
} from '../support/devices.js';
import { runAs } from '../support/runAs.js';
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

    test.each(['dismiss', 'remove'])('of one message are all settled by %s', async (action) => {
        const { id } = await sender.send('Disputed');
        for (const member of [reporter, editor, await forum.addMember()]) {
            await report(member, id).expect(201);
        }
        await resolve((await readReports()).items[1].id, action).expect(204);
        expect(await readReports()).toEqual({ items: [], nextCursor: null, openCount: 0 });
        const { text } = (await readHistory(sender)).items[0];
        expect(text).toBe(action === 'dismiss' ? 'Disputed' : null);
    });

    test('of one message are listed together, with each wording that was reported', async () => {
        const readGroups = async (query) =>
            (await editor.get('/reports/by-message').query(query).expect(200)).body;
        const [other, { id: messageId }] = [await sender.send('Other'), await sender.send('Cruel')];
        await report(reporter, other.id).expect(201);
        await report(reporter, messageId, { note: 'First' }).expect(201);
        await report(editor, messageId).expect(201);
        await sender.act('message.edit', { messageId, text: 'Kind' });
        await report(reporter, messageId).expect(201);
        await sender.act('message.delete', { messageId });
        await report(editor, messageId, { reason: 'spam' }).expect(201);

        const { items, nextCursor, openCount } = await readGroups({ limit: 1 });
        expect(openCount).toBe(5);
        expect(items).toMatchObject([
            {
                messageId,
                reportCount: 4,
                reports: [
                    { reason: 'spam' },
                    {},
                    {},
                    { note: 'First', reporter: { id: reporter.id } },
                ],
                copies: [{ text: 'Cruel' }, { text: 'Kind' }],
                senderEmail: sender.email,
                messageRemoved: true,
            },
        ]);
        const [older] = (await readGroups({ cursor: nextCursor })).items;
        expect(older).toMatchObject({ messageId: other.id, reportCount: 1 });
        await reporter.get('/reports/by-message').expect(403);

        // A report that the editor has not seen outlasts the dismissal.
        const [{ id, reports }] = items;
        await report(reporter, messageId, { note: 'Unseen' }).expect(201);
        const dismissal = { action: 'dismiss', upTo: reports[0].createdAt };
        await editor.post(`/reports/${id}/resolution`).send(dismissal).expect(204);
        const left = (await readGroups()).items;
        expect(left).toMatchObject([
            { reports: [{ note: 'Unseen' }], copies: [{ id: messageId, text: null }] },
            older,
        ]);
        for (const each of left) await resolve(each.id, 'dismiss').expect(204);
    });

    test('of one message by one member stop at three open ones', async () => {
        const { id } = await sender.send('Reported in a flood');
        const file = (number) => report(reporter, id, { note: `Note ${number}` });
        const answers = await Promise.all(countFrom(1, 12).map(file));
        const statuses = answers.map(({ status }) => status);
        expect(statuses.toSorted()).toEqual([201, 201, 201, ...Array(9).fill(409)]);
        expect(answers[statuses.indexOf(409)].body.error.reason).toBe('too_many_reports');
        await file(statuses.indexOf(201) + 1).expect(200);
        const direct = sql`INSERT INTO reports (message_id, reason) VALUES (${id}, 'spam')`;
        await expect(runAs(reporter, direct)).rejects.toThrow('too_many_reports');
        await report(editor, id).expect(201);

        await resolve((await readReports()).items[0].id, 'dismiss').expect(204);
        await file(13).expect(201);
        await resolve((await readReports()).items[0].id, 'dismiss').expect(204);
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

        const [group] = (await editor.get('/reports/by-message')).body.items;
        expect(group.reports).toMatchObject([{ reporter: null, note: null }]);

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

describe("removing all of a member's messages", () => {
    const clear = ({ id }, by = editor) => by.delete(`/members/${id}/messages`);

    test('goes through the log in batches, and takes along all that showed them', async () => {
        const stranger = await seatMember(forum);
        const { url } = await uploadFile(stranger, 'spam.txt');
        const file = await stranger.send({ type: 'file', mediaUrl: url, text: 'Spam' });
        const withdrawn = await stranger.send(draftPoll());
        await Promise.all(countFrom(1, 160).map(() => stranger.send('Spam')));
        const reply = await reporter.send({ text: 'Stop it', replyToId: file.id });
        await reporter.act('message.save', { messageId: file.id });
        await editor.act('message.pin', { messageId: file.id, pinned: true });
        for (const { id } of [file, withdrawn, reply]) await report(editor, id).expect(201);
        await stranger.act('message.delete', { messageId: withdrawn.id });
        await editor.patch(`/members/${stranger.id}`).send({ suspended: true }).expect(200);
        const { rev } = await readHistory(reporter);
        const { openCount } = await readReports();

        const clearing = Promise.all([1, 2].map(() => clear(stranger).expect(204)));
        await reporter.reachRev(rev + 1);
        const meanwhile = await reporter.send('Meanwhile');
        await clearing;
        expect(meanwhile.rev).toBeLessThan(rev + 162);

        await reporter.reachRev(rev + 162);
        const heard = reporter.getRoomEvents().filter(({ payload }) => payload.rev > rev);
        expect(heard.map(({ payload }) => payload.rev)).toEqual(countFrom(rev + 1, 162));
        const missed = await readChangedMessages(reporter, rev);
        expect(missed.filter(({ deletedAt }) => deletedAt)).toHaveLength(161);

        const room = await readHistory(reporter, { withPins: true });
        expect(room.pins).toEqual([]);
        expect(room.items[1]).toMatchObject({ text: 'Stop it', replyTo: { text: null } });
        expect((await readHistory(reporter, { q: 'spam' })).items).toEqual([]);
        expect((await reporter.get('/saved-messages')).text).not.toContain('Spam');
        await editor.get(url).expect(404);
        expect((await readReports()).openCount).toBe(openCount - 2);

        await clear(stranger).expect(204);
        expect((await readHistory(reporter)).rev).toBe(rev + 162);
    });

    test('is taken up after a restart, and spares what was written since', async () => {
        const stranger = await seatMember(forum);
        const spam = await stranger.send('Spam');
        await insertClearing(getDatabase(), { senderId: stranger.id, editorId: editor.id });
        await stranger.send('Sorry');

        await finishClearings();
        await reporter.hear('message.deleted', (removal) => removal.rev > spam.rev);
        const { items } = await readHistory(reporter, { limit: 2 });
        expect(items.map(({ text }) => text)).toEqual(['Sorry', null]);
        expect(await listClearings(getDatabase())).toEqual([]);
    });

    test.each([{ role: 'member' }, { suspended: true }])(
        'stops, and says so, when its editor gets %j',
        async (change) => {
            const [stranger, rash] = [await seatMember(forum), await forum.addEditor()];
            const sent = await Promise.all(countFrom(1, 300).map(() => stranger.send('Kept')));
            const { rev, seq } = sent.at(-1);
            const answer = clear(stranger, rash).then(({ status }) => status);
            await reporter.reachRev(rev + 1);
            await editor.patch(`/members/${rash.id}`).send(change).expect(200);

            expect(await answer).toBe(403);
            const { items } = await readHistory(reporter, { before: seq - 298, limit: 1 });
            expect(items[0].text).toBe('Kept');
            expect(await listClearings(getDatabase())).toEqual([]);
            await editor.patch(`/members/${rash.id}`).send({ role: 'member' }).expect(200);
        }
    );

    test('needs an editor and a member', async () => {
        await clear(sender, reporter).expect(403);
        await clear(sender, sender).expect(403);
        await clear({ id: randomUUID() }).expect(404);
    });

    test("leaves the reports of an editor's own messages to another editor", async () => {
        const accused = await seatMember(forum, {}, forum.addEditor);
        const { id } = await accused.send('Evidence');
        await report(reporter, id).expect(201);
        await clear(accused, accused).expect(204);
        expect((await readReports()).items[0].message).toMatchObject({ id, text: 'Evidence' });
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
