import fs from 'node:fs/promises';

import { draftPoll, seatMember } from '../../backend/tests/support/devices.js';
import { upload } from '../../backend/tests/support/uploads.js';
import { readLatest } from '../support/attachments.js';
import { installSharedClock } from '../support/clock.js';
import { chooseAction, chooseFilter, row, rows, write } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, expectAccessible, field, openTab, text } from '../support/steps.js';

const path = '/app/chat';
const VIDEO = new URL('../../scripts/demo/example.mp4', import.meta.url);
const status = (target, name) => target.getByRole('img', { name, exact: true });

/** The characters of a one-line text, in the order in which they are drawn. */
const readFromLeft = (line) =>
    line.evaluate((element) => {
        const drawn = [];
        const range = document.createRange();
        const nodes = document.createTreeWalker(element, window.NodeFilter.SHOW_TEXT);
        while (nodes.nextNode()) {
            for (let at = 0; at < nodes.currentNode.length; at += 1) {
                range.setStart(nodes.currentNode, at);
                range.setEnd(nodes.currentNode, at + 1);
                drawn.push([range.getBoundingClientRect().x, range.toString()]);
            }
        }
        return drawn
            .sort(([one], [other]) => one - other)
            .map(([, character]) => character)
            .join('');
    });

test('a text reaches a second member as it was written, under the sender’s current name', async ({
    forum,
    openApp,
}) => {
    const writer = await openApp({
        as: await forum.addMember({ displayName: 'Example writer' }),
        path,
        permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
    });
    // The account’s language holds on a device that has another.
    const reader = await openApp({ as: await forum.addMember({ language: 'ar' }), path });
    const message = field(writer, 'Message');
    await expect(text(writer, 'No messages yet')).toBeVisible();

    await test.step('Enter sends, but not with Shift or during composition', async () => {
        await message.fill('Hello');
        await message.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
        await message.press('Shift+Enter');
        await message.pressSequentially('forum');
        await message.press('Enter');
        await message.press('Enter');
        await expect(message).toHaveValue('');
        await expect(status(writer, 'Sent')).toHaveCount(1);
        await expect(rows(reader)).toHaveText([/Example writer.*Hello\nforum/s]);
    });

    await test.step('markup stays text, and each text takes its own direction', async () => {
        const markup = '<b>hi</b> {{name}} $t(chat.send) 100% a_b';
        const directions = {
            [markup]: 'ltr',
            'نلتقي غدا في Hall B': 'rtl',
            'See you in القاعة': 'ltr',
        };
        for (const [words, direction] of Object.entries(directions)) {
            await write(writer, words);
            await expect(text(row(writer, words), words)).toHaveCSS('direction', direction);
            await expect(text(reader, words)).toHaveCSS('direction', direction);
        }
        const call = 'اتصل على +٩٦٢ ٧٩ ١٢٣ غدا';
        await write(writer, call);
        expect(await readFromLeft(text(reader, call))).toContain('+٩٦٢ ٧٩ ١٢٣');
        await write(writer, 'Read https://example.org/a?b=1.');
        await expect(rows(reader).getByRole('link')).toHaveAttribute(
            'href',
            'https://example.org/a?b=1'
        );
        await expect(reader.getByText('Example writer')).toHaveCount(1);
        await expectAccessible(reader);
    });

    await test.step('a text that is too long is kept, also over a restart', async () => {
        const essay = `${'a'.repeat(4000)}😀`;
        await message.fill(essay);
        await message.press('Enter');
        await expect(writer.getByRole('alert')).toHaveText('At most 4000 characters');
        await writer.reload();
        await expect(message).toHaveValue(essay);
        await write(writer, essay.slice(1));
        await button(reader, 'قراءة المزيد').click();
        await expect(text(reader, essay.slice(1))).toBeVisible();
    });

    await test.step('a new name shows on new messages', async () => {
        await openTab(writer, 'More');
        await writer.getByRole('button', { name: /Profile/ }).click();
        await field(writer, 'Display name').fill('{{name}} <b>x</b>');
        await button(writer, 'Save').click();
        await expect(text(writer, 'Changes saved')).toBeVisible();
        await openTab(writer, 'Chat');
        await chooseAction(writer, `${'a'.repeat(500)} …`, 'Delete');
        await button(
            writer.getByRole('dialog', { name: 'Delete this message?' }),
            'Delete'
        ).click();
        await expect(text(reader, 'حُذفت الرسالة')).toBeVisible();
        await write(writer, 'Renamed');
        await expect(text(reader, 'Renamed')).toBeInViewport();
        await expect(reader.getByText('{{name}} <b>x</b>')).toBeVisible();
    });

    await test.step('a right click offers to copy', async () => {
        await text(writer, 'Renamed').click({ button: 'right' });
        await expectAccessible(writer, writer.getByRole('dialog'));
        await button(writer, 'Copy text').click();
        await expect(text(writer, 'Text copied')).toBeVisible();
        expect(await writer.evaluate(() => navigator.clipboard.readText())).toBe('Renamed');
    });

    await test.step('several are selected by mouse and keys, and Escape or Back ends it', async () => {
        const box = (words) => writer.getByRole('checkbox', { name: words });
        const bar = writer.getByRole('group', { name: 'Selected messages' });
        await write(writer, 'Second');
        await expect(text(reader, 'Second')).toBeVisible();
        await chooseAction(writer, 'Second', 'Select');
        await expect(box('Second')).toBeFocused();
        await writer.keyboard.press('Space');
        await expect(bar).toContainText('0 selected');
        await writer.keyboard.press('Escape');
        await expect(button(row(writer, 'Second'), 'Actions')).toBeFocused();
        await chooseAction(writer, 'Second', 'Select');
        await expect(bar).toBeVisible();
        await writer.evaluate(() => window.history.back());
        await expect(bar).toBeHidden();

        await chooseAction(writer, 'Second', 'Select');
        await box('Renamed').click();
        await expectAccessible(writer);
        await button(bar, 'Delete').click();
        const question = writer.getByRole('dialog', { name: 'Delete 2 messages?' });
        await button(question, 'Cancel').press('Escape');
        await expect(question).toBeHidden();
        await button(bar, 'Delete').click();
        await button(question, 'Delete').click();
        await expect(text(reader, 'حُذفت الرسالة')).toHaveCount(3);
    });
});

