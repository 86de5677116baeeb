// Usage: node scripts/withPostgres.js COMMAND [ARGUMENT...]
// Runs the command with TEST_DATABASE_URL naming a throw-away PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPostgres } from '../backend/tests/support/postgresCluster.js';

const [command, ...args] = process.argv.slice(2);
if (!command) {
    console.error('Usage: node scripts/withPostgres.js COMMAND [ARGUMENT...]');
    process.exit(2);
}

const cluster = await startPostgres();
try {
    const child = spawn(command, args, {
        stdio: 'inherit',
        env: { ...process.env, TEST_DATABASE_URL: cluster.url },
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
    const [exitCode] = await once(child, 'exit');
    process.exitCode = exitCode ?? 1;
} finally {
    await cluster.dispose();
}
