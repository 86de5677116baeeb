import { sql } from 'kysely';

import { asMember } from '../../config/database.js';
import { countFrom, readHistory, seatMember } from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum({ RATE_LIMITS: 'on' });

const readSlowly = ({ id }) => asMember(id, (db) => sql`SELECT pg_sleep(0.03)`.execute(db));

test("a send and a read pass another member's 50 slow reads", async () => {
    const [searcher, sender] = await Promise.all([forum.addMember(), seatMember(forum)]);
    let finished = 0;
    const reads = countFrom(1, 50).map(() => readSlowly(searcher).then(() => (finished += 1)));

    await sender.send('In between');
    await readHistory(sender);
    expect(finished).toBeLessThan(50);
    await Promise.all(reads);
});

test('100 calls of a member wait their turn, and one more is refused for now', async () => {
    const member = await forum.addMember();
    const read = () => asMember(member.id, async () => 'answered');
    const results = await Promise.allSettled(countFrom(1, 101).map(read));

    expect(results.filter(({ value }) => value === 'answered')).toHaveLength(100);
    expect(results.at(-1).reason).toMatchObject({ code: 'rate_limited' });
    await readHistory(member);
});
