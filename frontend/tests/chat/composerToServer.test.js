// The chat's real screen, store, outbox and socket, against a real server.
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { readHistory, seatMember } from '../../../backend/tests/support/devices';
import { spawnForum } from '../../../backend/tests/support/spawnForum';
import { press, settle, type } from '../support/steps';

// A phone's HTTP is native, so here axios goes through Node's.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

let forum;
let friend;
let app;

// The app reads the server's address as it loads, and a first load compiles all of it.
beforeAll(async () => {
    forum = await spawnForum();
    friend = await seatMember(forum, { displayName: 'Example friend' });
    jest.doMock('../../src/services/device/serverAddress', () => ({ SERVER_URL: forum.url }));
    app = {
        ...require('../../src/store/account/accountLifecycle'),
        ...require('../../src/store/startUp'),
        ...require('../support/renderScreen'),
        GeneralRoomScreen: require('../../src/screens/chat/GeneralRoomScreen').default,
    };
}, 300_000);
afterAll(async () => {
    friend.socket.close();
    await forum.dispose();
});

const openChat = async ({ email, password }) => {
    const store = app.createOpenStore({ account: null });
    await app.startStore(store);
    await store.dispatch(app.signIn({ email, password }));
    await app.showScreen(app.GeneralRoomScreen, { store });
    return () => act(() => store.dispatch(app.signOut()));
};

test('a text written offline waits, reaches another member once, and is answered', async () => {
    const signOut = await openChat(await forum.addMember());
    const [onNetwork] = NetInfo.addEventListener.mock.lastCall;
    await screen.findByText('No messages yet');

    await settle(() => onNetwork({ isConnected: false }));
    type('Message', 'See you at the hall');
    await press('Send');
    await screen.findByRole('img', { name: 'Pending' });
    expect((await act(() => readHistory(friend))).items).toEqual([]);

    await settle(() => onNetwork({ isConnected: true }));
    await screen.findByRole('img', { name: 'Sent' });
    const { items } = await act(() => readHistory(friend));
    expect(items).toMatchObject([{ text: 'See you at the hall' }]);

    await act(() => friend.send({ text: 'I will be there', replyToId: items[0].id }));
    await screen.findByText('I will be there');
    await waitFor(() => expect(screen.getAllByText('See you at the hall')).toHaveLength(2));
    await signOut();
});
