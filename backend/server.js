import { log } from './config/log.js';
import { loadSettings } from './config/settings.js';
import { exitWithError } from './utils/exitWithError.js';

const stopRequested = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
});

// One stray failure must not take the room away from everyone else.
process.on('unhandledRejection', (error) => log.error(error?.stack ?? error));

// Nor must a log that cannot be written, on a full disk or down a closed pipe.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

try {
    // A wrong setting is named at once, before the rest of the server loads.
    const settings = loadSettings();
    const { startForum } = await import('./lifecycle/supervisor.js');
    const forum = await startForum(settings);
    await stopRequested;
    await forum.stop();
    log.info('Stopped.');
    process.exit(0);
} catch (error) {
    exitWithError(error);
}
