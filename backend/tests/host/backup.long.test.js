import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import * as tar from 'tar';

import { findLastBackupTime } from '../../services/backup/lastBackup.js';
import OperatorError from '../../utils/OperatorError.js';
import { createClient } from '../support/clients.js';
import {
    connectDevice,
    draftPoll,
    seatMember,
    readHistory,
    uploadFile,
} from '../support/devices.js';
import { restoreInProcess } from '../support/inProcess.js';
import { runCli } from '../support/runCli.js';
import { logIn, refresh } from '../support/signInSteps.js';
import { spawnForum } from '../support/spawnForum.js';
import { createTempDir, removeDir } from '../support/testData.js';
import { download, uploadPicture } from '../support/uploads.js';
import { waitUntil } from '../support/waitUntil.js';

const AWKWARD_TEXT = 'سطر "أول"\n\\n \u2028 \' $1 😀';
const ALBUM_ID = randomUUID();
const DETAILS = { rules: AWKWARD_TEXT, contact: 'organisers@example.org', registrationOpen: false };

// With TEST_DATABASE_URL the forum starts on PostgreSQL, moves to the embedded engine, and returns.
let forum;
let folder;
let editor;
let member;
let suspended;
let evidence;
let picture;
let scheduled;
let backup;

const succeed = async (...args) => {
    const { code, stdout, stderr } = await runCli(...args);
    expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
    return stdout;
};

const fillForum = async () => {
    editor = await seatMember(forum, {}, forum.addEditor);
    member = await seatMember(forum, { phone: '0501234567' });
    picture = await uploadPicture(editor);
    const post = (url, body) => editor.post(url).send(body).expect(201);
    await post('/news', { title: 'Example', body: AWKWARD_TEXT, imageUrls: [picture.url] });
    const { body: gathering } = await post('/gatherings', {
        title: 'Example',
        topic: 'Example',
        placeName: 'Hall',
        lat: 0.1 + 0.2,
        lng: -9.2372,
        startsAt: '2030-01-01T18:00:00Z',
        endsAt: '2030-01-01T20:00:00Z',
    });
    scheduled = (
        await post('/news', {
            title: 'Scheduled',
            body: '**Example**',
            language: 'en',
            translation: { title: 'مثال', body: AWKWARD_TEXT },
            format: 'markdown',
            imageUrls: [(await uploadPicture(editor)).url],
            captions: ['A caption'],
            coverFocus: { x: 0.1 + 0.2, y: 1 },
            gatheringId: gathering.id,
            publishAt: '2999-01-01T00:00:00Z',
        })
    ).body;
    const reminder = { title: 'Example', repeat: 'weekly', timeZone: 'Africa/Cairo' };
    await member
        .put(`/reminders/${randomUUID()}`)
        .send({ ...reminder, fireAt: gathering.startsAt, gatheringId: gathering.id })
        .expect(200);
    await member.patch('/account').send({ avatarUrl: (await uploadPicture(member)).url });

    const { id: messageId, poll } = await editor.send(draftPoll());
    await member.act('poll.vote', { messageId, optionIds: [poll.options[0].id] });
    await member.act('message.react', { messageId, emoji: '👍' });
    await member.act('message.save', { messageId });
    await member.send({ text: AWKWARD_TEXT, replyToId: messageId });
    const { url: mediaUrl } = await uploadPicture(member);
    const part = await member.send({
        type: 'image',
        mediaUrl,
        albumId: ALBUM_ID,
        text: 'Teh lake',
    });
    await member.act('message.edit', {
        messageId: part.id,
        text: 'The lake',
        mentionIds: [editor.id],
    });
    await editor.act('message.pin', { messageId: part.id, pinned: true });
    const { url } = await uploadFile(member, 'محضر الاجتماع.pdf');
    const attachment = await member.send({ type: 'file', mediaUrl: url });
    await post('/reports', { messageId: attachment.id, reason: 'spam' });
    await member.put(`/blocks/${editor.id}`).expect(204);

    suspended = await seatMember(forum);
    evidence = await uploadPicture(suspended);
    const removed = await suspended.send({ type: 'image', mediaUrl: evidence.url });
    await post('/reports', { messageId: removed.id, reason: 'harassment', note: AWKWARD_TEXT });
    await suspended.act('message.delete', { messageId: removed.id });
    await editor.patch(`/members/${suspended.id}`).send({ suspended: true }).expect(200);
    await editor.patch('/forum').send(DETAILS).expect(200);
};

// Each table as its sorted rows, and each other file as its bytes.
const readBackup = async (file) => {
    const entries = {};
    await tar.list({ file, onReadEntry: (entry) => (entries[entry.path] = entry.concat()) });
    const contents = {};
    for (const [name, bytes] of Object.entries(entries)) {
        if (name === 'manifest.json' || name.includes('room_state')) continue;
        contents[name] = name.endsWith('.gz')
            ? gunzipSync(await bytes)
                  .toString()
                  .split('\n')
                  .sort()
            : (await bytes).toString('base64');
    }
    return contents;
};

beforeAll(async () => {
    [forum, folder] = await Promise.all([spawnForum(), createTempDir()]);
    await fillForum();
    backup = path.join(folder, 'forum.tar.gz');
    expect(await succeed(forum.env, 'backup', backup)).toMatch(/Exporting messages: 5 rows/);
}, 120_000);

afterAll(() => Promise.all([forum.dispose(), removeDir(folder)]));

test('a backup is private, and is not written over unasked', async () => {
    expect((await stat(backup)).mode & 0o077).toBe(0);
    expect((await runCli(forum.env, 'backup', backup)).stderr).toMatch(/already exists/);
    expect(await readdir(forum.dataDir)).not.toContain('backup.tmp');
});

