import { randomUUID } from 'node:crypto';

import { announceGathering } from '../content/helpers.js';
import { askForMedia, createUpload, readOffset, sendBytes } from '../media/tus.js';
import { createClient } from '../support/clients.js';
import {
    connectDevice,
    countFrom,
    draftPoll,
    interruptBurst,
    seatMember,
    readChangedMessages,
    readHistory,
    uploadFile,
} from '../support/devices.js';
import { createInbox } from '../support/inbox.js';
import { spawnForum } from '../support/spawnForum.js';
import { drawPicture, uploadPicture } from '../support/uploads.js';
import { waitUntil } from '../support/waitUntil.js';

const inbox = createInbox();

let east;
let west;
let eastern;
let western;

beforeAll(async () => {
    const env = { PUBLIC_URL: 'http://forum.example.org', SMTP_URL: await inbox.open() };
    east = await spawnForum({ env });
    west = await spawnForum({ sharing: east });
    eastern = await seatMember(east, {}, east.addEditor);
    western = await seatMember(west);
});

afterAll(async () => {
    await west.dispose();
    await east.dispose();
    await inbox.close();
});

const getRevs = (device) => device.getRoomEvents().map(({ payload }) => payload.rev);
// The first rev appointed the editor, before any device was connected.
const countHeardRevs = (last) => countFrom(2, last - 1);

test('an upload goes on at the other server, and asking both gives one Media', async () => {
    const picture = await drawPicture().png().toBuffer();
    const moved = createClient(west.url, eastern.accessToken);
    const id = await createUpload(eastern, picture.length);
    await sendBytes(eastern, id, 0, picture.subarray(0, 50)).expect(204);

    await sendBytes(moved, id, await readOffset(moved, id), picture.subarray(50)).expect(204);

    const [one, other] = await Promise.all(
        [eastern, moved].map((client) => askForMedia(client, id, 'image').expect(201))
    );
    expect(one.body).toEqual(other.body);
});

test('members on either server see one room in one order', async () => {
    const { id: messageId, poll } = await eastern.send(draftPoll());
    const chatter = async (member, round) => {
        await member.send(round % 2 ? 'Short' : 'طويل '.repeat(800));
        await member.act('poll.vote', { messageId, optionIds: [poll.options[round % 3].id] });
        await member
            .patch('/account')
            .send({ displayName: `Example ${round}` })
            .expect(200);
    };
    await Promise.all(countFrom(1, 30).flatMap((n) => [chatter(eastern, n), chatter(western, n)]));

    const { rev } = await readHistory(western);
    await Promise.all([eastern.reachRev(rev), western.reachRev(rev)]);
    expect(getRevs(eastern)).toEqual(countHeardRevs(rev));
    const outline = (device) =>
        device.getRoomEvents().map(({ event, payload }) => [event, payload.id, payload.rev]);
    expect(outline(western)).toEqual(outline(eastern));
});

test('a device on the other server hears its member’s choice just before the totals', async () => {
    const { id: messageId, poll } = await eastern.send(draftPoll());
    const otherDevice = await connectDevice(east.url, western);
    for (const round of countFrom(0, 10)) {
        const optionIds = [poll.options[round % 3].id];
        const { rev } = await western.act('poll.vote', { messageId, optionIds });
        await otherDevice.reachRev(rev);
        expect(otherDevice.heard.slice(-2)).toMatchObject([
            { event: 'choice.changed', payload: { rev, myOptionIds: optionIds } },
            { event: 'poll.updated', payload: { rev } },
        ]);
    }
    expect(eastern.heard).not.toContainEqual({
        event: 'choice.changed',
        payload: expect.objectContaining({ messageId }),
    });
});

