import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { HOST_OPERATIONS } from '../../services/hostOperations.js';
import { readHistory } from '../support/devices.js';
import { backUpInProcess, restoreInProcess, serveInProcess } from '../support/inProcess.js';
import { readReleased, RELEASED_BACKUP, signInToReleased } from '../support/release.js';
import { findLinkToken, logIn, refresh } from '../support/signInSteps.js';
import { spawnForum } from '../support/spawnForum.js';
import { createStorage } from '../support/testData.js';
import { waitUntil } from '../support/waitUntil.js';

const NEW_PASSWORD = 'a replacement password';

let forum;
let editor;

const backUp = async (name) => {
    const file = path.join(forum.dataDir, name);
    await backUpInProcess(forum.env, file);
    return file;
};

const replaceWith = async (file, target = forum) => {
    await restoreInProcess(target.env, file, { replace: true });
    await waitUntil(() => target.visitor.get('/health').expect(200));
};

const createResetToken = async ({ email }) =>
    findLinkToken(await HOST_OPERATIONS.createResetLink({ email }));

const resetPassword = (token) =>
    forum.visitor.post('/auth/password-reset/confirm').send({ token, password: NEW_PASSWORD });

const changeMember = ({ id }, change) => editor.patch(`/members/${id}`).send(change).expect(200);

const invite = async (details = {}) =>
    (await editor.post('/invitations').send(details).expect(201)).body;

const revoke = ({ id }) => editor.delete(`/invitations/${id}`).expect(204);

const register = (target, invitation) =>
    target.visitor.post('/auth/register').send({
        displayName: 'Example guest',
        email: `${randomUUID()}@example.org`,
        password: NEW_PASSWORD,
        invitation: invitation?.code,
    });

const deleteAccount = (member) =>
    member.delete('/account').send({ password: member.password }).expect(204);

const spawnRestored = async (file) => {
    const storage = await createStorage();
    await restoreInProcess(storage.env, file);
    return spawnForum({ storage, serve: serveInProcess });
};

beforeAll(async () => {
    forum = await spawnRestored(RELEASED_BACKUP);
    editor = await signInToReleased(forum, 'editor@example.org');
}, 180_000);

afterAll(() => forum.dispose());

test('a restore lets nobody back in, whichever of the two forums is the older', async () => {
    const add = () => forum.addMember();
    const [signedOut, reset, suspended, deleted, demoted, staying] = await Promise.all(
        Array.from({ length: 6 }, add)
    );
    await changeMember(demoted, { role: 'editor' });
    const token = await createResetToken(reset);
    const [revoked, spent, valid] = [await invite(), await invite({ maxUses: 1 }), await invite()];
    const earlier = await backUp('earlier.tar.gz');

    await forum.visitor.post('/auth/logout').send({ refreshToken: signedOut.refreshToken });
    await resetPassword(token).expect(204);
    await changeMember(suspended, { suspended: true });
    await changeMember(demoted, { role: 'member' });
    await deleteAccount(deleted);
    const { body: renewed } = await refresh(forum, (await refresh(forum, staying)).body);
    const [newcomer, passerBy] = [await add(), await add()];
    await revoke(revoked);
    await register(forum, spent).expect(201);
    const revokedLast = await invite();
    await editor.patch('/forum').send({ registrationOpen: false }).expect(200);
    const later = await backUp('later.tar.gz');
    await revoke(revokedLast);
    await deleteAccount(passerBy);

    const expectNobodyBack = async (target) => {
        await refresh(target, signedOut).expect(401);
        await refresh(target, reset).expect(401);
        await logIn(target, reset).expect(401);
        await logIn(target, { ...reset, password: NEW_PASSWORD }).expect(200);
        await logIn(target, suspended).expect(403);
        await logIn(target, deleted).expect(401);
        expect((await logIn(target, demoted).expect(200)).body.user.role).toBe('member');
        await refresh(target, staying).expect(401);
        await refresh(target, renewed).expect(200);
        for (const code of [null, revoked, spent]) await register(target, code).expect(403);
        await register(target, valid).expect(201);
    };

    await replaceWith(earlier);
    await expectNobodyBack(forum);
    await resetPassword(token).expect(400);
    await logIn(forum, newcomer).expect(401);

    await replaceWith(later);
    await refresh(forum, newcomer).expect(200);
    await logIn(forum, passerBy).expect(401);
    await register(forum, revokedLast).expect(403);

    await forum.stop();
    const rehearsal = await spawnRestored(earlier);
    try {
        await replaceWith(later, rehearsal);
        await expectNobodyBack(rehearsal);
    } finally {
        await rehearsal.dispose();
        await forum.restart();
    }
}, 300_000);

test('a released backup replaces a forum that has newer tables', async () => {
    const member = await signInToReleased(forum, 'member@example.org');
    await deleteAccount(member);
    await replaceWith(RELEASED_BACKUP);

    await logIn(forum, member).expect(401);
    editor = await signInToReleased(forum, editor.email);
    const answers = readReleased('answers')[editor.email];
    expect((await editor.get('/news')).body).toMatchObject(answers['/news']);
    const { items } = await readHistory(editor);
    expect(items).toHaveLength(9);
    expect(items[0]).toMatchObject({ text: 'Where are you?', senderId: null });
    await forum.restart();
    await refresh(forum, readReleased('phone').secureStore).expect(200);
}, 180_000);
