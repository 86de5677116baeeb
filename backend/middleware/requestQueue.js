import { createBatchQueue } from '../utils/batchQueue.js';

const REQUESTS_PER_TURN = 4;

const waiting = createBatchQueue((starts) => starts.forEach((start) => start()), REQUESTS_PER_TURN);

/** Starts only a few requests in each turn of the event loop, so that a crowd's do not delay the chat. */
export const queueRequest = (_req, _res, next) => waiting.add(next);
