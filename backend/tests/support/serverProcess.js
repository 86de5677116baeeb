import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

// Found from the working folder, since the app's tests load this as CommonJS: no `import.meta`.
const findRoot = (folder) =>
    existsSync(path.join(folder, 'backend', 'server.js')) || folder === path.dirname(folder)
        ? folder
        : findRoot(path.dirname(folder));

export const BACKEND = path.join(findRoot(process.cwd()), 'backend');

/** Where and how to run the server or the CLI so that no setting of the developer's reaches it. */
export const isolate = (env) => ({
    cwd: BACKEND,
    env: { PATH: process.env.PATH, SystemRoot: process.env.SystemRoot, ...env },
});

/** Runs `node backend/server.js` until it serves. Gives `{ url, pid, end(signal) }`. */
export const runServer = (env, { nodeArgs = process.execArgv, onOutput = () => {} } = {}) =>
    new Promise((resolve, reject) => {
        const child = spawn(process.execPath, [...nodeArgs, 'server.js'], isolate(env));
        const killChild = () => child.kill('SIGKILL');
        process.once('exit', killChild);
        const closed = once(child, 'close').finally(() => process.off('exit', killChild));
        const end = async (signal) => {
            child.kill(signal);
            const [exitCode] = await closed;
            return exitCode;
        };

        let output = '';
        const collect = (text) => {
            onOutput(text);
            output += text;
            const url = /running at (http:\S+)\s/.exec(output)?.[1];
            if (url) resolve({ url, pid: child.pid, end });
        };
        child.stdout.setEncoding('utf8').on('data', collect);
        child.stderr.setEncoding('utf8').on('data', collect);
        closed.then(([code]) => reject(new Error(`The server exited with ${code}:\n${output}`)));
    });
