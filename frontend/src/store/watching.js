/** Calls `onChange(value, previous)` when what `select` gives changes. Gives a function that stops. */
export const watchState = (store, select, onChange) => {
    let current = select(store.getState());
    return store.subscribe(() => {
        const previous = current;
        current = select(store.getState());
        if (current !== previous) onChange(current, previous);
    });
};

/** One function that calls all of these. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());
