import fs from 'node:fs/promises';

import { MB } from '../../../common/limits.js';
import { getDatabase } from '../../config/database.js';
import { recordBackup } from '../../services/backup/lastBackup.js';
import { announceGathering } from '../content/helpers.js';
import { seatMember } from '../support/devices.js';
import { useStaffedForum } from '../support/useForum.js';

const { forum, editor, member } = useStaffedForum();

const read = async (who, path) => (await who.get(path).expect(200)).body;

test('the summary has what a device would otherwise ask for one by one', async () => {
    const cancel = async (hours) => {
        const { id } = await announceGathering(editor, hours);
        return (await editor.patch(`/gatherings/${id}`).send({ status: 'cancelled' })).body;
    };
    const coming = await cancel(48);
    await cancel(-48);
    await announceGathering(editor);
    const sender = await seatMember(forum);
    const { id: messageId } = await sender.send('An advert');
    sender.socket.close();
    await member.post('/reports').send({ messageId, reason: 'spam' }).expect(201);
    await member.put('/device-token').send({ token: 'local-a', platform: 'web' }).expect(204);

    const versionOf = async (path) => (await read(member, `${path}?known=none`)).version;
    expect(await read(member, '/summary')).toEqual({
        account: await read(member, '/account'),
        forum: await read(member, '/forum'),
        cancellations: [coming],
        moves: [],
        deviceToken: 'local-a',
        openReportCount: 0,
        host: null,
        unreadNews: { count: 0, items: [] },
        newsReactions: [],
        versions: {
            news: expect.any(String),
            gatherings: expect.any(String),
            blocks: await versionOf('/blocks'),
            reminders: await versionOf('/reminders'),
            saves: await versionOf('/saved-messages/marks'),
        },
    });
    expect(await read(editor, '/summary')).toMatchObject({ deviceToken: null, openReportCount: 1 });
});

describe('tells an editor', () => {
    const readHost = async () => (await read(editor, '/summary')).host;
    const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

    afterEach(() => jest.restoreAllMocks());

    test.each([
        [40_000, 3000, false],
        [40_000, 2000, true],
        [1000, 600, false],
        [1000, 400, true],
    ])('whether a disk of %d MB is low with %d free', async (blocks, bavail, isDiskLow) => {
        jest.spyOn(fs, 'statfs').mockResolvedValue({ blocks, bavail, bsize: MB });
        const sizes = { freeBytes: bavail * MB, totalBytes: blocks * MB };
        expect(await readHost()).toMatchObject({ ...sizes, isDiskLow });
    });

    test('when the last backup was made, and whether the next is late', async () => {
        expect(await readHost()).toMatchObject({ lastBackupAt: null, isBackupLate: false });
        await getDatabase()
            .updateTable('members')
            .set({ createdAt: daysAgo(2) })
            .execute();
        expect(await readHost()).toMatchObject({ lastBackupAt: null, isBackupLate: true });

        for (const [days, isBackupLate] of [
            [7.5, false],
            [8.5, true],
        ]) {
            const createdAt = daysAgo(days);
            await recordBackup(forum.dataDir, { createdAt });
            expect(await readHost()).toMatchObject({ lastBackupAt: createdAt, isBackupLate });
        }
    });
});
