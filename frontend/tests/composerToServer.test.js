// The chat's real screen, store, outbox and socket, against a real server.
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { readHistory, seatMember } from '../../backend/tests/support/devices';
import { spawnForum } from '../../backend/tests/support/spawnForum';

import { press, settle, type } from './support/steps';

let forum;
let friend;

beforeAll(async () => {
    forum = await spawnForum();
    friend = await seatMember(forum, { displayName: 'Example friend' });
});
afterAll(async () => {
    friend.socket.close();
    await forum.dispose();
});

// The app reads the server's address as it loads.
const openChat = async ({ email, password }) => {
    jest.doMock('../src/services/device/serverAddress', () => ({ SERVER_URL: forum.url }));
    const { signIn, signOut } = require('../src/store/accountLifecycle');
    const store = require('../src/store/appStore').createAppStore();
    await require('../src/store/startUp').startStore(store);
    await store.dispatch(signIn({ email, password }));
    const screenUnderTest = require('../src/screens/chat/GeneralRoomScreen').default;
    await require('./support/renderScreen').showScreen(screenUnderTest, { store });
    return () => act(() => store.dispatch(signOut()));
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
