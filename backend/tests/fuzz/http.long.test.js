import fc from 'fast-check';

import apiRoutes from '../../routes/index.js';
import { describeGathering } from '../content/helpers.js';
import { readFixture } from '../media/helpers.js';
import { seatMember } from '../support/devices.js';
import { drawPicture, sendUpload, uploadPicture } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';

import { CALLS, NEWS } from './calls.js';

// For a longer search: FUZZ_RUNS=500 FUZZ_SEED=7
const RUNS = {
    seed: Number(process.env.FUZZ_SEED ?? 1),
    numRuns: Number(process.env.FUZZ_RUNS ?? 30),
};

const AWKWARD = [
    ...[undefined, null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], [[]], [null], {}],
    ...['', ' ', '\0', '\ud800', '\u200f', '%', '\\', "'; --", '{a,b}', '..', 'a'.repeat(6000)],
    ...['NaN', '-1', '9'.repeat(30), '__proto__', { toString: 1, valueOf: 1, length: 2 }],
    ...['2027-02-31T00:00:00Z', '1000-01-01T00:00+23:59', '2999-12-31T24:00-23:59'],
    ...['2027-01-01T00:00+99:99', '00000000-0000-0000-0000-000000000000'],
];

const awkward = fc.constantFrom(...AWKWARD);
const toBase64 = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const malformed = fc.oneof(
    { arbitrary: awkward, weight: 6 },
    fc.array(awkward, { maxLength: 3 }),
    fc.array(awkward, { maxLength: 2 }).map(toBase64),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 })
);

const HEADERS = [
    'Authorization',
    'Cookie',
    'Content-Type',
    'Content-Encoding',
    'Range',
    'If-Match',
];
const headerValue = fc.oneof(
    fc.constantFrom(
        'Bearer a.b.c',
        'forum_media=j:{}; forum_refresh=j:[]',
        'gzip',
        'bytes=9-1,-',
        'application/json; charset=x',
        'multipart/form-data'
    ),
    fc.string()
);

const toText = (value) => (typeof value === 'string' ? value : `${JSON.stringify(value)}`);
const encode = (value) => encodeURIComponent(toText(value).toWellFormed());

/** The call with one field, one header or its whole body spoilt. */
const spoil = (call) =>
    fc.oneof(
        fc
            .tuple(fc.constantFrom(...HEADERS), headerValue)
            .map(([name, value]) => ({ ...call, headers: { [name]: value } })),
        malformed.map((value) => ({ ...call, body: toText(value) })),
        ...Object.entries(call).flatMap(([part, fields]) =>
            Object.keys(fields).map((name) => ({
                weight: 2,
                arbitrary: malformed.map((value) => ({
                    ...call,
                    [part]: { ...fields, [name]: value },
                })),
            }))
        )
    );

const forum = useForum();
let editor;
let known;

beforeAll(async () => {
    editor = await forum.addEditor();
    const member = await seatMember(forum);
    const { url } = await uploadPicture(editor);
    const create = async (path, body) => (await editor.post(path).send(body).expect(201)).body.id;
    known = {
        url,
        memberId: member.id,
        messageId: (await member.send('Hello')).id,
        newsId: await create('/news', { ...NEWS, imageUrls: [url] }),
        gatheringId: await create('/gatherings', describeGathering()),
    };
    member.socket.close();
});

// Or the calls after one that signed the editor out would all pass by being refused at the door.
afterEach(() => editor.get('/members').expect(200));

const send = (route, { params, query = {}, body, headers = {} }) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_match, name) => encode(params[name]));
    const search = Object.entries(query).flatMap(([name, value]) =>
        [value].flat().map((one) => `${name}=${encode(one)}`)
    );
    return editor[method.toLowerCase()](`${path}?${search.join('&')}`)
        .type('json')
        .send(typeof body === 'string' ? body : JSON.stringify(body))
        .set(headers);
};

const countRoutes = ({ stack }) =>
    stack.reduce(
        (sum, { route, handle }) => sum + (route ? 1 : handle.stack ? countRoutes(handle) : 0),
        0
    );

test('every route is fuzzed', () => {
    expect(Object.keys(CALLS)).toHaveLength(countRoutes(apiRoutes));
});

test.each(Object.keys(CALLS))('%s survives malformed input', (route) =>
    fc.assert(
        fc.asyncProperty(fc.gen(), async (generate) => {
            const call = generate(spoil, CALLS[route](known));
            const { status, text } = await send(route, call);

            if (status >= 500) throw new Error(`${status} ${text} for ${JSON.stringify(call)}`);
        }),
        RUNS
    )
);

test.each([
    ['image', 'a JPEG', () => drawPicture().jpeg().toBuffer()],
    ['image', 'a HEIC', () => readFixture('red.heic')],
    ['video', 'a MOV', () => readFixture('portrait-with-location.mov')],
    ['video', 'a WebM', () => readFixture('browser-vp8.webm')],
    ['voice', 'a WebM', () => readFixture('browser-voice.webm')],
])('an upload of kind %s survives damage to %s', async (kind, _name, read) => {
    const original = await read();
    const damage = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { minLength: 1 });

    await fc.assert(
        fc.asyncProperty(fc.noBias(damage), async (changes) => {
            const bytes = Buffer.from(original);
            for (const [offset, value] of changes) bytes[offset] = value;

            expect([201, 413, 415]).toContain((await sendUpload(editor, bytes, { kind })).status);
        }),
        { ...RUNS, numRuns: Math.ceil(RUNS.numRuns / 3), endOnFailure: true }
    );
});
