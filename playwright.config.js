import { defineConfig } from '@playwright/test';

import './backend/tests/support/cheapHashes.js';
import { BROWSER_OPTIONS, findShell } from './scripts/browser.js';

// A page lives for seconds: too short to repay optimising its code, or collecting a small heap.
// Its bytecode serves the next page.
const V8_FLAGS = [
    '--no-turbofan',
    '--no-maglev',
    '--min-semi-space-size=32',
    '--initial-old-space-size=256',
    '--single-threaded-gc',
    '--no-flush-bytecode',
];

const FULL = {
    ...BROWSER_OPTIONS,
    args: [...BROWSER_OPTIONS.args, `--js-flags=${V8_FLAGS.join(' ')}`],
};
const SHELL = {
    ...FULL,
    executablePath: findShell() ?? FULL.executablePath,
};

// The shell has no notifications.
const NEED_FULL = ['notifications.spec.js', 'reminders.spec.js'];

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.js',
    globalSetup: './e2e/support/prepare.js',
    // Plain modules, which need none of Playwright's Babel.
    build: { external: ['**/backend/**', '**/common/**', '**/scripts/**'] },
    fullyParallel: true,
    forbidOnly: true,
    // On two busy cores, converting a few photos can take over 15 seconds.
    timeout: 240_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    projects: [
        {
            name: 'full',
            testMatch: NEED_FULL,
            workers: 1,
            use: { channel: 'chromium', launchOptions: FULL },
        },
        { name: 'shell', testIgnore: NEED_FULL, use: { launchOptions: SHELL } },
    ],
    use: {
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Africa/Cairo',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
});
