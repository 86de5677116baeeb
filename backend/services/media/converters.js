import { fileURLToPath } from 'node:url';

import pLimit from 'p-limit';
import Tinypool from 'tinypool';

import { log } from '../../config/log.js';
import { createLines } from '../../utils/lines.js';
import Refusal from '../../utils/Refusal.js';

import { refuseMedia } from './mediaRefusals.js';

const LOW_PRIORITY = fileURLToPath(new URL('./conversion/lowPriority.cjs', import.meta.url));
const WORKERS = 2;
const IDLE_MS = 15_000;
// Far beyond any honest file: five minutes of voice take about 6 s.
const TIMEOUT_MS = 120_000;

// Jobs wait here and not in the pool, so that waiting does not count towards their timeout. A member
// has only a few in the shared line at once, so one with many holds nobody else up for long.
const sharedLine = pLimit(WORKERS);
const memberLines = createLines(WORKERS);
let pool;
let isStarted = false;

const queueJob = (memberId, work) => memberLines.run(memberId, () => sharedLine(work));

const refuseForNow = () =>
    new Refusal('unavailable', 'That file could not be processed. Try again.');

const createPool = () =>
    // Processes, not threads: the decoders' native memory is only given back when a process ends,
    // and a decoder that crashes takes nothing else with it.
    new Tinypool({
        runtime: 'child_process',
        filename: new URL('./conversion/worker.js', import.meta.url).href,
        execArgv: ['--require', LOW_PRIORITY],
        minThreads: 0,
        maxThreads: WORKERS,
        idleTimeout: IDLE_MS,
    }).on('error', (error) => log.warn(`A media worker failed while idle: ${error.message}`));

/** Gives the function that stops them. Idle workers hold nothing, and are left to end by themselves. */
export const startConverters = () => {
    pool ??= createPool();
    isStarted = true;
    return async () => {
        isStarted = false;
        if (sharedLine.activeCount === 0) return;
        const busy = pool;
        pool = null;
        await busy.destroy();
    };
};

const run = (job, signal) => {
    if (!isStarted || signal?.aborted) throw refuseForNow();
    return pool.run(job, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch((error) => {
        // A stop ends the jobs that are under way.
        if (isStarted) {
            log.error(`A media worker failed on an upload of kind ${job.kind}: ${error.stack}`);
        }
        throw refuseForNow();
    });
};

/**
 * Converts `paths.source` into `paths.target` and `paths.previewTarget`, and describes it. It waits
 * in the line of `requester.memberId`, and is dropped if `requester.signal` has aborted by then.
 */
export const convert = async ({ memberId, signal }, kind, paths) => {
    const { result, refusal, diskError } = await queueJob(memberId, () =>
        run({ kind, paths }, signal)
    );
    if (diskError) throw Object.assign(new Error(diskError.message), { code: diskError.code });
    if (refusal) throw refuseMedia({ kind, ...refusal });
    return result;
};
