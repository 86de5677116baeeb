import { execFile } from 'node:child_process';

import { isolate } from './serverProcess.js';

/** Runs `youth-forum` with these settings. Gives `{ code, stdout, stderr }`. */
export const runCli = (env, ...args) =>
    new Promise((resolve) => {
        const nodeArgs = [...process.execArgv, 'cli.js', ...args];
        execFile(process.execPath, nodeArgs, isolate(env), (error, stdout, stderr) =>
            resolve({ code: error?.code ?? 0, stdout, stderr })
        );
    });
