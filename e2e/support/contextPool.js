// A new context starts a process that parses and compiles the whole app. A kept one has done that.

// Runs in the page. `page.clock` replaces the timers of its whole context, for good.
const hasRealClock = () => setTimeout.toString().includes('[native code]');

const createKeptContext = async (browser, options) => {
    const context = await browser.newContext(options);
    await context.addInitScript(() => delete Navigator.prototype.serviceWorker);
    // This idle tab keeps the process alive, and the tabs that it opens share that process.
    const opener = await context.newPage();
    await opener.goto('/health');
    const tools = await context.newCDPSession(opener);

    const openPage = async () => {
        const [page] = await Promise.all([
            opener.waitForEvent('popup'),
            opener.evaluate(() => void window.open()),
        ]);
        return page;
    };

    const empty = async () => {
        await Promise.all(context.pages().map((page) => page === opener || page.close()));
        await Promise.all([
            context.unrouteAll({ behavior: 'ignoreErrors' }),
            context.setOffline(false),
            context.clearPermissions(),
            context.clearCookies(),
            // Code that an earlier test downloaded would load offline too.
            tools.send('Network.clearBrowserCache'),
            tools.send('Storage.clearDataForOrigin', {
                origin: options.baseURL,
                storageTypes: 'all',
            }),
        ]);
    };

    return { context, openPage, empty, canBeKept: () => opener.evaluate(hasRealClock) };
};

/**
 * `borrow(options)` gives `{ context, page, giveBack }`: a blank page in a context with nothing
 * stored. It has no service worker, which would fetch every screen, unless the options allow one.
 */
export const createContextPool = (browser) => {
    const spare = new Map();

    return async (options) => {
        // The idle tab would count as one of a service worker's clients.
        if (options.serviceWorkers === 'allow') {
            const context = await browser.newContext(options);
            return { context, page: await context.newPage(), giveBack: () => context.close() };
        }

        const { permissions, colorScheme, ...fixed } = options;
        const key = JSON.stringify(fixed);
        if (!spare.has(key)) spare.set(key, []);
        const kept = spare.get(key).pop() ?? (await createKeptContext(browser, fixed));
        const giveBack = async () => {
            if (!(await kept.canBeKept())) return kept.context.close();
            await kept.empty();
            spare.get(key).push(kept);
        };
        const page = await kept.openPage();
        if (permissions) await kept.context.grantPermissions(permissions);
        if (colorScheme) await page.emulateMedia({ colorScheme });
        return { context: kept.context, page, giveBack };
    };
};
