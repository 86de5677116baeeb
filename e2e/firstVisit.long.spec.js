import { expect, test } from './support/fixtures.js';
import { button, signInAs, text } from './support/steps.js';

const MEMBER_CODE = '**/memberApp-*.js';

const getSpinner = (page) =>
    page.locator('#root').evaluate((root) => getComputedStyle(root, '::after').animationName);

test('a visitor loads no members’ code, and losing it on the way is no dead end', async ({
    forum,
    openApp,
}) => {
    const member = await forum.addMember();
    let requests = 0;
    const drop = (route) => {
        requests += 1;
        return route.abort();
    };
    const page = await openApp({ prepare: (blank) => blank.route(MEMBER_CODE, drop) });
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(requests).toBe(0);

    await page.getByLabel('Email').fill(member.email);
    await expect.poll(() => requests).toBe(1);
    await page.getByLabel('Password', { exact: true }).fill(member.password);
    await button(page, 'Sign in').click();
    await expect(text(page, /Can’t reach the server/)).toBeVisible();
    await page.unroute(MEMBER_CODE);
    await signInAs(page, member);

    await page.route(MEMBER_CODE, drop);
    await Promise.all([page.waitForEvent('requestfailed'), page.reload()]);
    expect(await getSpinner(page)).toBe('turn');
    await page.unroute(MEMBER_CODE);
    await expect(page.getByRole('tab', { name: 'Chat' })).toBeVisible();
    expect(await getSpinner(page)).toBe('none');
});
