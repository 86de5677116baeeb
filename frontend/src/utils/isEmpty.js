/** Whether this is nothing, a blank text, or a list or object with nothing in it. */
export const isEmpty = (value) => {
    if (typeof value === 'string') return !value.trim();
    return typeof value === 'object' ? Object.keys(value ?? {}).length === 0 : value === undefined;
};
