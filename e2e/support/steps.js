import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Text on the screen in front: the stack keeps the ones behind it in the page. */
export const text = (page, content) =>
    page.getByText(content, { exact: true }).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Works in either language. */
export const signInAs = async (page, { email, password }) => {
    await page.locator('input[autocomplete=username]').fill(email);
    await page.locator('input[type=password]:visible').fill(password);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('tablist')).toBeVisible();
};

/** For a page opened with `serviceWorkers: 'allow'`. */
export const waitUntilKeptOffline = (page) =>
    page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const findSeriousViolations = async (area, isLeftOut) => {
    const { violations } = await window.axe.run(isLeftOut ? { exclude: area } : area, {
        resultTypes: ['violations'],
        selectors: false,
        // It visits every element, and its findings are only moderate.
        rules: { region: { enabled: false } },
    });
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => ({ id, at: nodes.map(({ html }) => html) }));
};

// Unlike `page.evaluate`, this reuses the code that the browser compiled for an earlier page.
const loadAxe = async (page) => {
    const tools = await page.context().newCDPSession(page);
    await tools.send('Runtime.evaluate', { expression: AXE });
    await tools.detach();
};

const scan = async (page, area, isLeftOut) => {
    // A dialog that is still fading in has too little contrast.
    await page.waitForFunction(() =>
        [...document.querySelectorAll('[data-testid^=modal-surface]')].every(
            (surface) => getComputedStyle(surface).opacity === '1'
        )
    );
    if (await page.evaluate(() => !window.axe)) await loadAxe(page);
    expect(await area.evaluate(findSeriousViolations, isLeftOut)).toEqual([]);
};

/** Scans the page. On a screen that another test scans whole, give the `area` that is new. */
export const expectAccessible = (page, area = page.locator('html')) => scan(page, area, false);

/** Scans all but an `area` that another test scans. */
export const expectAccessibleAround = (page, area) => scan(page, area, true);
