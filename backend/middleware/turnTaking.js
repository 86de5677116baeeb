import { createBatchQueue } from '../utils/batchQueue.js';

const REQUESTS_PER_TURN = 4;

const waiting = createBatchQueue((starts) => starts.forEach((start) => start()), REQUESTS_PER_TURN);

/** A crowd's requests start a few to each turn of the event loop, so the room stays live. */
export const waitForTurn = (_req, _res, next) => waiting.add(next);
