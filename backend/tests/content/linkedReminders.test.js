import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { connectDevice } from '../support/devices.js';
import { runAs } from '../support/runAs.js';
import { uploadPicture } from '../support/uploads.js';
import { useStaffedForum } from '../support/useForum.js';

import { announceGathering, inHours } from './helpers.js';

const { forum, editor, member } = useStaffedForum();

const remind = (fields, id = randomUUID()) =>
    member
        .put(`/reminders/${id}`)
        .send({ fireAt: inHours(47), repeat: 'none', timeZone: 'UTC', ...fields });

const listTitles = async (gatheringId) =>
    (await member.get('/reminders')).body.items
        .filter((reminder) => reminder.gatheringId === gatheringId)
        .map(({ title }) => title)
        .sort();

test('a reminder takes each new title of its gathering, unless it has one of its own', async () => {
    const { id, title } = await announceGathering(editor);
    for (const named of [title, undefined, 'Mine']) {
        await remind({ gatheringId: id, title: named }).expect(200);
    }
    await remind({}).expect(400);

    const clipped = 'ج'.repeat(79);
    await editor.patch(`/gatherings/${id}`).send({ title: `${clipped} and on` });
    await remind({ gatheringId: id }).expect(200);
    expect(await listTitles(id)).toEqual(['Mine', clipped, clipped, clipped]);
    await editor.patch(`/gatherings/${id}`).send({ title: 'Renamed' });
    expect(await listTitles(id)).toEqual(['Mine', 'Renamed', 'Renamed', 'Renamed']);
});

test('only an editor deletes a gathering, whose pictures go and whose reminders stay as cancelled', async () => {
    const [{ id }, other] = [await announceGathering(editor), await announceGathering(editor)];
    const path = `/gatherings/${id}`;
    const [cover, photo] = [await uploadPicture(editor), await uploadPicture(editor)];
    await editor.patch(path).send({ coverUrl: cover.url }).expect(200);
    await editor.post(`${path}/photos`).send({ url: photo.url }).expect(201);
    const { body: reminder } = await remind({
        gatheringId: id,
        leadMinutes: 90,
        note: 'Bring water',
    }).expect(200);
    await remind({ gatheringId: other.id }).expect(200);
    await member.delete(path).expect(403);
    await runAs(member, sql`DELETE FROM gatherings`);
    expect(await listTitles(id)).toHaveLength(1);
    const device = await connectDevice(forum.url, member);

    await editor.delete(path).expect(204);

    await device.hear('gathering.changed', (changed) => changed.id === id);
    device.socket.close();
    await editor.delete(path).expect(404);
    for (const gone of [path, cover.url, photo.url]) await member.get(gone).expect(404);
    const kept = { ...reminder, gatheringId: null, leadMinutes: null, gatheringCancelled: true };
    const { items } = (await member.get('/reminders')).body;
    expect(items.filter(({ gatheringCancelled }) => gatheringCancelled)).toEqual([kept]);

    // As Undo adds it again.
    const { body: copy } = await remind(kept).expect(200);
    expect(copy.gatheringCancelled).toBe(true);
});

test('an edit that takes a cancelled gathering for a coming one is refused with it', async () => {
    const path = `/gatherings/${(await announceGathering(editor)).id}`;
    const { body: cancelled } = await editor.patch(path).send({ status: 'cancelled' });
    const { body } = await editor
        .patch(path)
        .send({ title: 'New', status: 'upcoming' })
        .expect(400);
    expect(body.error.current).toEqual(cancelled);
});
