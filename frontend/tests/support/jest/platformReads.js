// Lists the test files that name `Platform`, or whose tests reach app code that reads it.
// scripts/test.js runs every file as iOS, and then those on the list as Android.
import { appendFileSync, readFileSync } from 'node:fs';

const LIST = process.env.PLATFORM_TESTS_LIST;

// What was read so far was read by imports, which nearly every file shares.
beforeAll(() => {
    globalThis.hasReadPlatform = false;
});

afterAll(() => {
    const { testPath } = expect.getState();
    const dependsOnPlatform =
        globalThis.hasReadPlatform || /\bPlatform\b/.test(readFileSync(testPath, 'utf8'));
    if (LIST && dependsOnPlatform) appendFileSync(LIST, `${testPath}\n`);
});
