import pLimit from 'p-limit';

import { prepareDataDir } from '../config/dataFolder.js';
import { log } from '../config/log.js';
import { startControl } from '../control/listener.js';
import { HOST_OPERATIONS } from '../services/hostOperations.js';
import { exitWithError } from '../utils/exitWithError.js';
import { checkAddress } from '../utils/listen.js';

import { startHttpServer } from './httpServer.js';
import { openStorage } from './storage.js';

const openAndServe = async (settings) => {
    const { isNew, close } = await openStorage(settings);
    log.info(`${isNew ? 'Created a new forum in' : 'Using the forum in'} ${settings.dataDir}`);
    try {
        const server = await startHttpServer(settings);
        return { ...server, stop: () => server.stop().then(close) };
    } catch (error) {
        await close();
        throw error;
    }
};

/**
 * Runs a forum with the settings that `readSettings` gave, and lets the CLI reach it.
 * Gives `{ url, stop }`.
 */
export const startForum = async (settings) => {
    // Starting, each of the CLI's operations and stopping never overlap.
    const inTurn = pLimit(1);
    let serving;

    // Starting afresh leaves nothing in memory from before the restore.
    const pause = async ({ report, left }) => {
        log.info('Paused for a restore.');
        await serving.stop();
        report('paused');
        await left;
        serving = await openAndServe({ ...settings, port: serving.port }).catch(exitWithError);
    };

    // Before anything is made, so that a start that cannot succeed leaves no empty forum behind.
    await checkAddress(settings);
    await prepareDataDir(settings);
    const stopControl = await startControl(settings.dataDir, (name, input, caller) =>
        inTurn(() =>
            name === 'pause' ? pause(caller) : HOST_OPERATIONS[name](input, caller.report)
        )
    );
    const stop = () =>
        inTurn(async () => {
            await stopControl();
            await serving?.stop();
        });

    try {
        await inTurn(async () => (serving = await openAndServe(settings)));
    } catch (error) {
        await stop();
        throw error;
    }
    return { url: serving.url, stop };
};
