import { spawnForum } from '../../../backend/tests/support/spawnForum';

const mockDevice = { url: null, refreshToken: null };

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('../../src/services/device/serverAddress', () => ({ SERVER_URL: mockDevice.url }));
jest.mock('../../src/services/device/notifications/presence', () => ({
    isMemberPresent: () => true,
    areTimersStopped: () => false,
}));
jest.mock('expo-secure-store', () => ({
    getItem: () => mockDevice.refreshToken,
    setItem: (_, token) => (mockDevice.refreshToken = token),
    deleteItemAsync: async () => (mockDevice.refreshToken = null),
}));

let forum;
let keeper;
let api;
let transport;
let onEnded;

const countCalls = (url) =>
    transport.callAsVisitor.mock.calls.filter(([request]) => request.url === url).length;

beforeAll(async () => {
    forum = await spawnForum();
    mockDevice.url = forum.url;
    jest.doMock('../../src/services/api/transport', () => ({
        callAsVisitor: jest.fn(
            jest.requireActual('../../src/services/api/transport').callAsVisitor
        ),
    }));
    transport = require('../../src/services/api/transport');
    keeper = require('../../src/services/api/signInKeeper');
    ({ api } = require('../../src/services/api/memberCalls'));
});

afterAll(() => forum.dispose());

/** Signs in, and holds an access token that looks fresh but that the server refuses. */
const signInWithRefusedToken = async () => {
    const { email, password } = await forum.addMember();
    const { user, accessToken } = await keeper.requestSignIn('/auth/login', { email, password });
    onEnded = jest.fn();
    keeper.setSignIn({ accountId: user.id, accessToken: `${accessToken}x`, onEnded });
    transport.callAsVisitor.mockClear();
    return user;
};

test('five calls that get 401 together share one refresh', async () => {
    const { id } = await signInWithRefusedToken();
    const accounts = await Promise.all(Array.from({ length: 5 }, () => api.get('/account')));

    expect(accounts.map((account) => account.id)).toEqual(Array(5).fill(id));
    expect(countCalls('/auth/refresh')).toBe(1);
});

test('a refresh that cannot reach the server keeps the sign-in', async () => {
    const { id } = await signInWithRefusedToken();
    const refusedToken = keeper.peekAccessToken();
    await forum.stop();
    await expect(keeper.getAccessToken(refusedToken)).rejects.toMatchObject({
        code: 'unreachable',
    });

    await forum.restart();
    expect((await api.get('/account')).id).toBe(id);
    expect(onEnded).not.toHaveBeenCalled();
});

test('a refused refresh ends the sign-in', async () => {
    await signInWithRefusedToken();
    await forum.visitor
        .post('/auth/logout')
        .send({ refreshToken: mockDevice.refreshToken })
        .expect(204);

    await expect(api.get('/account')).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(onEnded.mock.calls).toEqual([['unauthenticated']]);
});

test('a refresh never borrows another member’s sign-in', async () => {
    await signInWithRefusedToken();
    mockDevice.refreshToken = (await forum.addMember()).refreshToken;
    await expect(api.get('/account')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a stored sign-out is sent before the next sign-in', async () => {
    await signInWithRefusedToken();
    const { refreshToken } = mockDevice;
    await keeper.storeSignOut();
    const { id } = await signInWithRefusedToken();

    await forum.visitor.post('/auth/refresh').send({ refreshToken }).expect(401);
    expect((await api.get('/account')).id).toBe(id);
});
