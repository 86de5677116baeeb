// tus's browser build, which phones run, with the server's answers scripted.
import { callAsMember } from '../../src/services/api/memberCalls';
import { uploadAttachment } from '../../src/services/api/uploadService';
import { disk, putFile } from '../support/fakeFileSystem';

jest.mock('tus-js-client', () => jest.requireActual('tus-js-client/lib.es5/browser/index'));
jest.mock('../../src/services/api/memberCalls');
jest.mock('../../src/services/api/signInKeeper', () => ({
    getAccessToken: async () => 'token',
    withAccessToken: (call) => call(),
}));

const SIZE = 600_000;
const MEDIA = { url: '/media/a.jpg' };
const CREATED = [201, { Location: '/uploads/new' }];
const reached = (offset) => [200, { 'Upload-Offset': offset, 'Upload-Length': SIZE }];

let answers;
let requests;

class ScriptedRequest {
    upload = {};
    open = (method) => (this.method = method);
    setRequestHeader() {}
    abort() {}
    send(body) {
        requests.push(Object.assign(this, { body }));
        if (answers.length === 0) return;
        const [status, headers] = answers.shift();
        Object.assign(this, { status, getResponseHeader: (name) => headers?.[name] });
        this.onload();
    }
}

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const listMethods = () => requests.map(({ method }) => method);

/** Gives the Media, or the failure's code. */
const upload = (uploadId, signal = new AbortController().signal) => {
    const file = putFile('a.jpg', { size: SIZE });
    disk.get(file.uri).write('end', SIZE - 3);
    const listeners = { onCreated() {}, onOffset() {}, onProgress() {} };
    return uploadAttachment({ kind: 'image', file }, { uploadId, signal, ...listeners }).catch(
        ({ code }) => code
    );
};

beforeEach(() => {
    jest.useFakeTimers();
    globalThis.XMLHttpRequest = ScriptedRequest;
    requests = [];
    callAsMember.mockReset().mockResolvedValue(MEDIA);
});

test('it reads and sends only what the server lacks, a chunk at a time', async () => {
    answers = [reached(1000), reached(SIZE - 3), reached(SIZE)];
    expect(await upload('old')).toBe(MEDIA);
    expect(requests.map(({ body }) => body?.length)).toEqual([undefined, 262_144, 3]);
    expect(Buffer.from(requests[2].body).toString()).toBe('end');
});

test('it starts afresh if the upload has expired, but not after a proxy’s error', async () => {
    answers = [[502], [404], CREATED, reached(SIZE)];
    expect([await upload('old'), await upload('old')]).toEqual(['unreachable', MEDIA]);
    expect(listMethods()).toEqual(['HEAD', 'HEAD', 'POST', 'PATCH']);
});

test('it goes on while it moves, and gives up after 30 s without progress', async () => {
    answers = [CREATED];
    const onEnd = jest.fn();
    upload().then(onEnd);
    for (const loaded of [1, 2, 3]) {
        await pass(29_000);
        requests[1].upload.onprogress({ lengthComputable: true, loaded });
    }
    await pass(29_999);
    expect(onEnd).not.toHaveBeenCalled();
    await pass(1);
    expect(onEnd).toHaveBeenCalledWith('unreachable');
});

test('a server that takes minutes to convert is waited for, and gets no byte twice', async () => {
    answers = [CREATED, ...Array(12).fill(reached(SIZE))];
    callAsMember.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 290_000, MEDIA)));
    const result = upload();
    await pass(290_000);
    expect(await result).toBe(MEDIA);
    expect(listMethods()).toEqual(['POST', 'PATCH', ...Array(9).fill('HEAD')]);
});

test('a cancelled one sends nothing more, and is no failure of the connection', async () => {
    answers = [CREATED];
    const cancellation = new AbortController();
    const result = upload(null, cancellation.signal);
    cancellation.abort();
    await pass();
    expect([await result, requests]).toEqual(['cancelled', []]);
});
