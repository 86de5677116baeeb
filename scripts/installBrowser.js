import path from 'node:path';

import { findBrowser, findShell } from './browser.js';
import { installPackages, isRootOnDebian } from './debian.js';
import { MODULES } from './paths.js';
import { runNode } from './run.js';

if (isRootOnDebian()) {
    const missing = [
        ...(findBrowser() ? [] : ['chromium', 'fonts-noto-core']),
        ...(findShell() ? [] : ['chromium-headless-shell']),
    ];
    if (missing.length > 0) installPackages(missing);
} else if (!findBrowser()) {
    runNode([path.join(MODULES, '@playwright/test/cli.js'), 'install', 'chromium']);
}
