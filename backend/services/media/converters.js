import { fileURLToPath } from 'node:url';

import pLimit from 'p-limit';
import Tinypool from 'tinypool';

import { log } from '../../config/log.js';
import Refusal from '../../utils/Refusal.js';

import { refuseMedia } from './mediaRefusals.js';

const LOW_PRIORITY = fileURLToPath(new URL('./conversion/lowPriority.cjs', import.meta.url));
const WORKERS = 2;
const IDLE_MS = 15_000;
// Far beyond any honest file: five minutes of voice take about 6 s.
const TIMEOUT_MS = 120_000;

// Jobs wait here and not in the pool, so that waiting does not count towards their timeout.
const takeTurn = pLimit(WORKERS);
let pool;

/** Gives the function that stops them. */
export const startConverters = () => {
    // Processes, not threads: the decoders' native memory is only given back when a process ends,
    // and a decoder that crashes takes nothing else with it.
    pool = new Tinypool({
        runtime: 'child_process',
        filename: new URL('./conversion/worker.js', import.meta.url).href,
        execArgv: ['--require', LOW_PRIORITY],
        minThreads: 0,
        maxThreads: WORKERS,
        idleTimeout: IDLE_MS,
    });
    pool.on('error', (error) => log.warn(`A media worker failed while idle: ${error.message}`));
    return () => {
        takeTurn.clearQueue();
        return pool.destroy();
    };
};

const run = (job) =>
    pool.run(job, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch((error) => {
        log.error(`A media worker failed on an upload of kind ${job.kind}: ${error.stack}`);
        throw new Refusal('unavailable', 'That file could not be processed. Try again.');
    });

/** Converts `paths.source` into `paths.target` and `paths.previewTarget`, and describes it. */
export const convert = async (kind, paths) => {
    const { result, refusal, diskError } = await takeTurn(run, { kind, paths });
    if (diskError) throw Object.assign(new Error(diskError.message), { code: diskError.code });
    if (refusal) throw refuseMedia({ kind, ...refusal });
    return result;
};
