import { button, field } from './steps.js';

export const conversation = (page) =>
    page.getByRole('region', { name: /^(Conversation|المحادثة)$/ });

export const rows = (page) => conversation(page).getByRole('listitem');

/** The row that says `words`. With a quote of them further down, the first is the original. */
export const row = (page, words) =>
    rows(page)
        .filter({ has: page.getByText(words, { exact: true }) })
        .first();

export const chooseFilter = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const write = async (page, words) => {
    await field(page, 'Message').fill(words);
    await button(page, 'Send').click();
};

export const chooseAction = async (page, words, action) => {
    await button(row(page, words), 'Actions').click();
    await button(page.getByRole('dialog'), action).click();
};

/** Sends "Note `first`" to "Note `last`" from a device of `seatMember`, in that order. */
export const sendNotes = (device, first, last) =>
    Promise.all(
        Array.from({ length: last - first + 1 }, (_, index) => device.send(`Note ${first + index}`))
    );

/** A finger that goes down on `target`, and lifts once `whileDown(moveBy)` has finished. */
export const touch = async (page, target, whileDown) => {
    const screen = await page.context().newCDPSession(page);
    const box = await target.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const send = (type, touchPoints) =>
        screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    await send('touchStart', [{ x, y }]);
    await whileDown(async (right, down) => {
        for (let step = 1; step <= 8; step += 1) {
            await send('touchMove', [{ x: x + (right * step) / 8, y: y + (down * step) / 8 }]);
        }
    });
    await send('touchEnd', []);
};
