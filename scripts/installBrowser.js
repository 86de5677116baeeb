import path from 'node:path';

import { findBrowser } from './browser.js';
import { installPackages, isRootOnDebian } from './debian.js';
import { MODULES } from './paths.js';
import { runNode } from './run.js';

if (!findBrowser()) {
    if (isRootOnDebian()) {
        installPackages(['chromium', 'fonts-noto-core']);
    } else {
        runNode([path.join(MODULES, '@playwright/test/cli.js'), 'install', 'chromium']);
    }
}
