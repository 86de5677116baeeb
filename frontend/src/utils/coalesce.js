/** Runs `work` one at a time. All calls made during a run share a single further run. */
export const coalesce = (work) => {
    let running = Promise.resolve();
    let waiting = null;
    const start = () => {
        waiting = null;
        return work();
    };
    return () => {
        if (!waiting) running = waiting = running.then(start, start);
        return waiting;
    };
};
