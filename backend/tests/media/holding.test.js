import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { runAs } from '../support/runAs.js';
import { upload, uploadPicture } from '../support/uploads.js';
import { useStaffedForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

import { isOnDisk } from './helpers.js';

const { forum, editor, member } = useStaffedForum();

const publish = (...imageUrls) =>
    editor.post('/news').send({ title: 'Title', body: 'Body', imageUrls });

const setAvatar = (owner, avatarUrl) => owner.patch('/account').send({ avatarUrl });

const expectGone = async ({ url, previewUrl }) => {
    for (const address of [url, previewUrl]) {
        await editor.get(address).expect(404);
        await member.get(address).expect(404);
        await waitUntil(async () => !(await isOnDisk(forum, address)));
    }
};

const expectUnattachable = async (request) =>
    expect((await request.expect(400)).body.error).toMatchObject({
        code: 'invalid',
        reason: 'media_gone',
    });

test("an upload is its uploader's alone until it is attached", async () => {
    const { url, previewUrl } = await uploadPicture(member);
    await member.get(url).expect(200);
    await editor.get(url).expect(404);
    await editor.get(previewUrl).expect(404);
    expect((await runAs(editor, sql`SELECT url FROM media WHERE url = ${url}`)).rows).toEqual([]);

    await setAvatar(member, url).expect(200);

    await editor.get(url).expect(200);
    await editor.get(previewUrl).expect(200);
});

test('only its uploader attaches it, and only as its own kind', async () => {
    const others = await uploadPicture(member);
    await expectUnattachable(publish(others.url));
    await setAvatar(member, others.url).expect(200);
    await expectUnattachable(setAvatar(editor, others.url));

    const file = await upload(editor, Buffer.from('Minutes'), { kind: 'file' });
    const own = await uploadPicture(editor);
    for (const url of [
        file.url,
        own.previewUrl,
        '/media/unknown.jpg',
        'https://example.org/a.jpg',
    ]) {
        await expectUnattachable(publish(own.url, url));
    }
    await member.get(own.url).expect(404);
});

test('a file stays while anything holds it, and goes for good with its last holder', async () => {
    const picture = await uploadPicture(editor);
    const { body: item } = await publish(picture.url).expect(201);
    await setAvatar(editor, picture.url).expect(200);

    await editor.delete(`/news/${item.id}`).expect(204);
    await member.get(picture.url).expect(200);

    await setAvatar(editor, null).expect(200);
    await expectUnattachable(setAvatar(editor, picture.url));
    await expectGone(picture);
});

test('an avatar goes when it is replaced, and with its account', async () => {
    const leaver = await forum.addMember();
    const [first, second] = [await uploadPicture(leaver), await uploadPicture(leaver)];
    await setAvatar(leaver, first.url).expect(200);
    await setAvatar(leaver, second.url).expect(200);
    await member.get(first.url).expect(404);
    await member.get(second.url).expect(200);

    await leaver.delete('/account').send({ password: leaver.password }).expect(204);

    await expectGone(first);
    await expectGone(second);
});

test('an upload that is never attached goes after its grace period', async () => {
    const [forgotten, fresh] = [await uploadPicture(member), await uploadPicture(member)];

    await sql`
        UPDATE media SET expires_at = expires_at - interval '24 hours' WHERE url = ${forgotten.url}
    `.execute(getDatabase());

    await expectGone(forgotten);
    await member.get(fresh.url).expect(200);
});

test('a row that holds for editors keeps a file for them alone', async () => {
    await sql`
        CREATE TABLE evidence (url text REFERENCES media);
        CREATE TRIGGER hold_media BEFORE INSERT OR DELETE ON evidence
            FOR EACH ROW EXECUTE FUNCTION hold_media('url', 'editors')
    `.execute(getDatabase());
    const picture = await uploadPicture(member);
    const keep = () => getDatabase().insertInto('evidence').values({ url: picture.url }).execute();
    await expect(keep()).rejects.toMatchObject({ code: 'YF001' });
    await setAvatar(member, picture.url).expect(200);
    await keep();

    await setAvatar(member, null).expect(200);

    await editor.get(picture.url).expect(200);
    await member.get(picture.url).expect(404);
    await expectUnattachable(setAvatar(member, picture.url));
    await getDatabase().deleteFrom('evidence').execute();
    await expectGone(picture);
});

test.each([
    "INSERT INTO media (url, kind, file_size) VALUES ('/media/a', 'image', 1)",
    'UPDATE media SET member_holds = 1',
    'DELETE FROM media',
    'DELETE FROM upload_tallies',
    `CREATE TEMPORARY TABLE decoy (url text);
        CREATE TRIGGER let_go BEFORE DELETE ON decoy
        FOR EACH ROW EXECUTE FUNCTION hold_media('url', 'members', 'image')`,
])('the database refuses even an editor: %s', async (statement) => {
    await expect(runAs(editor, sql.raw(statement))).rejects.toMatchObject({ code: '42501' });
});
