import path from 'node:path';

import { whenStale } from './freshness.js';
import { FRONTEND } from './paths.js';
import { EXPO_CLI, EXPO_ENV, FOR_SHORT_LIVES, runNode, TO_STANDARD_ERROR } from './run.js';

const DIST = path.join(FRONTEND, 'dist');
const ICON_SUBSET_DIR = path.join(FRONTEND, 'generated');
const FRONTEND_SOURCES = [
    'src',
    'assets',
    'public',
    'index.js',
    'app.config.js',
    'babel.config.js',
    'metro.config.js',
    'metro.minifier.js',
];
const SOURCES = [
    ...FRONTEND_SOURCES.map((entry) => path.join(FRONTEND, entry)),
    'common',
    'scripts/web',
    'package-lock.json',
];

await whenStale({ sources: SOURCES, stamp: path.join(DIST, '.built') }, async () => {
    console.error('Building the web app. The first time takes a minute or two.');
    // Loaded only now, so that a start with a fresh build does not wait for them.
    const { writeIconSubset } = await import('./web/iconSubset.js');
    const { versionScripts } = await import('./web/versionScripts.js');
    const { writeServiceWorker } = await import('./web/serviceWorker.js');
    const { precompress } = await import('./web/precompress.js');

    await writeIconSubset(ICON_SUBSET_DIR);
    runNode([...FOR_SHORT_LIVES, EXPO_CLI, 'export', '--platform', 'web', '--output-dir', DIST], {
        cwd: FRONTEND,
        env: { ...EXPO_ENV, ICON_SUBSET_DIR, NODE_ENV: 'production' },
        stdio: TO_STANDARD_ERROR,
    });
    await versionScripts(DIST);
    await writeServiceWorker(DIST);
    await precompress(DIST);
});
