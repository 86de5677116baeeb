import { expect } from '@playwright/test';

/** Uses the browser's Back, and waits until the app has undone that move. */
export const goBackInPlace = async (page) => {
    await page.evaluate(() => {
        const { key } = window.navigation.currentEntry;
        window.isOnSameStep = false;
        window.navigation.oncurrententrychange = () => {
            window.isOnSameStep = window.navigation.currentEntry.key === key;
        };
        window.history.back();
    });
    await expect.poll(() => page.evaluate(() => window.isOnSameStep)).toBe(true);
};

/** The browser's Back must close the overlay of this `name`, and stay on the page. */
export const goBackFrom = async (page, name) => {
    const overlay = page.getByRole('dialog', { name });
    await expect(overlay).toBeVisible();
    await goBackInPlace(page);
    await expect(overlay).toBeHidden();
};
