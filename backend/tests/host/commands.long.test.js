import { copyFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { SETUP_CODE } from '../support/clients.js';
import { runCli } from '../support/runCli.js';
import { findLinkToken, logIn } from '../support/signInSteps.js';
import { spawnForum } from '../support/spawnForum.js';
import { waitUntil } from '../support/waitUntil.js';

let forum;

beforeAll(async () => {
    forum = await spawnForum({ env: { EDITOR_SETUP_CODE: '', LOG_LEVEL: 'http' } });
});

afterAll(() => forum.dispose());

const expectOneLine = ({ code, stderr }, pattern) => {
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(pattern)]);
    expect(code).toBe(1);
};

test('prints a set-up code, and a new one when the last editor deletes their account', async () => {
    const findCodes = () => forum.output.match(/(?<=set-up code: )\S+/g);
    const claim = (member, code) => member.post('/account/claim-editor').send({ code });
    const [first, second] = [await forum.addMember(), await forum.addMember()];
    const [code] = findCodes();
    expect(forum.output).toContain(forum.dataDir);
    await claim(first, SETUP_CODE).expect(403);
    await claim(first, code).expect(200);

    await first.delete('/account').send({ password: first.password }).expect(204);
    const newCode = await waitUntil(() => findCodes()[1]);
    await claim(second, code).expect(403);
    await claim(second, newCode).expect(200);
});

test('logs requests without their tokens', async () => {
    await forum.visitor.get('/app/reset-password?token=private-token');
    await waitUntil(() => forum.output.includes('GET /app/reset-password'));
    expect(forum.output).not.toContain('private-token');
});

test('starts or backs up no empty database when DATABASE_URL is forgotten', async () => {
    const dataDir = path.join(forum.dataDir, 'on-postgres');
    const file = path.join(dataDir, 'backup.tar.gz');
    mkdirSync(dataDir);
    copyFileSync(path.join(forum.dataDir, 'secret'), path.join(dataDir, 'secret'));

    expectOneLine(await runCli({ DATA_DIR: dataDir }, 'backup', file), /Set DATABASE_URL/);
    expectOneLine(await runCli({ DATA_DIR: dataDir, PORT: '0' }), /Set DATABASE_URL/);
    expect(existsSync(file)).toBe(false);
    expectOneLine(await runCli(forum.env, 'backup', dataDir), /is a folder/);
});

test('has --help and --version', async () => {
    expect((await runCli({}, '--version')).stdout).toMatch(/^\d+\.\d+\.\d+\n$/);
    expect((await runCli({}, '--help')).stdout).toMatch(/reset-link[^]*make-editor[^]*restore/);
    expect((await runCli({}, 'bakup')).stderr).toContain('Did you mean backup?');
});

test('explains a wrong setting or a busy port in one line', async () => {
    expectOneLine(await runCli({ PORT: 'eighty' }), /^PORT must be/);

    const unused = path.join(forum.dataDir, 'unused');
    const attempt = await runCli({ DATA_DIR: unused, PORT: forum.env.PORT });
    expectOneLine(attempt, /^Port \d+ is already in use/);
    expect(attempt.stdout).toBe('');
    expect(existsSync(unused)).toBe(false);
});

test('makes no forum out of a mistyped DATA_DIR, and no editor of an unknown email', async () => {
    const mistyped = path.join(forum.dataDir, 'mistyped');
    expectOneLine(await runCli({ DATA_DIR: mistyped }, 'make-editor', 'a@example.org'), /no forum/);
    expect(existsSync(mistyped)).toBe(false);
    expectOneLine(await runCli(forum.env, 'make-editor', 'a@example.org'), /^No member/);
});

test.each(['running', 'killed'])('lets the host back in while the server is %s', async (state) => {
    const member = await forum.addMember();
    if (state === 'killed') await forum.kill();
    const appointed = await runCli(forum.env, 'make-editor', ` ${member.email.toUpperCase()}`);
    const { stdout } = await runCli(forum.env, 'reset-link', member.email);
    if (state === 'killed') await forum.restart();

    expect(appointed.stdout).toBe(`${member.email} is now an editor.\n`);
    expect(stdout).toContain(`${forum.url}/app/reset-password?token=`);
    const password = 'a replacement password';
    await forum.visitor
        .post('/auth/password-reset/confirm')
        .send({ token: findLinkToken(stdout), password })
        .expect(204);
    expect((await logIn(forum, { ...member, password })).body.user.role).toBe('editor');
});

test('stops cleanly on SIGTERM', async () => {
    expect(await forum.stop()).toBe(0);
    expect(forum.output).toMatch(/Stopped\.\n$/);
});
