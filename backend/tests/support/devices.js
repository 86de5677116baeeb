import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { upload } from './uploads.js';

const isFromLog = (event) => /^(message|poll|person)\./.test(event);

/**
 * Opens a socket as this member, or rejects with the handshake's error. The device keeps all that
 * it hears in `heard`, as `{ event, payload }`. It never reconnects.
 */
export const connectDevice = async (url, { accessToken }) => {
    const socket = io(url, {
        transports: ['websocket'],
        auth: { token: accessToken },
        forceNew: true,
        reconnection: false,
    });
    const heard = [];
    socket.onAny((event, payload) => heard.push({ event, payload }));
    const disconnected = new Promise((resolve) => socket.once('disconnect', resolve));
    await new Promise((resolve, reject) => {
        socket.once('connect', resolve).once('connect_error', (error) => {
            socket.close();
            reject(error);
        });
    });

    const ask = (event, payload) => socket.emitWithAck(event, payload);

    /** The acknowledgement of an event that must be accepted. */
    const act = async (event, payload) => {
        const answer = await ask(event, payload);
        if (!answer.ok) throw new Error(`${event} was refused: ${JSON.stringify(answer.error)}`);
        return answer;
    };

    /** The payload of the first event, past or to come, that `isWanted(payload, event)` accepts. */
    const waitFor = (isWanted) =>
        new Promise((resolve) => {
            const past = heard.find(({ event, payload }) => isWanted(payload, event));
            if (past) return resolve(past.payload);
            const check = (event, payload) => {
                if (!isWanted(payload, event)) return;
                socket.offAny(check);
                resolve(payload);
            };
            socket.onAny(check);
        });

    return {
        socket,
        heard,
        disconnected,
        ask,
        act,
        hear: (name, matches = () => true) =>
            waitFor((payload, event) => event === name && matches(payload)),
        reachRev: (rev) => waitFor((payload, event) => isFromLog(event) && payload.rev >= rev),
        getRoomEvents: () => heard.filter(({ event }) => isFromLog(event)),
        send: async (content) => (await act('message.send', draftMessage(content))).message,
    };
};

/** A `message.send` payload from a text, or from the fields of any other message. */
export const draftMessage = (content) => ({
    clientId: randomUUID(),
    type: 'text',
    ...(typeof content === 'string' ? { text: content } : content),
});

export const draftPoll = (overrides) => ({
    type: 'poll',
    poll: { question: 'Where shall we meet?', options: ['A', 'B', 'C'], ...overrides },
});

/** Registers a member, or with `add` an editor, and connects one device of theirs. */
export const seatMember = async (forum, details, add = forum.addMember) => {
    const member = await add(details);
    return { ...member, ...(await connectDevice(forum.url, member)) };
};

export const uploadFile = (member, name) =>
    upload(member, Buffer.from('Example minutes'), { kind: 'file', name });

export const readHistory = async (member, query = {}) =>
    (await member.get('/messages').query(query).expect(200)).body;

export const countFrom = (first, length) => Array.from({ length }, (_, index) => first + index);

/** All that changed after rev `since`, as a device catches up. */
export const readChangedMessages = async (member, since = 0) => {
    const { body } = await member.get('/messages/changes').query({ since }).expect(200);
    return body.more
        ? [...body.items, ...(await readChangedMessages(member, body.rev))]
        : body.items;
};

/**
 * Sends texts one after another until one is not accepted. Gives that draft, and calls
 * `onSent(message)` for each of the others.
 */
const sendUntilCutOff = async (device, onSent) => {
    for (;;) {
        const draft = draftMessage('Part of a burst');
        const answer =
            device.socket.connected && (await device.ask('message.send', draft).catch(() => null));
        if (!answer?.ok) return draft;
        onSent(answer.message);
    }
};

/** Keeps every device sending, and calls `cutOff` part-way. Gives `{ sent, unanswered }`. */
export const interruptBurst = async (devices, cutOff) => {
    const sent = [];
    let interruption;
    const onSent = (message) => {
        if (sent.push(message) === 100) interruption = cutOff();
    };
    const unanswered = await Promise.all(devices.map((device) => sendUntilCutOff(device, onSent)));
    await interruption;
    return { sent, unanswered };
};
