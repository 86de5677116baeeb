import { io } from 'socket.io-client';

import { Failure } from '../utils/failures';
import { createWatchers } from '../utils/watchers';

import { getAccessToken } from './api/signInKeeper';
import { SERVER_URL } from './device/serverAddress';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSAL_PAUSE_MS = 2000;
const BACK_OFF = { reconnectionDelay: 500, reconnectionDelayMax: 10_000 };

let refusedToken = null;
let presentedToken = null;
let restart = null;
const tokenFailures = createWatchers();

// Closing the engine makes Socket.IO try again by itself, with its back-off.
const presentToken = (present) => {
    const { engine } = socket.io;
    getAccessToken(refusedToken).then(
        (token) => {
            presentedToken = token;
            if (engine === socket.io.engine) present({ token });
        },
        () => {
            engine.close();
            if (engine === socket.io.engine) tokenFailures.tell();
        }
    );
};

const socket = io(SERVER_URL, {
    transports: ['websocket'],
    autoConnect: false,
    auth: presentToken,
    ...BACK_OFF,
});

export const disconnectSocket = () => {
    clearTimeout(restart);
    socket.disconnect();
};

/** Connects now, without waiting out the back-off. */
export const connectSocket = () => {
    if (socket.connected) return;
    disconnectSocket();
    socket.connect();
};

/** Gives a function that stops listening. */
export const onServerEvent = (event, listener) => {
    socket.on(event, listener);
    return () => socket.off(event, listener);
};

/** Tries to connect now, and tells whether the server answered in time. */
export const reachServer = () =>
    new Promise((resolve) => {
        const finish = () => {
            [start, limit].forEach(clearTimeout);
            socket.off('connect', finish).off('connect_error', finish);
            stopWatching();
            resolve(socket.connected);
        };
        // Not at once: Socket.IO may be in the middle of closing the last connection.
        const start = setTimeout(() => (socket.connected ? finish() : connectSocket()));
        const limit = setTimeout(finish, ACKNOWLEDGEMENT_TIMEOUT_MS);
        const stopWatching = tokenFailures.watch(finish);
        socket.on('connect', finish).on('connect_error', finish);
    });

const getAcknowledgement = async (emit) => {
    const answer = socket.connected && (await emit());
    if (!answer?.ok) throw new Failure(answer?.error ?? { code: 'unreachable' });
    return answer;
};

/** Gives the acknowledgement, or throws a Failure. Nothing is buffered: that is the outbox's job. */
export const sendToServer = (event, payload) =>
    getAcknowledgement(() =>
        socket
            .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
            .emitWithAck(event, payload)
            .catch(() => {
                // A silent link is a dead one, and waiting for the heartbeat to say so is slow.
                if (socket.connected) socket.io.engine.close();
            })
    );

/**
 * The same for a read. It waits for as long as the connection lasts: a crowd that gave up on a busy
 * server and connected again would only make it busier.
 */
export const askServer = (event, payload) =>
    getAcknowledgement(() => socket.emitWithAck(event, payload).catch(() => null));

// Socket.IO gives up when the server refuses or ends a connection. A new token either lets the
// socket in again or shows that the sign-in has ended.
const startOver = (delay) => {
    refusedToken = presentedToken;
    restart = setTimeout(connectSocket, delay);
};

socket.on('disconnect', (reason) => reason === 'io server disconnect' && startOver(0));
socket.on('connect_error', () => socket.active || startOver(REFUSAL_PAUSE_MS));
