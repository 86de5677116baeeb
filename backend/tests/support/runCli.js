import { execFile } from 'node:child_process';

import { isolate } from './serverProcess.js';

/** Runs `youth-forum` with these settings. Gives `{ code, stdout, stderr }`. */
export const runCli = (env, ...args) =>
    new Promise((resolve) => {
        execFile(process.execPath, ['cli.js', ...args], isolate(env), (error, stdout, stderr) =>
            resolve({ code: error?.code ?? 0, stdout, stderr })
        );
    });
