import pg from 'pg';

import { startPostgres } from '../support/postgresCluster.js';
import { spawnForum } from '../support/spawnForum.js';
import { waitUntil } from '../support/waitUntil.js';

test('a new forum starts while another in its cluster is making the members’ role', async () => {
    const cluster = await startPostgres();
    const other = new pg.Client(cluster.url);
    let forum;
    try {
        await other.connect();
        await other.query('BEGIN; CREATE ROLE forum_member; GRANT forum_member TO CURRENT_USER');
        const commitOnceAwaited = async () => {
            await waitUntil(
                async () => (await other.query('SELECT FROM pg_locks WHERE NOT granted')).rowCount
            );
            await other.query('COMMIT');
        };
        [forum] = await Promise.all([spawnForum({ clusterUrl: cluster.url }), commitOnceAwaited()]);

        const member = await forum.addMember();
        expect((await member.get('/account')).status).toBe(200);
    } finally {
        await forum?.dispose();
        await other.end();
        await cluster.dispose();
    }
});
