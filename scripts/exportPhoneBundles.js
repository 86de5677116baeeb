// Bundles the iOS and Android JavaScript, which finds imports that only the web accepts.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { listFiles } from './freshness.js';
import { FRONTEND } from './paths.js';
import { EXPO_CLI, EXPO_ENV, runNode } from './run.js';

const WEB_ONLY = /\.web\.js$|node_modules\/(react-native-web|idb-keyval|workbox-|@vis\.gl)/;

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'youth-forum-bundles-'));
process.on('exit', () => fs.rmSync(folder, { recursive: true }));

// Expo ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
runNode(
    [
        EXPO_CLI,
        'export',
        '-p',
        'ios',
        '-p',
        'android',
        '--source-maps',
        '--output-dir',
        folder,
        ...bytecode,
    ],
    { cwd: FRONTEND, env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: 'https://forum.example.org' } }
);

const strays = listFiles(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(fs.readFileSync(file, 'utf8')).sources)
    .filter((source) => WEB_ONLY.test(source));
if (strays.length > 0) {
    console.error(`Browser-only code is in a phone bundle:\n${strays.join('\n')}`);
    process.exit(1);
}
