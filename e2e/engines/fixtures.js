import { writeFile } from 'node:fs/promises';

import { layCable } from '../../backend/tests/support/cable.js';
import { test as base, expect } from '../support/fixtures.js';

import { launchFirefox } from './firefox.js';
import { launchWebKit } from './webkit.js';

const LAUNCHERS = { firefox: launchFirefox, webkit: launchWebKit };
const PHONE = { width: 390, height: 844 };

// These two run in the page.
const preparePage = () => {
    window.faults = [];
    // Only one with an `error` was thrown. The rest are notes, as of a resize put off by a frame.
    window.addEventListener('error', ({ error }) => error && window.faults.push(`${error}`));
    window.addEventListener('unhandledrejection', ({ reason }) => window.faults.push(`${reason}`));
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
        window.faults.push(`${violatedDirective}: ${blockedURI}`)
    );
    // No driver can work the system's file dialog, so the files are given to the input instead.
    const skipDialog = (event) => event.target.type === 'file' && event.preventDefault();
    window.addEventListener('click', skipDialog, { capture: true });
};

/** An element's `property`, or whether it is 'atRest': in view, uncovered and not moving. */
const inspect = async (xpath, property) => {
    const element = document.evaluate(xpath, document).iterateNext();
    if (!element || property !== 'atRest') return element?.[property] ?? null;

    element.scrollIntoView({ block: 'nearest' });
    const measure = () => JSON.stringify(element.getBoundingClientRect());
    const before = measure();
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    const { x, y, width, height } = element.getBoundingClientRect();
    const inFront = document.elementFromPoint(x + width / 2, y + height / 2);
    return before === measure() && element.contains(inFront) && element.ariaDisabled !== 'true';
};

/** The same steps for either driver. Each finds its element by an XPath, and waits for it. */
const createTab = (driver, testInfo) => {
    const read = (xpath, property) => driver.evaluate(inspect, xpath, property);
    const expectOf = (xpath, property) =>
        expect.poll(() => read(xpath, property), { message: `${property} of ${xpath}` });
    const see = (xpath) => expectOf(xpath, 'atRest').toBe(true);
    const click = async (xpath) => {
        await see(xpath);
        await driver.click(xpath);
    };
    return {
        expectOf,
        see,
        click,
        evaluate: driver.evaluate,
        type: async (xpath, text) => {
            await click(xpath);
            await driver.type(xpath, text);
            await expectOf(xpath, 'value').toBe(text);
        },
        chooseFile: async (file) => {
            const input = '//input[@type="file"]';
            await expectOf(input, 'type').toBe('file');
            await driver.chooseFile(input, file);
        },
        keepPicture: async (name) =>
            writeFile(testInfo.outputPath(`${name}.png`), await driver.screenshot()),
    };
};

export const test = base.extend({
    /** The browser's only way to the forum. */
    cable: async ({ forum }, use) => {
        const cable = await layCable(forum.url);
        await use(cable);
        cable.unplug();
    },

    /** The app in the project's browser. The test fails on an uncaught error or a blocked source. */
    tab: async ({ cable }, use, testInfo) => {
        const driver = await LAUNCHERS[testInfo.project.name](PHONE);
        try {
            await driver.open(cable.url);
            await driver.evaluate(preparePage);
            const tab = createTab(driver, testInfo);
            await use(tab);
            await tab.keepPicture('last');
            expect(await driver.evaluate(() => window.faults)).toEqual([]);
        } finally {
            await driver.close();
        }
    },
});
