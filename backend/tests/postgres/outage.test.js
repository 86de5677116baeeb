import { connectDevice, draftMessage, seatMember, readHistory } from '../support/devices.js';
import { startPostgres } from '../support/postgresCluster.js';
import { runCli } from '../support/runCli.js';
import { runServer } from '../support/serverProcess.js';
import { expectRefusal, refresh } from '../support/signInSteps.js';
import { spawnForum } from '../support/spawnForum.js';
import { createStorage } from '../support/testData.js';
import { waitUntil } from '../support/waitUntil.js';

let cluster;

beforeAll(async () => {
    cluster = await startPostgres();
});

afterAll(() => cluster.dispose());

test('three servers start together on an empty database and folder', async () => {
    const { env, dispose } = await createStorage(cluster.url);
    let output = '';
    const start = () => runServer({ ...env, PORT: '0' }, { onOutput: (text) => (output += text) });
    const servers = await Promise.all([start(), start(), start()]);

    expect(await Promise.all(servers.map(({ end }) => end('SIGTERM')))).toEqual([0, 0, 0]);
    expect(output.match(/Created a new forum/g)).toHaveLength(1);
    expect(new Set(output.match(/set-up code: \S+/g)).size).toBe(1);
    await dispose();
});

describe('while PostgreSQL is away', () => {
    let forum;

    beforeAll(async () => {
        forum = await spawnForum({ clusterUrl: cluster.url });
    });

    afterAll(() => forum.dispose());

    test.each(['fast', 'immediate'])('after a %s shutdown, nothing is lost', async (mode) => {
        const member = await seatMember(forum);
        const drafts = [];
        let stopping;
        let answer;
        do {
            drafts.push(draftMessage(`${mode} ${drafts.length}`));
            answer = await member.ask('message.send', drafts.at(-1));
            if (drafts.length === 5) stopping = cluster.stop(mode);
        } while (answer.ok);
        await stopping;

        expect(answer.error.code).toBe('unavailable');
        for (const request of [member.get('/account'), refresh(forum, member)]) {
            await expectRefusal(request, 503, 'unavailable');
        }
        await forum.visitor.get('/health').expect(503);
        await expect(connectDevice(forum.url, member)).rejects.toMatchObject({
            data: { code: 'unavailable' },
        });

        await cluster.start();
        await waitUntil(() => forum.visitor.get('/health').expect(200));
        const { message } = await waitUntil(() => member.act('message.send', drafts.at(-1)));
        await member.hear('message.created', ({ id }) => id === message.id);
        const { items } = await readHistory(member, { mine: true, limit: 100 });
        expect(items.map(({ text }) => text).reverse()).toEqual(drafts.map(({ text }) => text));
    });

    test('a server that is starting says so in one line', async () => {
        await cluster.stop();
        const { code, stderr } = await runCli({ ...forum.env, PORT: '0' });
        await cluster.start();
        expect(stderr).toMatch(/^Cannot open the database at DATABASE_URL: .*ECONNREFUSED.*\n$/);
        expect(code).toBe(1);
    });
});
