// `npm test` runs every stage, side by side; `npm test -- server app` runs only those.
// Files with `.long.` in their name run only with `--all`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { FRONTEND, MODULES, ROOT } from './paths.js';
import { FOR_SHORT_LIVES, runNode } from './run.js';

const NAMES = ['lint', 'server', 'app', 'browser'];
const { values, positionals } = parseArgs({
    options: { all: { type: 'boolean' } },
    allowPositionals: true,
});
const chosen = positionals.length > 0 ? [...new Set(positionals)] : NAMES;
if (!chosen.every((name) => NAMES.includes(name))) {
    console.error(`The stages are: ${NAMES.join(', ')}.`);
    process.exit(2);
}

const isAlone = chosen.length === 1;
const CORES = Math.min(os.availableParallelism(), 4);
// Each worker compiles its tools anew, so stages that share the cores start fewer.
const JEST_WORKERS = isAlone ? CORES : Math.ceil(CORES / 2);

const tool = (file) => path.join(MODULES, file);
const JEST = [tool('jest/bin/jest.js'), `--maxWorkers=${JEST_WORKERS}`];
const JEST_FILES = values.all ? [] : ['--testPathPattern=(?<![.]long)[.]test[.]js$'];
const BROWSER_FILES = values.all ? [] : ['--grep-invert=[.]long[.]spec[.]js'];

// Each stage is given `node(args, options)`, which rejects if that program fails.
const STAGES = {
    lint: async (node) => {
        await node([tool('eslint/bin/eslint.js'), '--max-warnings', '0', '.']);
        await node([tool('prettier/bin/prettier.cjs'), '--check', '--cache', '.']);
    },
    server: (node) => node([tool('jest/bin/jest.js'), ...JEST_FILES]),
    // See frontend/tests/support/jest/platformReads.js.
    app: async (node) => {
        const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'youth-forum-'));
        const list = path.join(folder, 'platform-tests');
        try {
            const env = { ...process.env, PLATFORM_TESTS_LIST: list };
            await node([...JEST, ...JEST_FILES, '--ignoreProjects=android'], {
                cwd: FRONTEND,
                env,
            });
            const tests = fs.readFileSync(list, 'utf8').trim().split('\n').map(JSON.parse);
            const names = tests.map(({ name }) => name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
            await node(
                [
                    ...JEST,
                    '--selectProjects=android',
                    `--testNamePattern=^(${names.join('|')})$`,
                    '--runTestsByPath',
                    ...new Set(tests.map(({ file }) => file)),
                ],
                { cwd: FRONTEND }
            );
        } finally {
            fs.rmSync(folder, { recursive: true });
        }
    },
    browser: async (node) => {
        await node(['scripts/buildWeb.js']);
        await node([tool('@playwright/test/cli.js'), 'test', '--workers=3', ...BROWSER_FILES], {
            // The specs are plain modules, and need no loader thread with Babel in each worker.
            env: { ...process.env, PW_DISABLE_TS_ESM: '1' },
        });
    },
};

const formatTimeSince = (start) => {
    const seconds = Math.round((performance.now() - start) / 1000);
    return `${Math.floor(seconds / 60)} min ${String(seconds % 60).padStart(2)} s`;
};

// Beside others, a stage's output is held back until it ends.
const runStage = async (name) => {
    const start = performance.now();
    const output = [];
    const node = async (args, options) => {
        const stdio = isAlone ? 'inherit' : ['ignore', 'pipe', 'pipe'];
        // Workers and servers inherit the flags.
        const child = spawn(process.execPath, [...FOR_SHORT_LIVES, ...args], {
            cwd: ROOT,
            stdio,
            ...options,
        });
        child.stdout?.on('data', (chunk) => output.push(chunk));
        child.stderr?.on('data', (chunk) => output.push(chunk));
        const [code, signal] = await once(child, 'close');
        if (code !== 0) throw new Error(`exit ${code ?? signal}`);
    };

    const outcome = await STAGES[name](node).then(
        () => 'passed',
        (error) => {
            process.exitCode = 1;
            return `FAILED (${error.message})`;
        }
    );
    if (!isAlone) console.log(`\n── ${name} ──\n${Buffer.concat(output)}`);
    return `${name.padEnd(8)} ${formatTimeSince(start).padStart(11)}  ${outcome}`;
};

// Before the stages, since apt allows one installation at a time.
if (chosen.includes('browser')) runNode(['scripts/installBrowser.js']);
if (chosen.includes('browser') || chosen.includes('server')) runNode(['scripts/installFfmpeg.js']);

// The server converts media at the lowest priority, where busier stages would starve it.
if (!isAlone) os.setPriority(os.constants.priority.PRIORITY_LOW);

if (!isAlone) console.log(`Running ${chosen.join(', ')}. Each reports when it ends.`);
const results = await Promise.all(chosen.map(runStage));
console.log(`\n${results.join('\n')}\n${'in all'.padEnd(8)} ${formatTimeSince(0).padStart(11)}`);
if (!values.all) console.log('The `.long.` files did not run. `npm test -- --all` includes them.');
