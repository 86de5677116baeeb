import { sql } from 'kysely';

import { MOST_UNREAD } from '../../../common/limits.js';
import { readHistory } from '../support/devices.js';
import { runAs } from '../support/runAs.js';
import { useStaffedForum } from '../support/useForum.js';

const { editor: other, member: reader } = useStaffedForum();

// Straight into the table, since thousands through the socket would be slow.
const write = (sender, count) =>
    runAs(
        sender,
        sql`
        INSERT INTO messages (client_id, type, text)
        SELECT gen_random_uuid(), 'text', 'Note' FROM generate_series(1, ${count}::int)
    `
    );

const countUnread = async () => (await readHistory(reader, { limit: 1 })).unreadCount;

test('the unread count stops at its limit, and looks only at the newest 5,000', async () => {
    await write(other, MOST_UNREAD + 1);
    expect(await countUnread()).toBe(MOST_UNREAD);

    await write(reader, 5000 - 3);
    expect(await countUnread()).toBe(3);
});
