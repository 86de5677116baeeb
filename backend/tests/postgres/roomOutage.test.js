import {
    connectDevice,
    countFrom,
    draftMessage,
    interruptBurst,
    seatMember,
    readChangedMessages,
} from '../support/devices.js';
import { startPostgres } from '../support/postgresCluster.js';
import { spawnForum } from '../support/spawnForum.js';

let cluster;
let forum;
let otherServer;

beforeAll(async () => {
    cluster = await startPostgres();
    forum = await spawnForum({ clusterUrl: cluster.url });
    otherServer = await spawnForum({ sharing: forum });
}, 180_000);

afterAll(async () => {
    await otherServer.dispose();
    await forum.dispose();
    await cluster.dispose();
});

test('PostgreSQL crashes during a burst: writes are refused, then the room carries on', async () => {
    const member = await seatMember(forum);
    const elsewhere = await connectDevice(otherServer.url, member);
    const devices = await Promise.all(countFrom(1, 10).map(() => connectDevice(forum.url, member)));
    const { sent, unanswered } = await interruptBurst(devices, () => cluster.stop('immediate'));

    const refused = await member.ask('message.send', draftMessage('Into the void'));
    expect(refused.error.code).toBe('unavailable');
    await member.get('/messages').expect(503);
    await expect(connectDevice(forum.url, member)).rejects.toMatchObject({
        data: { code: 'unavailable' },
    });

    await cluster.start();
    for (const draft of unanswered) await member.act('message.send', draft);
    const stored = await readChangedMessages(member);
    expect(stored).toHaveLength(sent.length + unanswered.length);
    for (const { seq, id } of sent) expect(stored[seq - 1].id).toBe(id);

    // The sockets stayed open throughout, and heard each rev once.
    for (const device of [member, elsewhere]) {
        await device.reachRev(stored.length);
        const revs = device.getRoomEvents().map(({ payload }) => payload.rev);
        expect(revs).toEqual(countFrom(1, stored.length));
    }

    // The servers listen to each other again within a few seconds.
    const announcing = setInterval(() => member.delete(`/blocks/${member.id}`).end(() => {}), 200);
    await elsewhere.hear('blocks.changed');
    clearInterval(announcing);
});
