// Lists the tests that read `Platform`, themselves or in the app. scripts/test.js runs every test
// as iOS, and then those on the list as Android.
import { appendFileSync } from 'node:fs';

const LIST = process.env.PLATFORM_TESTS_LIST;

let isReadBySetUp = false;

// What was read so far was read by imports, which nearly every file shares.
beforeAll(() => {
    globalThis.hasReadPlatform = false;
});

beforeEach(() => {
    isReadBySetUp ||= globalThis.hasReadPlatform;
});

afterEach(() => {
    const { testPath, currentTestName } = expect.getState();
    if (LIST && (isReadBySetUp || globalThis.hasReadPlatform))
        appendFileSync(LIST, `${JSON.stringify({ file: testPath, name: currentTestName })}\n`);
    globalThis.hasReadPlatform = false;
});
