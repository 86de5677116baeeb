import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { MODULES, ROOT } from './paths.js';

export const EXPO_CLI = path.join(MODULES, 'expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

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