test('a member asks in a poll, votes change, and it closes', async ({ forum, openApp }) => {
    const [author, voter] = [await seatMember(forum), await seatMember(forum)];
    const page = await openApp({ as: author, path, prepare: installSharedClock });
    const vote = ({ id, poll }, at) =>
        voter.act('poll.vote', { messageId: id, optionIds: [poll.options[at].id] });
    const option = (label) => rows(page).getByRole('radio').filter({ hasText: label });

    await button(page, 'New poll').click();
    await field(page, 'Question').fill('Where shall we meet?');
    await field(page, 'Option 1').fill('Hall');
    await button(page, 'Send poll').click();
    await expect(page.getByRole('alert')).toHaveText('Fill this in');
    await field(page, 'Option 2').fill('Park');
    for (const [number, label] of [
        [3, ''],
        [4, 'Hall'],
    ]) {
        await button(page, 'Add an option').click();
        await field(page, `Option ${number}`).fill(label);
    }
    await field(page, 'Closing time (optional)').fill('2020-01-01T10:00');
    await button(page, 'Send poll').click();
    await expect(page.getByRole('alert')).toHaveText([
        'This is already in the list',
        'Choose a later time',
    ]);
    await expect(field(page, 'Option 4')).toHaveAttribute('aria-invalid', 'true');
    await expectAccessible(page);
    await field(page, 'Option 4').fill(`${'x'.repeat(79)}😀`);
    await field(page, 'Closing time (optional)').fill('2090-01-01T10:00');
    await button(page, 'Send poll').click();

    await expect(rows(page).getByRole('radio')).toHaveCount(3);
    const asked = await voter.hear('message.created');
    await option('Hall').click();
    await vote(asked, 0);
    await expect(option('Hall')).toContainText('2 votes (100%)');
    await expectAccessible(page, rows(page));

    await option('Park').click();
    await expect(option('Hall')).toContainText('1 vote (50%)');
    await expect(option('Hall')).not.toBeChecked();
    await expect.poll(async () => (await readLatest(voter)).poll.options[1].votes).toBe(1);
    await chooseAction(page, 'Where shall we meet?', 'Take back my vote');
    await expect(option('Hall')).toContainText('1 vote (100%)');
    await expect.poll(async () => (await readLatest(voter)).poll.voterCount).toBe(1);

    await button(page, 'New poll').click();
    await expect(field(page, 'Question')).toHaveValue('');
    await button(page, 'Back').click();

    const closesAt = new Date(Date.now() + 3_600_000).toISOString();
    const multiple = await voter.send(
        draftPoll({ question: 'Which days?', options: ['A', 'B'], multiple: true, closesAt })
    );
    const boxes = row(page, 'Which days?').getByRole('checkbox');
    await boxes.nth(0).click();
    await boxes.nth(1).click();
    await vote(multiple, 0);
    await expect.poll(async () => (await readLatest(voter)).poll.options[1].votes).toBe(1);
    await expect(boxes).toHaveText([/2 votes \(100%\)/, /1 vote \(50%\)/]);
    await page.clock.fastForward('01:01:00');
    await expect(text(page, 'Poll closed')).toBeVisible();
    await expect(boxes.nth(1)).toBeDisabled();
});

