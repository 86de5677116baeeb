import pLimit from 'p-limit';

/** A line for each key. `concurrency` jobs of a line run at once, and the rest wait in order. */
export const createLines = (concurrency) => {
    const lines = new Map();
    return {
        countJobs: (key) => lines.get(key)?.jobs ?? 0,
        run: async (key, work) => {
            const line = lines.get(key) ?? { limit: pLimit(concurrency), jobs: 0 };
            lines.set(key, line);
            line.jobs += 1;
            try {
                return await line.limit(work);
            } finally {
                line.jobs -= 1;
                if (line.jobs === 0) lines.delete(key);
            }
        },
    };
};
