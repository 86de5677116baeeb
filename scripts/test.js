// `npm test` runs every stage; `npm test -- server app` runs only those.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import path from 'node:path';

import { FRONTEND, MODULES, ROOT } from './paths.js';
import { runNode } from './run.js';

const WORKERS = Math.min(os.availableParallelism(), 4);
const tool = (file) => path.join(MODULES, file);
const BUILD = path.join(ROOT, 'scripts/buildWeb.js');
// The tests' workers and servers inherit these. Optimising the database's WebAssembly would double
// the CPU time of so short a life, and a larger young heap spares many collections.
const FOR_SHORT_LIVES = ['--liftoff-only', '--min-semi-space-size=32', '--max-semi-space-size=32'];
const JEST = [...FOR_SHORT_LIVES, tool('jest/bin/jest.js'), `--maxWorkers=${WORKERS}`];
const PLAYWRIGHT = [tool('@playwright/test/cli.js'), 'test', `--workers=${Math.min(WORKERS, 3)}`];

// Made in the time that the earlier stages leave idle. If it fails, the browser stage shows why.
const startBuild = () => once(spawn(process.execPath, [BUILD], { stdio: 'ignore' }), 'exit');

const STAGES = {
    lint: () => {
        runNode([tool('eslint/bin/eslint.js'), '--max-warnings', '0', '.']);
        runNode([tool('prettier/bin/prettier.cjs'), '--check', '.']);
    },
    server: () => {
        runNode(['scripts/installFfmpeg.js']);
        runNode(['--experimental-vm-modules', '--disable-warning=ExperimentalWarning', ...JEST]);
    },
    app: () => runNode(JEST, { cwd: FRONTEND }),
    browser: () => {
        runNode(['scripts/installBrowser.js']);
        runNode(['scripts/installFfmpeg.js']);
        runNode([BUILD]);
        runNode([...FOR_SHORT_LIVES, ...PLAYWRIGHT]);
    },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (!chosen.every((name) => Object.hasOwn(STAGES, name))) {
    console.error(`The stages are: ${Object.keys(STAGES).join(', ')}.`);
    process.exit(2);
}
const earlyBuild = chosen.indexOf('browser') > 0 && startBuild();
for (const name of chosen) {
    console.log(`\n── ${name} ──`);
    if (name === 'browser') await earlyBuild;
    STAGES[name]();
}
