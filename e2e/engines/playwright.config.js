import { defineConfig } from '@playwright/test';

// Playwright only runs these tests: it cannot drive the Firefox and WebKit that Debian ships.
export default defineConfig({
    testMatch: 'journey.js',
    outputDir: '../../test-results/engines',
    globalSetup: '../support/prepare.js',
    forbidOnly: true,
    workers: 1,
    timeout: 600_000,
    expect: { timeout: 90_000 },
    reporter: 'list',
    projects: [{ name: 'firefox' }, { name: 'webkit' }],
});
