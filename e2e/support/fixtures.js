import { test as base, expect } from '@playwright/test';

import { closeSharedStorage } from '../../backend/tests/support/sharedStorage.js';

import { createContextPool } from './contextPool.js';
import { serveInWorker } from './serveInWorker.js';

// The browser's own notes on refusals and lost connections, which the app handles.
const NETWORK_NOTE =
    /^(Failed to load resource|WebSocket connection to|Failed to update a ServiceWorker|Cache\.add\(\) failed)/;

/** Gives the function that stops. */
const watchForFaults = (context, origins, faults) => {
    const listeners = Object.entries({
        weberror: (error) => faults.push(`Uncaught: ${error.error().stack}`),
        console: (message) => {
            if (message.type() === 'error' && !NETWORK_NOTE.test(message.text())) {
                faults.push(`Console error: ${message.text()}`);
            }
        },
        response: (response) => {
            const isMissingFile =
                response.status() === 404 &&
                /^\/(_expo|assets)\//.test(new URL(response.url()).pathname);
            if (isMissingFile || response.status() === 500)
                faults.push(`${response.status()}: ${response.url()}`);
        },
        request: (request) => {
            const { protocol, origin } = new URL(request.url());
            if (protocol.startsWith('http') && !origins.includes(origin))
                faults.push(`Another host: ${request.url()}`);
        },
    });
    listeners.forEach(([event, listener]) => context.on(event, listener));
    return () => listeners.forEach(([event, listener]) => context.off(event, listener));
};

// The app finds its account from the cookies. accounts.spec.js signs in through the form.
const signInByCookie = async (context, { email, password }) => {
    const data = { email, password, cookie: true };
    await expect(await context.request.post('/auth/login', { data })).toBeOK();
};

export const test = base.extend({
    /** The server's settings: `test.use({ settings })`. */
    settings: [{}, { option: true }],

    database: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it
        ({}, use) => use().then(closeSharedStorage),
        { scope: 'worker', auto: true },
    ],

    /** An empty forum for each test. */
    forum: async ({ settings }, use) => {
        const forum = await serveInWorker(settings);
        await use(forum);
        await forum.stop();
    },

    borrowContext: [({ browser }, use) => use(createContextPool(browser)), { scope: 'worker' }],

    /**
     * `openApp({ as, path, ...contextOptions })` gives a page on a device of its own, signed in
     * `as` a member if one is given. The test fails on a console error or a request to another host.
     * `standIns` holds, by origin, the route handlers that answer in place of such hosts.
     */
    openApp: async ({ borrowContext, forum }, use) => {
        const faults = [];
        const opened = [];
        await use(async (options = {}) => {
            const { as: member, path = '/', prepare, standIns = {}, ...device } = options;
            const { context, page, giveBack } = await borrowContext({
                baseURL: forum.url,
                ...device,
            });
            const origins = [forum.url, ...Object.keys(standIns)];
            opened.push({ giveBack, stopWatching: watchForFaults(context, origins, faults) });
            for (const [origin, answer] of Object.entries(standIns)) {
                await context.route(`${origin}/**`, answer);
            }
            if (member) await signInByCookie(context, member);
            await prepare?.(page);
            await page.goto(path);
            if (member) await page.getByRole('tablist').waitFor();
            return page;
        });
        opened.forEach(({ stopWatching }) => stopWatching());
        await Promise.all(opened.map(({ giveBack }) => giveBack()));
        expect(faults).toEqual([]);
    },
});

export { expect };
