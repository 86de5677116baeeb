import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { MODULES, ROOT } from './paths.js';

export const EXPO_CLI = path.join(MODULES, 'expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// V8's defaults suit a long life. In a tool that runs for a minute, a third of the CPU time goes
// to collecting a small heap often, and to optimising code that is soon thrown away.
export const FOR_SHORT_LIVES = [
    '--liftoff-only',
    '--min-semi-space-size=32',
    '--max-semi-space-size=32',
    '--initial-old-space-size=512',
    '--single-threaded-gc',
    '--no-turbo-inlining',
    // Later versions refuse this flag.
    ...(process.version.startsWith('v20.') ? ['--interrupt-budget=1000000'] : []),
];

// Standard output is left to `npm pack`, which prints its file's name there.
export const TO_STANDARD_ERROR = ['ignore', process.stderr, process.stderr];

/** Runs a program in the foreground, and stops this one if it fails. */
export const run = (program, args, { env, cwd = ROOT, ...options } = {}) => {
    const { status, error } = spawnSync(program, args, {
        stdio: 'inherit',
        cwd,
        env: { ...process.env, ...env },
        ...options,
    });
    if (error) throw error;
    if (status !== 0) process.exit(status ?? 1);
};

export const runNode = (args, options) => run(process.execPath, args, options);
