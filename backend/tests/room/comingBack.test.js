import { randomUUID } from 'node:crypto';

import { announceGathering, inHours } from '../content/helpers.js';
import { draftPoll, readChangedMessages, readHistory, seatMember } from '../support/devices.js';
import { uploadPicture } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let editor;
let member;

beforeAll(async () => {
    editor = await seatMember(forum, {}, forum.addEditor);
    member = await seatMember(forum);
});

describe('devices that catch up on the same messages', () => {
    // History is built for each call, so it says what the changes must be.
    const expectSameAsHistory = async () => {
        for (const reader of [editor, member, editor]) {
            const changed = await readChangedMessages(reader);
            const { items } = await readHistory(reader);
            expect(changed.toSorted((one, other) => other.seq - one.seq)).toEqual(items);
        }
    };

    test('each get their own choices, and every later change', async () => {
        const { id: messageId, poll } = await editor.send(draftPoll());
        await editor.send({ text: 'A reply', replyToId: messageId });
        const steps = [
            () => editor.act('poll.vote', { messageId, optionIds: [poll.options[0].id] }),
            () => member.act('message.react', { messageId, emoji: '👍' }),
            () => member.act('message.save', { messageId }),
            () => editor.patch('/account').send({ displayName: 'Another name' }).expect(200),
            () => editor.act('message.delete', { messageId }),
        ];
        for (const step of steps) {
            await step();
            await expectSameAsHistory();
        }
    });
});

describe("the lists' versions", () => {
    const readVersions = async () => (await member.get('/summary').expect(200)).body.versions;

    const expectChanged = async (lists, change) => {
        const before = await readVersions();
        const result = await change();
        const after = await readVersions();
        expect(Object.keys(after).filter((list) => after[list] !== before[list])).toEqual(lists);
        return result;
    };

    test('follow the news', async () => {
        const imageUrls = [(await uploadPicture(editor)).url];
        const { body } = await expectChanged(['news'], () =>
            editor.post('/news').send({ title: 'Title', body: 'Body', imageUrls }).expect(201)
        );
        const path = `/news/${body.id}`;
        await expectChanged(['news'], () => editor.patch(path).send({ title: 'New' }).expect(200));
        await expectChanged(['news'], () => editor.delete(path).expect(204));
    });

    test('follow a gathering, its photos and the reminders of it', async () => {
        const { id } = await expectChanged(['gatherings'], () => announceGathering(editor));
        const reminder = {
            gatheringId: id,
            leadMinutes: 15,
            fireAt: inHours(1),
            repeat: 'none',
            timeZone: 'UTC',
        };
        const remind = (who) => who.put(`/reminders/${randomUUID()}`).send(reminder).expect(200);
        await expectChanged([], () => remind(editor));
        await expectChanged(['reminders'], () => remind(member));
        await expectChanged(['gatherings', 'reminders'], () =>
            editor
                .patch(`/gatherings/${id}`)
                .send({ startsAt: inHours(47) })
                .expect(200)
        );

        const past = await announceGathering(editor, -48);
        const { url } = await uploadPicture(editor);
        await expectChanged(['gatherings'], () =>
            editor.post(`/gatherings/${past.id}/photos`).send({ url }).expect(201)
        );
    });

    test("follow the member's own saves and blocks", async () => {
        const { id: messageId } = await expectChanged([], () => editor.send('A text'));
        await expectChanged([], () => editor.act('message.save', { messageId }));
        await expectChanged(['saves'], () => member.act('message.save', { messageId }));
        await expectChanged(['blocks'], () => member.put(`/blocks/${editor.id}`).expect(204));
        await expectChanged(['blocks'], () =>
            editor.patch('/account').send({ displayName: 'A third name' }).expect(200)
        );
    });
});