test('files, and events for one member, cross to the other server', async () => {
    const { url } = await uploadFile(eastern, 'minutes.txt');
    const { id: messageId } = await eastern.send({ type: 'file', mediaUrl: url });
    await western.get(url).expect(200);

    const otherDevice = await connectDevice(east.url, western);
    await western.act('message.save', { messageId });
    expect(await otherDevice.hear('saved.changed')).toEqual({ messageId, saved: true });
    await western.post('/reports').send({ messageId, reason: 'spam' }).expect(201);
    await eastern.hear('reports.changed');
});

test('a sign-out or a suspension on one server closes sockets on both', async () => {
    const ends = [
        ({ refreshToken }) => east.visitor.post('/auth/logout').send({ refreshToken }).expect(204),
        ({ id }) => eastern.patch(`/members/${id}`).send({ suspended: true }).expect(200),
    ];
    for (const end of ends) {
        const member = await seatMember(west);
        const otherDevice = await connectDevice(east.url, member);
        await end(member);
        expect(await member.disconnected).toBe('io server disconnect');
        expect(await otherDevice.disconnected).toBe('io server disconnect');
    }
});

test('a scheduled item is announced once, also if the server that took it has restarted', async () => {
    const imageUrls = [(await uploadPicture(eastern)).url];
    const publish = async (url, publishAt) => {
        const request = createClient(url, eastern.accessToken).post('/news');
        const item = { title: 'Title', body: 'Body', imageUrls, publishAt };
        return (await request.send(item).expect(201)).body.id;
    };
    const listener = await connectDevice(east.url, western);
    const earlier = await publish(west.url, new Date(Date.now() + 1000));
    await west.restart();
    await waitUntil(() => western.get(`/news/${earlier}`).expect(200));
    const devices = [listener, await connectDevice(west.url, western)];

    const publishAt = new Date(Date.now() + 1000);
    const due = await Promise.all(countFrom(1, 5).map(() => publish(west.url, publishAt)));
    // Each server looks once a second, so both have looked again by the time of this one.
    const last = await publish(east.url, new Date(Date.now() + 3000));

    for (const device of devices) {
        await device.hear('news.changed', ({ id }) => id === last);
        const heard = device.heard.map(({ payload }) => payload.id);
        expect(heard.filter((id) => due.includes(id)).sort()).toEqual(due.sort());
    }
    await listener.hear('news.changed', ({ id }) => id === earlier);
});

test('when one dies, the other misses nothing and its members catch up there', async () => {
    const { rev: since } = await readHistory(eastern);
    const member = await east.addMember();
    const devices = await Promise.all(countFrom(1, 10).map(() => connectDevice(west.url, member)));
    const { sent, unanswered } = await interruptBurst(devices, west.kill);

    const moved = await connectDevice(east.url, member);
    for (const draft of unanswered) await moved.act('message.send', draft);
    const caughtUp = await readChangedMessages(member, since);
    expect(caughtUp.map(({ clientId }) => clientId).sort()).toEqual(
        [...sent, ...unanswered].map(({ clientId }) => clientId).sort()
    );

    const { rev } = caughtUp.at(-1);
    await eastern.reachRev(rev);
    expect(getRevs(eastern)).toEqual(countHeardRevs(rev));
});

test('each member gets the mail of a cancellation once, with both servers sending', async () => {
    await west.restart();
    const editor = await east.addEditor();
    const { id: gatheringId, startsAt: fireAt } = await announceGathering(editor);
    const members = await Promise.all(countFrom(1, 20).map(() => west.addMember()));
    for (const member of members) {
        await member
            .put(`/reminders/${randomUUID()}`)
            .send({ gatheringId, fireAt, repeat: 'none', timeZone: 'UTC' })
            .expect(200);
    }

    await editor.patch(`/gatherings/${gatheringId}`).send({ status: 'cancelled' }).expect(200);
    await waitUntil(() => members.every(({ email }) => inbox.listTo(email).length > 0));
    await Promise.all([east.stop(), west.stop()]);
    expect(inbox.received).toHaveLength(members.length);
});
