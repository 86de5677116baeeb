import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import supertest from 'supertest';

import { readSettings } from '../../config/settings.js';
import { findRunningServers } from '../../control/registry.js';
import { createClient } from '../support/clients.js';
import { expectRefusal } from '../support/signInSteps.js';
import { createTempDir, removeDir } from '../support/testData.js';
import { useForum } from '../support/useForum.js';

const PAGE = '<!doctype html><title>Example</title>';
const SCRIPT = '/_expo/static/js/web/index-0123abcd.js';

let webDir;

const forum = useForum(async () => {
    webDir = await createTempDir();
    await mkdir(path.dirname(path.join(webDir, SCRIPT)), { recursive: true });
    const files = {
        'index.html': PAGE,
        'sw.js': 'worker',
        [SCRIPT]: 'plain',
        [`${SCRIPT}.br`]: brotliCompressSync('from the .br file'),
        [`${SCRIPT}.gz`]: gzipSync('from the .gz file'),
    };
    for (const [name, content] of Object.entries(files)) {
        await writeFile(path.join(webDir, name), content);
    }
    return { WEB_DIR: webDir };
});

afterAll(() => removeDir(webDir));

describe('the web build', () => {
    test.each(['/', '/app', '/app/news/1', '/app/reset-password?token=a.b'])('is at %s', (url) =>
        forum.visitor.get(url).expect('Cache-Control', 'no-cache').expect(200, PAGE)
    );

    test.each([
        ['gzip, br', 'from the .br file'],
        ['gzip', 'from the .gz file'],
        ['identity', 'plain'],
    ])('has hashed files cached for good, and ready for %s', async (encodings, text) => {
        const response = await forum.visitor.get(SCRIPT).set('Accept-Encoding', encodings).buffer();
        expect(response.text).toBe(text);
        expect(response.type).toMatch(/javascript/);
        expect(response.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
    });

    test('has a service worker that is checked each time', () =>
        forum.visitor.get('/sw.js').expect('Cache-Control', 'no-cache').expect(200));

    test('answers a missing file with a 404 that is not cached', () =>
        forum.visitor.get('/_expo/gone.js').expect('Cache-Control', 'no-store').expect(404));

    test('may reach no other host, and works over plain HTTP', async () => {
        const policy = (await forum.visitor.get('/')).get('Content-Security-Policy');
        expect(policy).toContain("default-src 'self'");
        expect(policy).not.toMatch(/https:\/\/|upgrade-insecure-requests|'unsafe-eval'/);
    });
});

test('only a development server on loopback may call from another origin', async () => {
    const allowed = async (origin) =>
        (await supertest(forum.url).options('/auth/refresh').set('Origin', origin)).get(
            'Access-Control-Allow-Origin'
        );
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed('http://localhost.example.org')).toBeUndefined();
});

test.each([
    ['{"email":', 400, 'invalid'],
    ['[]', 400, 'invalid'],
    ['', 400, 'invalid'],
    [JSON.stringify('x'.repeat(300_000)), 413, 'too_large'],
])('a malformed body is refused (%#)', (body, status, code) =>
    expectRefusal(forum.visitor.post('/auth/login').type('json').send(body), status, code)
);

test("the CLI's route needs its token, and is not on the forum's port", async () => {
    const [{ port, token }] = await findRunningServers(forum.dataDir);
    const url = `http://127.0.0.1:${port}`;
    await createClient(url).post('/hasMembers').expect(401);
    await createClient(url, token).post('/hasMembers').expect(200);
    await createClient(forum.url, token).post('/hasMembers').expect(404);
});

describe('settings', () => {
    test('default to a forum that only this computer reaches', () => {
        expect(readSettings({ PORT: '' })).toMatchObject({
            port: 5001,
            host: '127.0.0.1',
            dataDir: path.resolve('data'),
            accessTokenTtlSec: 900,
            trustProxy: 'loopback',
            rateLimits: true,
        });
    });

    test('refuse a mail password that is not percent-encoded, before any mail fails', () => {
        const SMTP_URL = 'smtps://forum:pass#word@mail.example.org:465';
        const env = { SMTP_URL, PUBLIC_URL: 'https://forum.example.org' };
        expect(() => readSettings(env)).toThrow(/^SMTP_URL .*percent-encoded/);
    });

    test.each([
        ['PORT', 'http'],
        ['PORT', '70000'],
        ['DATABASE_URL', 'mysql://localhost/forum'],
        ['PUBLIC_URL', 'forum.example.org'],
        ['PUBLIC_URL', 'https://example.org/forum'],
        ['SMTP_URL', 'smtp://localhost'],
        ['ACCESS_TOKEN_TTL_SEC', '0'],
        ['TRUST_PROXY', 'caddy'],
        ['RATE_LIMITS', 'maybe'],
    ])('refuse %s=%s, by name', (name, value) => {
        expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} .*\\.$`));
    });
});
