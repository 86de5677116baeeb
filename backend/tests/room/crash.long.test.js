import {
    connectDevice,
    countFrom,
    interruptBurst,
    readChangedMessages,
} from '../support/devices.js';
import { spawnForum } from '../support/spawnForum.js';

let forum;

beforeAll(async () => {
    forum = await spawnForum();
}, 180_000);

afterAll(() => forum.dispose());

test.each([
    ['kill -9', 'kill'],
    ['a clean stop', 'stop'],
])(
    '%s during a burst loses nothing acknowledged or heard, and retries double nothing',
    async (_name, end) => {
        const member = await forum.addMember();
        const devices = await Promise.all(
            countFrom(1, 10).map(() => connectDevice(forum.url, member))
        );
        const { sent, unanswered } = await interruptBurst(devices, forum[end]);

        await forum.restart();
        const device = await connectDevice(forum.url, member);
        for (const draft of unanswered) await device.act('message.send', draft);

        const stored = await readChangedMessages(member);
        expect(stored.map(({ seq }) => seq)).toEqual(countFrom(1, stored.length));
        const heard = devices[0].getRoomEvents().map(({ payload }) => payload);
        for (const message of [...sent, ...heard])
            expect(stored[message.seq - 1].id).toBe(message.id);
        expect(stored.filter(({ senderId }) => senderId === member.id)).toHaveLength(
            sent.length + unanswered.length
        );
        expect(forum.output).not.toMatch(/error/i);
    }
);
