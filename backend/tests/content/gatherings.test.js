import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { connectDevice } from '../support/devices.js';
import { runAs } from '../support/runAs.js';
import { uploadPicture } from '../support/uploads.js';
import { useStaffedForum } from '../support/useForum.js';

import { announceGathering, describeGathering, inHours } from './helpers.js';

const { forum, editor, member } = useStaffedForum();

beforeEach(() => sql`DELETE FROM gatherings`.execute(getDatabase()));

const send = (fields) => editor.post('/gatherings').send({ ...describeGathering(), ...fields });
const announce = (hours) => announceGathering(editor, hours);
const edit = ({ id }, changes) => editor.patch(`/gatherings/${id}`).send(changes);
const read = async (path) => (await member.get(path).expect(200)).body;

test('one at latitude 0, longitude 0 is created once, however often it is sent', async () => {
    const id = randomUUID();
    const gathering = {
        id,
        ...describeGathering(),
        status: 'upcoming',
        coverUrl: null,
        cover: null,
        photoCount: 0,
        movedAt: null,
        planChangedBy: null,
    };

    await send({ id }).expect(201, gathering);
    await send({ id }).expect(200, gathering);

    expect(await read('/gatherings')).toEqual({ items: [gathering], nextCursor: null });
});

test('an end before the start is refused, also when only one of them changes', async () => {
    const gathering = await announce(48);

    for (const request of [
        () => send({ endsAt: inHours(47) }),
        () => edit(gathering, { startsAt: inHours(50) }),
    ]) {
        const { body } = await request().expect(400);
        expect(body.error.fields).toEqual({ endsAt: { code: 'ends_before_start' } });
    }
});

test('an edit that has not seen a new time is refused', async () => {
    const gathering = await announce(48);
    const expected = { startsAt: gathering.startsAt };
    const { body: current } = await edit(gathering, { startsAt: inHours(47), expected }).expect(
        200
    );

    const { body } = await edit(gathering, { startsAt: inHours(46), expected }).expect(409);

    expect(body.error.current).toEqual(current);
    expect(await read(`/gatherings/${gathering.id}`)).toEqual(current);
});

test('status follows the clock, and the next one is the earliest that has not ended', async () => {
    expect(await read('/gatherings/next')).toEqual({ gathering: null });
    const [later, past, running, cancelled] = await Promise.all([48, -48, -1, -1.5].map(announce));
    await edit(cancelled, { status: 'cancelled' }).expect(200);
    const list = async (query) => (await read(`/gatherings?${query}`)).items.map(({ id }) => id);

    expect(past.status).toBe('past');
    expect(await read('/gatherings/next')).toEqual({ gathering: running });
    expect(await list('status=upcoming')).toEqual([later.id, running.id]);
    expect(await list('status=past')).toEqual([past.id]);
    expect(await list('status=cancelled')).toEqual([cancelled.id]);
    const { nextCursor } = await read('/gatherings?limit=2');
    expect(await list(`cursor=${nextCursor}`)).toEqual([cancelled.id, past.id]);
});

test('members hear of a cancellation once, and editing does not undo it', async () => {
    const gathering = await announce();
    const device = await connectDevice(forum.url, member);

    await edit(gathering, { status: 'cancelled' }).expect(200);
    await edit(gathering, { status: 'cancelled' }).expect(200);
    await edit(gathering, { status: 'upcoming' }).expect(400);
    const { body } = await edit(gathering, { title: 'Renamed' }).expect(200);
    const last = await announce();

    await device.hear('gathering.changed', ({ id }) => id === last.id);
    device.socket.close();
    expect(body).toMatchObject({ title: 'Renamed', status: 'cancelled' });
    expect(device.heard.filter(({ event }) => event === 'gathering.cancelled')).toEqual([
        {
            event: 'gathering.cancelled',
            payload: { ...gathering, status: 'cancelled', planChangedBy: editor.id },
        },
    ]);
});

test('a new start or place is a move, which a device hears of now or on its return', async () => {
    const [gathering, past, cancelled] = await Promise.all([48, -48, 72].map(announce));
    const device = await connectDevice(forum.url, member);
    const change = async (which, changes) => (await edit(which, changes).expect(200)).body;

    await change(gathering, { ...gathering, title: 'Renamed', topic: 'New', endsAt: inHours(60) });
    await change(gathering, { placeName: gathering.placeName.toUpperCase(), lat: 0.0002 });
    await change(past, { placeName: 'The old hall' });
    await change(cancelled, { placeName: 'The park' });
    await change(cancelled, { placeName: 'The club', status: 'cancelled' });
    expect((await read('/summary')).moves).toEqual([]);

    const moves = [];
    for (const changes of [{ startsAt: inHours(49) }, { placeName: 'The roof' }, { lng: 0.01 }]) {
        moves.push(await change(gathering, changes));
    }
    await device.hear('gathering.moved', ({ lng }) => lng === 0.01);
    device.socket.close();
    const heard = device.heard.filter(({ event }) => event === 'gathering.moved');
    expect(heard.map(({ payload }) => payload).filter(({ id }) => id !== cancelled.id)).toEqual(
        moves
    );
    expect(heard).toHaveLength(4);
    expect(new Set(moves.map(({ movedAt }) => movedAt)).size).toBe(3);
    expect((await read('/summary')).moves).toEqual([{ ...moves.at(-1), planChangedBy: editor.id }]);
});

