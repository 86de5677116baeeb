import { draftPoll, readHistory, seatMember } from '../../backend/tests/support/devices.js';
import { readLatest } from '../support/attachments.js';
import { chooseAction, conversation, row, sendNotes, write } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, expectAccessibleAround, field } from '../support/steps.js';

const path = '/app/chat';

test('edits, pins and a closed poll reach a second member, and come from one', async ({
    forum,
    openApp,
}) => {
    const writer = await seatMember(forum, {}, forum.addEditor);
    const rules = await writer.send('House rules');
    await sendNotes(writer, 1, 70);
    await writer.act('message.pin', { messageId: rules.id, pinned: true });
    const poll = await writer.send(draftPoll());
    const editor = await openApp({ as: writer, path });
    const member = await seatMember(forum);
    const pins = editor.getByRole('group', { name: 'Pinned messages' });

    await test.step('an edit made offline follows into the quote of it', async () => {
        await write(editor, 'Meet at five');
        const { id: replyToId } = await member.hear('message.created');
        const reply = await member.send({ text: 'I will come', replyToId });
        await expect(row(editor, 'I will come')).toBeVisible();

        await editor.context().setOffline(true);
        await chooseAction(editor, 'Meet at five', 'Edit');
        await expect(field(editor, 'Message')).toBeFocused();
        await editor.keyboard.type(' thirty');
        await expectAccessibleAround(editor, conversation(editor));
        await editor.keyboard.press('Enter');
        await expect(row(editor, 'Meet at five thirty')).toContainText('edited');
        await editor.context().setOffline(false);

        const readQuote = async () => (await readLatest(member)).replyTo.text;
        await expect.poll(readQuote).toBe('Meet at five thirty');
        await member.act('message.edit', { messageId: reply.id, text: 'I may come' });
        await expect(row(editor, 'I may come')).toContainText('edited');
        await expect(row(editor, 'I may come')).toContainText('Meet at five thirty');
    });

    await test.step('a closed poll takes no more votes', async () => {
        await chooseAction(editor, 'Where shall we meet?', 'Close poll');
        await button(editor.getByRole('dialog'), 'Close poll').click();
        await expect(row(editor, 'Poll closed').getByRole('radio').first()).toBeDisabled();
        await expect
            .poll(
                async () =>
                    (await readHistory(member)).items.find(({ id }) => id === poll.id).poll.closesAt
            )
            .not.toBeNull();
    });

    await test.step('the bar leads to each pin, also far back', async () => {
        await chooseAction(editor, 'Meet at five thirty', 'Pin');
        await button(pins, /1 of 2.*Meet at five thirty/).click();
        await button(pins, /2 of 2.*House rules/).click();
        await expect(row(editor, 'House rules')).toBeInViewport();

        await button(editor, 'Unpin').click();
        await expect(pins).toContainText('Pinned messageHouse rules');
        await writer.act('message.delete', { messageId: rules.id });
        await expect(pins).toBeHidden();
    });
});
