import { getDeviceTime } from '../../../../../common/clock';

const RETRY_DELAYS_MS = [2000, 8000, 30_000];
const BACKLOG_WAIT_MS = 30_000;

const UNTRIED = { spent: 0, dueAt: 0, hasEarlyTry: false, offset: 0 };

/** When each item is next tried, by its id. It is not stored, so a restart gives all their retries. */
export const createRetrySchedule = () => {
    const entries = new Map();
    let backlogDeadline = null;
    const get = (id) => entries.get(id) ?? UNTRIED;
    const change = (id, changes) => entries.set(id, { ...get(id), ...changes });

    return {
        getDueAt: (id) => get(id).dueAt,
        isDue: (id) => get(id).dueAt <= getDeviceTime(),
        postpone: (id, delay) => change(id, { dueAt: getDeviceTime() + delay }),

        /** Gives false when there was no retry left to spend. The longest wait is then repeated. */
        spendRetry(id) {
            const { spent } = get(id);
            const delay = RETRY_DELAYS_MS[spent] ?? RETRY_DELAYS_MS.at(-1);
            change(id, { spent: spent + 1, dueAt: getDeviceTime() + delay });
            return spent < RETRY_DELAYS_MS.length;
        },

        /** Tells whether the server has more of the upload than before, which gives back its retries. */
        noteOffset(id, offset) {
            const hasAdvanced = offset > get(id).offset;
            if (hasAdvanced) change(id, { ...UNTRIED, offset });
            return hasAdvanced;
        },

        /** Every waiting item gets one try ahead of its time, which costs it no retry. */
        grantEarlyTries() {
            for (const entry of entries.values()) entry.hasEarlyTry = true;
        },
        takeEarlyTry(id) {
            const { hasEarlyTry } = get(id);
            if (hasEarlyTry) change(id, { hasEarlyTry: false });
            return hasEarlyTry;
        },

        /** Until when texts wait for the uploads before them. The wait begins with the first call. */
        startBacklogWait: () => (backlogDeadline ??= getDeviceTime() + BACKLOG_WAIT_MS),
        resetBacklogWait() {
            backlogDeadline = null;
        },

        reset: (id) => entries.delete(id),
        resetAll() {
            entries.clear();
            backlogDeadline = null;
        },
    };
};
