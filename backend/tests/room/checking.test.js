import { countFrom, readHistory, seatMember } from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();

test('a check says where the room stands, with the changes only if they are few and short', async () => {
    const [sender, reader] = await Promise.all([seatMember(forum), seatMember(forum)]);
    await Promise.all(countFrom(1, 31).map((number) => sender.send(`Number ${number}`)));
    const check = (since) => reader.act('room.check', { since });
    const { rev, epoch } = await readHistory(reader);

    expect(await check(rev)).toEqual({
        ok: true,
        seq: 31,
        rev,
        epoch,
        lastReadSeq: 0,
        unreadCount: 31,
        changes: null,
    });
    const { body } = await reader.get(`/messages/changes?since=${rev - 30}`).expect(200);
    expect((await check(rev - 30)).changes).toEqual(body);
    expect((await check(rev - 31)).changes).toBeNull();

    await Promise.all(countFrom(1, 4).map(() => sender.send('ن'.repeat(4000))));
    expect(await check(rev)).toMatchObject({ rev: rev + 4, changes: null });
    expect((await reader.ask('room.check', { since: -1 })).error.code).toBe('invalid');
});
