import { setTimeout as pause } from 'node:timers/promises';

import { layCable } from '../../../../backend/tests/support/cable';

import { createHardware, replaceDeviceModules } from './deviceModules';

const PATIENCE_MS = 60_000;
const TAIL = { criteria: null, aroundSeq: null };

/** Waits until `check` no longer throws. */
export const eventually = async (check) => {
    const deadline = Date.now() + PATIENCE_MS;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await pause(20);
        }
    }
};

export const fileAttachment = (name) => {
    const blob = new Blob([name]);
    return {
        kind: 'file',
        file: { uri: name, name, mimeType: 'text/plain', size: blob.size, blob },
    };
};

// These keep nothing of a phone's, so all the runs share them.
const LIBRARIES = [
    '@reduxjs/toolkit',
    '@reduxjs/toolkit/query/react',
    'axios',
    'markdown-it',
    'react-i18next',
    'react-redux',
    'socket.io-client',
    'tus-js-client',
];
for (const name of LIBRARIES) {
    const library = require(name);
    jest.doMock(name, () => library);
}

// A fresh copy of every other module, as after a real start.
const loadApp = (hardware, run) => {
    jest.resetModules();
    replaceDeviceModules(hardware, run);
    return {
        ...require('../../../src/store/appStore'),
        ...require('../../../src/store/startUp'),
        ...require('../../../src/store/account/accountLifecycle'),
        ...require('../../../src/store/account/accountSlice'),
        ...require('../../../src/store/room/outbox/outboxTask'),
        ...require('../../../src/store/room/readMark'),
        ...require('../../../src/store/room/roomFilters'),
        ...require('../../../src/store/room/roomSelectors'),
        ...require('../../../src/store/room/roomSlice'),
        ...require('../../../src/store/room/roomViews'),
        ...require('../../../src/store/noticeSlice'),
        ...require('../../../src/store/safety/blockSelectors'),
        memberStore: require('../../../src/store/memberStore'),
        flushStoredState: require('../../../src/store/persistence').flushStoredState,
    };
};

const phones = new Set();

export const switchOffPhones = () => {
    phones.forEach((phone) => phone.kill());
    phones.clear();
};

/** The app's real store and services on a phone of their own, with what its `hardware` holds. */
export const switchOnPhone = async (forum, hardware) => {
    let run;

    const phone = {
        hardware,
        /** `act('queueText', { text })` dispatches the thunk of that name; `read` is for selectors. */
        act: (name, ...args) => run.store.dispatch(run.app[name](...args)),
        read: (name, ...args) => run.app[name](run.store.getState(), ...args),
        getView: ({ filter = 'all', query, aroundSeq = null }) => ({
            criteria: run.app.createCriteria(filter, query),
            aroundSeq,
        }),
        getRows: (view = TAIL) =>
            run.app.createViewSelectors(view).selectRows(run.store.getState()),
        getSavedRows: () => run.app.createSavedSelector(null)(run.store.getState()),
        loadOlder: (view = TAIL) => phone.act('loadPage', view, 'older'),
        listQueuedKeys: () => [...hardware.values.keys()].filter((key) => key.includes(':outbox:')),
        flushCache: () => run.app.flushStoredState(),

        loseAnswers: () => run.cable.loseAnswers(),
        countSentBytes: () => run.cable.bytes.up,
        cut: () => run.cable.cut(),
        setNetwork(hasNetwork) {
            hardware.hasNetwork = hasNetwork;
            run.onNetwork(hasNetwork);
            if (!hasNetwork) run.cable.cut();
        },

        // Telling the dead run that it is offline stops its timers.
        kill() {
            run.isKilled = true;
            run.cable.unplug();
            run.onNetwork(false);
        },
        async start() {
            const started = { cable: await layCable(forum.url, hardware.link), isKilled: false };
            started.watchNetwork = (onChange) => {
                started.onNetwork = onChange;
                onChange(hardware.hasNetwork);
            };
            started.app = loadApp(hardware, started);
            started.store = started.app.createAppStore(async () => started.app.memberStore);
            run = started;
            await run.app.startStore(run.store);
        },
        restart() {
            phone.kill();
            return phone.start();
        },

        signIn: ({ email, password }) => phone.act('signIn', { email, password }),
        settle: () =>
            eventually(() => {
                expect(phone.read('selectIsCaughtUp')).toBe(true);
                expect(phone.listQueuedKeys()).toEqual([]);
            }),
    };

    await phone.start();
    phones.add(phone);
    return phone;
};

/** A new phone, signed in and caught up. */
export const startPhone = async (forum, member) => {
    const phone = Object.assign(await switchOnPhone(forum, createHardware()), { member });
    await phone.signIn(member);
    await phone.settle();
    return phone;
};

/** Every message, oldest first, as the server gives it to this member. */
export const readWholeRoom = async (member, cursor) => {
    const { body } = await member.get('/messages').query({ cursor, limit: 100 }).expect(200);
    const older = body.nextCursor ? await readWholeRoom(member, body.nextCursor) : [];
    return [...older, ...body.items.reverse()];
};

/** Sends numbered texts from a `seatMember` member, in order. */
export const sendMany = (sender, count, label = 'Note') =>
    Promise.all(Array.from({ length: count }, (_, index) => sender.send(`${label} ${index + 1}`)));
