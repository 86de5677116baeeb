// The real App module, started with no screen as a phone's system starts it, against a real server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { connectDevice, readHistory } from '../../../backend/tests/support/devices';
import { spawnForum } from '../../../backend/tests/support/spawnForum';
import { uploadPicture } from '../../../backend/tests/support/uploads';
import { waitUntil } from '../../../backend/tests/support/waitUntil';
import { DAY, fromNow, HOUR } from '../support/exampleGathering';
import * as backgroundTask from '../support/fakeBackgroundTask';
import * as notifications from '../support/fakeNotifications';

// A phone's HTTP is native, so here axios goes through Node's.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const { BackgroundTaskResult, registered, wakeApp } = backgroundTask;
const { Success, Failed } = BackgroundTaskResult;
const { system } = notifications;

const keychain = { token: null, isShut: false };
const secureStore = {
    getItem: () => {
        if (keychain.isShut) throw new Error('User interaction is not allowed.');
        return keychain.token;
    },
    setItem: (_, token) => (keychain.token = token),
    deleteItemAsync: async () => (keychain.token = null),
};

let forum;
let editor;
let friend;
let stranger;

beforeAll(async () => {
    forum = await spawnForum();
    editor = await forum.addEditor();
    friend = await forum.addMember({ displayName: 'Example friend' });
    stranger = await forum.addMember({ displayName: 'Example stranger' });
}, 300_000);
afterAll(async () => {
    endProcess();
    await forum.dispose();
});

// No socket stays open while the app loads: on a busy machine it would miss its heartbeat.
const connectAs = async (member, work) => {
    const device = await connectDevice(forum.url, member);
    return work(device).finally(() => device.socket.close());
};
const send = (sender, content) => connectAs(sender, (device) => device.send(content));

const timers = jest.spyOn(global, 'setTimeout');

/** As when the system ends the app: its connection and its timers go, and nothing is tidied. */
const endProcess = () => {
    require('../../src/services/forumSocket').disconnectSocket();
    timers.mock.results.forEach(({ value }) => clearTimeout(value));
};

/** Every module anew, around what the phone keeps. Gives a function that takes the run offline. */
const startProcess = (appState) => {
    jest.resetModules();
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    jest.doMock('expo-secure-store', () => secureStore);
    jest.doMock('expo-notifications', () => notifications);
    jest.doMock('expo-background-task', () => backgroundTask);
    jest.doMock('expo-task-manager', () => backgroundTask);
    jest.doMock('../../src/services/device/serverAddress', () => ({ SERVER_URL: forum.url }));
    require('react-native').AppState.currentState = appState;
    const { addEventListener } = require('@react-native-community/netinfo');
    return () => addEventListener.mock.lastCall[0]({ isConnected: false });
};

const useAppAndClose = async ({ email, password }) => {
    const goOffline = startProcess('active');
    require('../../src/services/device/notifications/backgroundTask').defineBackgroundTask();
    const memberStore = require('../../src/store/memberStore');
    const store = require('../../src/store/appStore').createAppStore(async () => memberStore);
    await require('../../src/store/startUp').startStore(store);
    const { dispatch } = store;
    await dispatch(require('../../src/store/account/accountLifecycle').signIn({ email, password }));

    // Still with no screen: a first check, with all that happened before the sign-in.
    require('react-native').AppState.currentState = 'background';
    await dispatch(memberStore.checkForum());

    goOffline();
    const { queueText } = require('../../src/store/room/outbox/outboxTask');
    await dispatch(queueText({ text: 'Written in the metro' }));
    await require('../../src/store/persistence').flushStoredState();
    endProcess();
};

const publish = async (title) => {
    const item = { title, body: 'Example text', imageUrls: [(await uploadPicture(editor)).url] };
    return (await editor.post('/news').send(item).expect(201)).body;
};

const announce = async (title) => {
    const times = { startsAt: fromNow(DAY), endsAt: fromNow(DAY + HOUR) };
    const place = { placeName: 'Community hall', lat: 30, lng: 31 };
    const details = { title, topic: 'Volunteering', ...times, ...place };
    return (await editor.post('/gatherings').send(details).expect(201)).body;
};
const edit = ({ id }, changes) => editor.patch(`/gatherings/${id}`).send(changes).expect(200);

