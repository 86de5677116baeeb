// Runs the test files one after another in Jest's own process, as ordinary ES modules. Jest's default
// runner would load and compile the whole server, and open a database, anew for each file.
import { pathToFileURL } from 'node:url';

import { createEmptyTestResult } from '@jest/test-result';
import { expect } from 'expect';
import circus from 'jest-circus';
import { formatResultsErrors } from 'jest-message-util';
import { ModuleMocker } from 'jest-mock';

import './cheapHashes.js';
import { closeSharedStorage } from './sharedStorage.js';

const { describe, test, beforeAll, beforeEach, afterEach, afterAll } = circus;
const GLOBALS = { describe, test, beforeAll, beforeEach, afterEach, afterAll, expect };

const STATUSES = { skip: 'pending', todo: 'todo' };

const toAssertionResult = ({ testPath: [, ...titles], status, ...result }) => ({
    ancestorTitles: titles.slice(0, -1),
    title: titles.at(-1),
    fullName: titles.join(' '),
    status: STATUSES[status] ?? (result.errors.length > 0 ? 'failed' : 'passed'),
    failureMessages: result.errors,
    failureDetails: result.errorsDetailed,
    duration: result.duration,
});

const runFile = async ({ path, context }, globalConfig) => {
    const { testTimeout, testNamePattern } = globalConfig;
    const start = Date.now();
    Object.assign(globalThis, GLOBALS, { jest: new ModuleMocker(globalThis) });
    circus.resetState();
    Object.assign(circus.getState(), {
        testTimeout,
        testNamePattern: testNamePattern && new RegExp(testNamePattern, 'i'),
    });

    await import(pathToFileURL(path));
    const outcome = await circus.run();
    jest.restoreAllMocks();

    const testResults = outcome.testResults.map(toAssertionResult);
    const count = (wanted) => testResults.filter(({ status }) => status === wanted).length;
    const errors = [
        formatResultsErrors(testResults, context.config, globalConfig, path),
        ...outcome.unhandledErrors,
    ];
    const end = Date.now();
    return {
        ...createEmptyTestResult(),
        testFilePath: path,
        testResults,
        numPassingTests: count('passed'),
        numFailingTests: count('failed'),
        numPendingTests: count('pending'),
        numTodoTests: count('todo'),
        failureMessage: errors.filter(Boolean).join('\n'),
        testExecError: outcome.unhandledErrors.map((stack) => ({ message: '', stack }))[0],
        perfStats: { start, end, runtime: end - start, slow: end - start > 5000 },
    };
};

// An error that nothing catches fails the file during which it is thrown.
const failFile = (error) => circus.getState().unhandledErrors.push(error);

export default class OneProcessRunner {
    isSerial = true;
    #globalConfig;

    constructor(globalConfig) {
        this.#globalConfig = globalConfig;
    }

    async runTests(files, _watcher, onStart, onResult, onFailure) {
        process.on('uncaughtException', failFile);
        for (const file of files) {
            await onStart(file);
            await runFile(file, this.#globalConfig).then(
                (result) => onResult(file, result),
                (error) => onFailure(file, error)
            );
        }
        process.off('uncaughtException', failFile);
        await closeSharedStorage();
    }
}
