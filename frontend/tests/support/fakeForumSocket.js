// jest.mock('../src/services/forumSocket', () => require('./support/fakeForumSocket'))
import { EventEmitter } from 'node:events';

/** `server.emit(event, payload)` is heard by the app. */
export const server = new EventEmitter().setMaxListeners(0);

export const onServerEvent = (event, listener) => {
    server.on(event, listener);
    return () => server.off(event, listener);
};

export const connectSocket = jest.fn();
export const disconnectSocket = jest.fn();
export const reachServer = jest.fn();
export const sendToServer = jest.fn();
export const askServer = jest.fn();

/** A promise with its `resolve` and `reject`, for an answer that the test gives later. */
export const createAwaited = () => {
    const ends = {};
    const promise = new Promise((resolve, reject) => Object.assign(ends, { resolve, reject }));
    return Object.assign(promise, ends);
};