test('filters narrow the chat and the saved messages, and lead back to the room', async ({
    forum,
    openApp,
}) => {
    const other = await seatMember(forum);
    const page = await openApp({ as: await forum.addMember(), path });
    await other.send('A plain text');
    await expect(text(page, 'A plain text')).toBeVisible();

    const emptyStates = {
        Voice: 'No voice messages yet',
        Video: 'No videos yet',
        Images: 'No images yet',
        Files: 'No files yet',
        Polls: 'No polls yet',
        Mine: 'You haven’t sent anything yet',
    };
    for (const [filter, title] of Object.entries(emptyStates)) {
        await chooseFilter(page, filter);
        await expect(text(page, title)).toBeVisible();
    }
    await write(page, 'My own text');
    await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
    const video = await upload(other, await fs.readFile(VIDEO), { kind: 'video' });
    await other.send({ type: 'video', text: 'A clip', mediaUrl: video.url });
    await other.send(draftPoll());

    const matches = {
        Text: [/A plain text/, /My own text/],
        // A grid's tile shows only the video's length.
        Video: [/0:05/],
        Polls: [/Where shall/],
        Mine: [/My own text/],
    };
    for (const [filter, expected] of Object.entries(matches)) {
        await chooseFilter(page, filter);
        await expect(rows(page)).toHaveText(expected);
    }
    await chooseFilter(page, 'All');

    await button(page, 'Saved messages').click();
    await expect(text(page, 'Nothing saved')).toBeVisible();
    await button(page, 'Back').click();
    await chooseAction(page, 'A clip', 'Save');
    await chooseAction(page, 'A plain text', 'Save');
    await button(page, 'Saved messages').click();
    await expect(button(page, 'Unsave')).toHaveCount(2);
    await expectAccessible(page);
    await chooseFilter(page, 'Video');
    await expect(button(page, 'Unsave')).toHaveCount(1);
    await expect(page.getByRole('button', { name: /Play video/ })).toBeVisible();

    await button(page, 'Show in chat').click();
    await expect(row(page, 'A clip')).toBeInViewport();
    await expect(page).toHaveURL(/\/app\/chat$/);

    await openTab(page, 'More');
    await button(page, 'Saved messages').click();
    await chooseFilter(page, 'Video');
    const card = await button(page, 'Show in chat').boundingBox();
    await page.mouse.move(320, card.y + 10);
    await page.mouse.down();
    await page.mouse.move(120, card.y + 10, { steps: 5 });
    await page.mouse.up();
    await expect(text(page, 'No saved videos')).toBeVisible();
    // The offer to undo leaves the chips free.
    await chooseFilter(page, 'Text');
    await button(page, 'Hide notice').click();
    await button(page, 'Show in chat').click();
    await expect(row(page, 'A plain text')).toBeInViewport();
});
