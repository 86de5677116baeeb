import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from './scripts/browser.js';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.js',
    globalSetup: './e2e/support/prepare.js',
    fullyParallel: true,
    forbidOnly: true,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: BROWSER_OPTIONS,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Africa/Cairo',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
