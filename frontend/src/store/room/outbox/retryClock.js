import { getDeviceTime } from '../../../../../common/clock';

const RETRY_DELAYS_MS = [2000, 8000, 30_000];

const FRESH = { spent: 0, dueAt: 0, mayGoEarly: false };

/** When each item is next tried. An item that the member retries gets a new order, and starts over. */
export const createRetryClock = () => {
    const waits = new Map();
    const getKey = ({ id, order }) => `${id}:${order}`;
    const get = (item) => waits.get(getKey(item)) ?? FRESH;
    const change = (item, changes) => waits.set(getKey(item), { ...get(item), ...changes });

    return {
        getDueAt: (item) => get(item).dueAt,
        isDue: (item) => get(item).dueAt <= getDeviceTime(),
        mayGoEarly: (item) => get(item).mayGoEarly,
        noteTry: (item) => get(item).mayGoEarly && change(item, { mayGoEarly: false }),

        /** Gives false when there was no retry left to spend. The longest wait is then repeated. */
        spendRetry(item) {
            const { spent } = get(item);
            const delay = RETRY_DELAYS_MS[spent] ?? RETRY_DELAYS_MS.at(-1);
            change(item, { spent: spent + 1, dueAt: getDeviceTime() + delay });
            return spent < RETRY_DELAYS_MS.length;
        },
        pace: (item, delay) => change(item, { dueAt: getDeviceTime() + delay }),

        /** Every waiting item gets one try ahead of its time, which costs it nothing. */
        allowEarlyTries() {
            for (const wait of waits.values()) wait.mayGoEarly = true;
        },
        startOver: () => waits.clear(),
    };
};
