import { existsSync } from 'node:fs';
import path from 'node:path';

import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

import { showManifest, showPage } from '../controllers/webAppController.js';

// The names of these files hold a hash of their content.
const HASHED = /^\/(_expo|assets)\//;

const setCacheHeaders = (res) =>
    res.set(
        'Cache-Control',
        HASHED.test(res.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache'
    );

/** Serves the web build in `folder`, from its .br and .gz files where a browser takes them. */
export const createWebAppRoutes = (folder) => {
    const router = Router();

    if (!existsSync(path.join(folder, 'index.html'))) {
        return router.get('/', (_req, res) => {
            res.type('text').send('The API is running. `npm start` also builds the web app.\n');
        });
    }

    // Each screen's link loads the same page, and the app reads the address.
    router.get(['/', '/app{/*screen}'], showPage);
    router.get('/manifest.json', showManifest);
    // The service worker keeps /index.html until the next release, so that one stays unnamed.
    return router.use(
        expressStaticGzip(folder, {
            enableBrotli: true,
            orderPreference: ['br'],
            index: false,
            serveStatic: { setHeaders: setCacheHeaders, redirect: false },
        })
    );
};
