import { test as base, expect } from '@playwright/test';

import { spawnForum } from '../../backend/tests/support/spawnForum.js';

import { serveInWorker } from './serveInWorker.js';

// The browser's own notes on refusals and lost connections, which the app handles.
const NETWORK_NOTE =
    /^(Failed to load resource|WebSocket connection to|Failed to update a ServiceWorker)/;

const watchForFaults = (context, origins, faults) => {
    context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
    context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOTE.test(message.text())) {
            faults.push(`Console error: ${message.text()}`);
        }
    });
    context.on('response', (response) => {
        const isMissingFile =
            response.status() === 404 &&
            /^\/(_expo|assets)\//.test(new URL(response.url()).pathname);
        if (isMissingFile || response.status() === 500)
            faults.push(`${response.status()}: ${response.url()}`);
    });
    context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && !origins.includes(origin))
            faults.push(`Another host: ${request.url()}`);
    });
};

// The app finds its account from the cookies. accounts.spec.js signs in through the form.
const signInByCookie = async (context, { email, password }) => {
    const data = { email, password, cookie: true };
    await expect(await context.request.post('/auth/login', { data })).toBeOK();
};

export const test = base.extend({
    /** The server's settings: `test.use({ settings })`. */
    settings: [{}, { option: true }],

    /** A new forum for each test. */
    forum: async ({ settings }, use) => {
        const forum = await spawnForum({ env: settings, serve: serveInWorker });
        await use(forum);
        await forum.dispose();
    },

    /**
     * `openApp({ as, path, ...contextOptions })` gives a page in a browser of its own, signed in
     * `as` a member if one is given. The test fails on a console error or a request to another host.
     * `standIns` holds, by origin, the route handlers that answer in place of such hosts.
     */
    openApp: async ({ browser, forum }, use) => {
        const faults = [];
        const contexts = [];
        await use(async ({ as: member, path = '/', prepare, standIns = {}, ...options } = {}) => {
            const context = await browser.newContext({ baseURL: forum.url, ...options });
            contexts.push(context);
            watchForFaults(context, [forum.url, ...Object.keys(standIns)], faults);
            for (const [origin, answer] of Object.entries(standIns)) {
                await context.route(`${origin}/**`, answer);
            }
            // Most tests do without the service worker, which would fetch every screen.
            if (options.serviceWorkers !== 'allow') {
                await context.addInitScript(() => delete Navigator.prototype.serviceWorker);
            }
            if (member) await signInByCookie(context, member);
            const page = await context.newPage();
            await prepare?.(page);
            await page.goto(path);
            if (member) await expect(page.getByRole('tablist')).toBeVisible();
            return page;
        });
        const seen = [...faults];
        await Promise.all(contexts.map((context) => context.close()));
        expect(seen).toEqual([]);
    },
});

export { expect };