const readTray = () =>
    Object.fromEntries(
        [...system.tray].map(([id, { content }]) => [
            id,
            `${content.title} | ${content.body}`.replace(/\p{Cf}/gu, ''),
        ])
    );

test('a closed app notifies, sends what is queued, refills its reminders and stays signed in', async () => {
    system.permission = { status: 'granted' };
    const member = await forum.addMember();
    const mention = (sender, text) => send(sender, { text, mentionIds: [member.id] });
    const [old, moved, cancelled] = [
        await announce('Old'),
        await announce('Debate'),
        await announce('Picnic'),
    ];
    await edit(old, { status: 'cancelled' });
    await publish('From before');
    await mention(friend, 'From before');
    // More than a page, so that the unread messages start beyond what the phone has.
    await connectAs(friend, (device) =>
        Promise.all(Array.from({ length: 60 }, () => device.send('Small talk')))
    );

    await useAppAndClose(member);
    expect(system.shown).toEqual([]);
    expect([...registered.values()]).toEqual([{ minimumInterval: 15 }]);

    // While it is closed. The block, the language and the reminder come from another device.
    await mention(stranger, 'Unwanted');
    await member.put(`/blocks/${stranger.id}`).expect(204);
    await member.patch('/account').send({ language: 'ar' }).expect(200);
    const first = await mention(friend, 'Are you coming?');
    const second = await mention(friend, 'Taken back');
    await send(friend, 'Small talk');
    const item = await publish('New hall');
    await edit(moved, { placeName: 'Library' });
    await edit(cancelled, { status: 'cancelled' });
    const reminder = { title: 'Practice', fireAt: fromNow(DAY), repeat: 'weekly', timeZone: 'UTC' };
    await member.put(`/reminders/${crypto.randomUUID()}`).send(reminder).expect(200);

    keychain.isShut = true;
    startProcess('background');
    require('../../src/App');
    expect(await wakeApp()).toEqual([Failed]);
    keychain.isShut = false;
    expect(await wakeApp()).toEqual([Success]);

    const chatId = `chat:${first.seq}`;
    expect(readTray()).toEqual({
        [chatId]:
            'رسالتان جديدتان تخصّانك | Example friend: Taken back\nExample friend: Are you coming?',
        [`news:${item.id}`]: 'خبر جديد | New hall',
        [`moved:${moved.id}`]: expect.stringMatching(/Debate.*Library$/s),
        [`cancelled:${cancelled.id}`]: expect.stringContaining('Picnic'),
    });
    expect(system.shown).toHaveLength(4);
    const texts = (await readHistory(friend)).items.map(({ text }) => text);
    expect(texts.filter((text) => text === 'Written in the metro')).toHaveLength(1);
    expect(system.scheduled.size).toBe(64);
    const chat = system.tray.get(chatId);
    expect(chat.trigger.channelId).toBe('chat');
    expect([system.badge, chat.content.badge]).toEqual(
        Platform.OS === 'ios' ? [66, undefined] : [0, 2]
    );

    // Woken again, it repeats nothing, and makes up for reminders that have gone.
    system.scheduled.clear();
    expect(await wakeApp()).toEqual([Success]);
    expect(system.shown).toHaveLength(4);
    expect(system.scheduled.size).toBe(64);

    // Still connected, it follows a removal quietly, a deletion, and reading on another device.
    await connectAs(friend, ({ act }) => act('message.delete', { messageId: second.id }));
    await waitUntil(() => readTray()[chatId].endsWith('Example friend | Are you coming?'));
    expect(system.shown.at(-1).sound).toBe(false);
    await member.put('/messages/read').send({ seq: second.seq }).expect(204);
    await editor.delete(`/news/${item.id}`).expect(204);
    await editor.delete(`/gatherings/${moved.id}`).expect(204);
    await wakeApp();
    expect(Object.keys(readTray())).toEqual([`cancelled:${cancelled.id}`]);

    // An ended sign-in leaves nothing behind.
    await editor.patch(`/members/${member.id}`).send({ suspended: true }).expect(200);
    await waitUntil(
        () => system.tray.size + system.scheduled.size + system.badge + registered.size === 0
    );
}, 300_000);
