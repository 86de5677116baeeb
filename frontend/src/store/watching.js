/** Calls `onChange(value, previous)` when what `select` gives changes. Gives a function that stops. */
export const watchState = (store, select, onChange) => {
    let current = select(store.getState());
    return store.subscribe(() => {
        const previous = current;
        current = select(store.getState());
        if (current !== previous) onChange(current, previous);
    });
};

/** A thunk that resolves once `isReached()` is true. */
export const waitForState =
    (isReached) =>
    (_dispatch, _getState, { subscribe }) =>
        new Promise((resolve) => {
            const check = () => {
                if (!isReached()) return;
                stop();
                resolve();
            };
            const stop = subscribe(check);
            check();
        });

/** One function that calls all of these. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());
