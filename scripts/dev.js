// Runs the server and the app's bundler, both reloading on a change.
import { spawn } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';

import { FRONTEND, ROOT } from './paths.js';
import { EXPO_CLI, EXPO_ENV } from './run.js';

const { PORT = '5001', BUNDLER_PORT = '8081', HOST = '0.0.0.0' } = process.env;

const lanAddress = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
const serverUrl = `http://${lanAddress ?? 'localhost'}:${PORT}`;

console.log(`
In a browser: http://localhost:${BUNDLER_PORT}
On a phone:   install a development build (docs/phone-builds.md), join this computer's
              Wi-Fi and scan the QR code below. The app will use ${serverUrl}.
`);

const start = (args, cwd, env, input) =>
    spawn(process.execPath, args, {
        cwd,
        env: { ...process.env, ...env },
        stdio: [input, 'inherit', 'inherit'],
    });

// A forum of its own, since this one is open to the local network.
const serverSettings = {
    PORT,
    HOST,
    DATA_DIR: path.join(ROOT, 'data-dev'),
    DATABASE_URL: '',
    SMTP_URL: '',
};
const children = [
    start(
        ['--watch', '--watch-preserve-output', 'backend/server.js'],
        ROOT,
        serverSettings,
        'ignore'
    ),
    start(
        [EXPO_CLI, 'start', '--port', BUNDLER_PORT],
        FRONTEND,
        { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl },
        'inherit'
    ),
];

const stop = () => children.forEach((child) => child.kill());
children.forEach((child) => child.on('exit', stop));
process.on('SIGTERM', stop);
