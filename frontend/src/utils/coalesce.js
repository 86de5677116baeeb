import pLimit from 'p-limit';

/** Runs `work` one at a time. All calls made during a run share a single further run. */
export const coalesce = (work) => {
    const oneAtATime = pLimit(1);
    let waiting = null;
    const start = () => {
        waiting = null;
        return work();
    };
    return () => (waiting ??= oneAtATime(start));
};
