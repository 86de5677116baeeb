/**
 * Runs `work(items)` on whatever has queued, one batch at a time and in order of arrival.
 * `work` settles its own items and never throws.
 */
export const createBatchQueue = (work, maxBatchSize) => {
    const waiting = [];
    let draining = null;

    const drain = async () => {
        while (waiting.length > 0) {
            // All that arrives in this turn of the event loop joins the batch; a timer would only
            // add latency.
            await new Promise(setImmediate);
            await work(waiting.splice(0, maxBatchSize));
        }
        draining = null;
    };

    return {
        add(item) {
            waiting.push(item);
            draining ??= drain();
        },
        getLength: () => waiting.length,
        whenIdle: () => draining,
    };
};
