// The server and the CLI's commands without a process of their own, which takes two seconds to start.
// A process has one forum open at a time, so the shared one is closed first.
import { backUp, restore } from '../../commands/backupCommands.js';
import { readSettings } from '../../config/settings.js';
import { startForum } from '../../lifecycle/supervisor.js';

import { closeSharedStorage } from './sharedStorage.js';

const prepare = async (env) => {
    await closeSharedStorage();
    return readSettings({ LOG_LEVEL: 'error', ...env });
};

/** A `serve` for `spawnForum`. */
export const serveInProcess = async (env) => {
    const { url, stop } = await startForum(await prepare(env));
    let stopped;
    return { url, end: () => (stopped ??= stop()) };
};

const toQuietCommand =
    (command) =>
    async (env, file, options = {}) => {
        const settings = await prepare(env);
        const progress = jest.spyOn(console, 'log').mockImplementation(() => {});
        await command(settings, file, options).finally(() => progress.mockRestore());
    };

/** Each takes `(env, file, { replace })`, and rejects with what the CLI would print. */
export const backUpInProcess = toQuietCommand(backUp);
export const restoreInProcess = toQuietCommand(restore);