test('coverage is added once, gives the cover, and goes when it is removed', async () => {
    const { id } = await announce(-48);
    const path = `/gatherings/${id}/photos`;
    const [first, second] = [await uploadPicture(editor), await uploadPicture(editor)];
    const { body: photo } = await editor.post(path).send({ url: first.url }).expect(201);
    await editor.post(path).send({ url: first.url }).expect(200, photo);
    const { body: newer } = await editor.post(path).send({ url: second.url }).expect(201);

    const { url, width, height, previewUrl, placeholder } = first;
    expect(photo).toMatchObject({
        gatheringId: id,
        url,
        width,
        height,
        previewUrl,
        placeholder,
    });
    expect(await read(`/gatherings/${id}`)).toMatchObject({
        coverUrl: url,
        cover: first,
        photoCount: 2,
    });
    const { items, nextCursor } = await read(`${path}?limit=1`);
    expect([...items, ...(await read(`${path}?cursor=${nextCursor}`)).items]).toEqual([
        newer,
        photo,
    ]);

    await editor.delete(`/gatherings/${randomUUID()}/photos/${photo.id}`).expect(404);
    await editor.delete(`${path}/${photo.id}`).expect(204);
    expect(await read(`/gatherings/${id}`)).toMatchObject({ cover: second, photoCount: 1 });
    await member.get(url).expect(404);
    await member.get(`/gatherings/${randomUUID()}/photos`).expect(404);
});

test('a chosen cover comes before the first photo, and goes when that photo is removed', async () => {
    const [first, chosen] = [await uploadPicture(editor), await uploadPicture(editor)];
    const fields = { id: randomUUID(), coverUrl: chosen.url };
    await send({ coverUrl: (await uploadPicture(member)).url }).expect(400);
    await send(fields).expect(201);
    await send(fields).expect(200);
    const path = `/gatherings/${fields.id}`;
    await editor.post(`${path}/photos`).send({ url: first.url }).expect(201);
    const { body: photo } = await editor.post(`${path}/photos`).send({ url: chosen.url });
    expect(await read(path)).toMatchObject({ coverUrl: chosen.url, cover: chosen });

    await editor.delete(`${path}/photos/${photo.id}`).expect(204);

    expect((await read(path)).coverUrl).toBe(first.url);
    await member.get(chosen.url).expect(404);
});

test('another editor can send a gathering back as they read it', async () => {
    const { id } = await announce(-48);
    const { url } = await uploadPicture(editor);
    await editor.post(`/gatherings/${id}/photos`).send({ url }).expect(201);
    const other = await forum.addMember();
    await editor.patch(`/members/${other.id}`).send({ role: 'editor' }).expect(200);
    const renamed = { ...(await read(`/gatherings/${id}`)), title: 'Renamed' };

    await other.patch(`/gatherings/${id}`).send(renamed).expect(200, renamed);
});

test('a member cannot write gatherings or coverage, even with SQL', async () => {
    const { id } = await announce();
    const { url } = await uploadPicture(editor);
    await editor.post(`/gatherings/${id}/photos`).send({ url }).expect(201);
    const before = await read(`/gatherings/${id}`);
    const own = await uploadPicture(member);
    await member.post('/gatherings').send(describeGathering()).expect(403);
    await member.post(`/gatherings/${id}/photos`).send({ url: own.url }).expect(403);

    for (const insert of [
        sql`INSERT INTO gatherings SELECT ${randomUUID()}, title, topic, starts_at, ends_at, place_name, lat, lng FROM gatherings`,
        sql`INSERT INTO coverage_photos (gathering_id, media_url) VALUES (${id}, ${own.url})`,
    ]) {
        await expect(runAs(member, insert)).rejects.toMatchObject({ code: '42501' });
    }
    await runAs(member, sql`UPDATE gatherings SET cancelled = true; DELETE FROM coverage_photos`);
    expect(await read(`/gatherings/${id}`)).toEqual(before);
});