test('editors see when the backup was made', async () => {
    const { lastBackupAt } = (await editor.get('/summary').expect(200)).body.host;
    const writtenAt = (await stat(backup)).mtimeMs;
    expect(Math.abs(writtenAt - Date.parse(lastBackupAt))).toBeLessThan(120_000);
});

test('a restore never replaces a forum unasked, nor with a damaged file', async () => {
    const before = await readHistory(member);
    expect((await runCli(forum.env, 'restore', backup)).stderr).toMatch(/Add --replace/);

    const bytes = await readFile(backup);
    const flipped = Buffer.from(bytes);
    flipped[bytes.indexOf('Example minutes')] ^= 1;
    const damaged = path.join(folder, 'damaged.tar.gz');
    for (const content of [flipped, bytes.subarray(0, -2000), 'not a backup']) {
        await writeFile(damaged, content);
        expect(await runCli(forum.env, 'restore', '--replace', damaged)).toMatchObject({
            code: 1,
            stderr: `${damaged} is not a Youth Forum backup, or is damaged.\n`,
        });
    }
    expect(await readHistory(member)).toEqual(before);
});

test('every row and file survives a move to a new folder', async () => {
    const env = { DATA_DIR: path.join(folder, 'new') };
    const moved = path.join(folder, 'moved.tar.gz');
    await restoreInProcess(env, backup);
    await expect(restoreInProcess(env, backup)).rejects.toThrow(/Add --replace/);
    const restoredFrom = await findLastBackupTime(env.DATA_DIR);
    expect(restoredFrom).toEqual(await findLastBackupTime(forum.dataDir));
    await succeed(env, 'backup', moved);
    expect((await findLastBackupTime(env.DATA_DIR)) - restoredFrom).toBeGreaterThan(0);

    expect(await readBackup(moved)).toEqual(await readBackup(backup));
    backup = moved;
}, 120_000);

const editBackup = async (name, edit) => {
    const unpacked = await mkdtemp(path.join(folder, 'unpacked-'));
    const file = path.join(folder, name);
    await tar.extract({ file: backup, cwd: unpacked });
    await edit(unpacked);
    await tar.create({ file, cwd: unpacked, gzip: true }, await readdir(unpacked));
    return file;
};

test('a restore that fails half-way leaves the forum as it was', async () => {
    const before = await readHistory(member);
    const incomplete = await editBackup('incomplete.tar.gz', (unpacked) =>
        writeFile(path.join(unpacked, 'tables', 'reminders.jsonl.gz'), gzipSync(''))
    );

    const restoring = restoreInProcess(forum.env, incomplete, { replace: true });
    await expect(restoring).rejects.toThrow(OperatorError);
    await expect(restoring).rejects.toThrow(/^The backup lacks rows of reminders\.$/);
    await waitUntil(() => forum.visitor.get('/health').expect(200));
    expect(await readHistory(member)).toEqual(before);
    member = { ...member, ...(await connectDevice(forum.url, member)) };
});

test('a running server goes back to a backup, with a new epoch, and carries on', async () => {
    const before = await readHistory(member);
    const { body: reports } = await editor.get('/reports').expect(200);
    await editor
        .post(`/reports/${reports.items[0].id}/resolution`)
        .send({ action: 'dismiss' })
        .expect(204);
    await editor
        .patch('/forum')
        .send({ rules: null, contact: null, registrationOpen: true })
        .expect(200);
    const newcomer = await forum.addMember();
    const later = await uploadFile(member, 'later.txt');
    await member.send({ type: 'file', mediaUrl: later.url });
    const renewed = await refresh(forum, (await refresh(forum, member)).body);

    await succeed(forum.env, 'restore', '--replace', backup);
    await member.disconnected;
    await waitUntil(() => forum.visitor.get('/health').expect(200));

    const { body: tokens } = await refresh(forum, renewed.body).expect(200);
    const after = await readHistory(createClient(forum.url, tokens.accessToken));
    expect(after).toEqual({ ...before, epoch: after.epoch });
    expect(after.epoch).not.toBe(before.epoch);
    expect((await readHistory(editor, { q: 'the lake', toMe: true })).items).toMatchObject([
        {
            albumId: ALBUM_ID,
            mentionIds: [editor.id],
            editedAt: expect.any(String),
            pinnedAt: expect.any(String),
        },
    ]);
    await logIn(forum, newcomer).expect(401);
    expect((await download(member, picture.url)).body).toHaveLength(picture.fileSize);
    expect(await readdir(path.join(forum.dataDir, 'media'))).not.toContain(
        path.basename(later.url)
    );

    await logIn(forum, suspended).expect(403);
    expect((await forum.visitor.get('/forum')).body).toMatchObject(DETAILS);
    expect((await editor.get('/reports')).body).toEqual(reports);
    expect((await download(editor, evidence.url)).body).toHaveLength(evidence.fileSize);
    await member.get(evidence.url).expect(404);

    const device = await connectDevice(forum.url, tokens);
    const { id, seq } = await device.send('After the restore');
    expect(seq).toBe(6);
    await device.hear('message.created', (message) => message.id === id);
}, 120_000);

test('after a restore a scheduled item is whole and still hidden, and search finds the rest', async () => {
    await editor.get(`/news/${scheduled.id}`).expect(200, scheduled);
    await member.get(`/news/${scheduled.id}`).expect(404);
    await member.get(scheduled.imageUrls[0]).expect(404);
    const { body } = await member.get('/news?q=example').expect(200);
    expect(body.items).toMatchObject([{ title: 'Example' }]);
});
