import { draftPoll, seatMember } from '../../backend/tests/support/devices.js';
import { chooseAction, row, sendNotes, write } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, expectAccessible, field, text } from '../support/steps.js';

const path = '/app/chat';

test('an edit, a pin and a closed poll reach a second member', async ({ forum, openApp }) => {
    const writer = await seatMember(forum, {}, forum.addEditor);
    const rules = await writer.send('House rules');
    await sendNotes(writer, 1, 70);
    await writer.act('message.pin', { messageId: rules.id, pinned: true });
    await writer.send(draftPoll());
    const editor = await openApp({ as: writer, path });
    const member = await openApp({ as: await forum.addMember(), path });
    const pins = member.getByRole('group', { name: 'Pinned messages' });

    await test.step('an edit made offline follows into the quote of it', async () => {
        await write(editor, 'Meet at five');
        await chooseAction(member, 'Meet at five', 'Reply');
        await write(member, 'I will come');
        await expect(row(editor, 'I will come')).toBeVisible();

        await editor.context().setOffline(true);
        await chooseAction(editor, 'Meet at five', 'Edit');
        await expect(field(editor, 'Message')).toBeFocused();
        await editor.keyboard.type(' thirty');
        await expectAccessible(editor);
        await editor.keyboard.press('Enter');
        await expect(row(editor, 'Meet at five thirty')).toContainText('edited');
        await editor.context().setOffline(false);

        await expect(row(member, 'Meet at five thirty')).toContainText('edited');
        await expect(row(member, 'I will come')).toContainText('Meet at five thirty');
    });

    await test.step('a closed poll takes no more votes', async () => {
        await chooseAction(editor, 'Where shall we meet?', 'Close poll');
        await button(editor.getByRole('dialog'), 'Close poll').click();
        await expect(text(member, 'Poll closed')).toBeVisible();
        await expect(row(member, 'Poll closed').getByRole('radio').first()).toBeDisabled();
    });

    await test.step('the bar leads to each pin, also far back', async () => {
        await chooseAction(editor, 'Meet at five thirty', 'Pin');
        await button(pins, /1 of 2.*Meet at five thirty/).click();
        await button(pins, /2 of 2.*House rules/).click();
        await expect(row(member, 'House rules')).toBeInViewport();

        await button(editor, 'Unpin').click();
        await expect(pins).toContainText('Pinned messageHouse rules');
        await writer.act('message.delete', { messageId: rules.id });
        await expect(pins).toBeHidden();
    });
});
