// A phone has no address bar. Its links carry their values in the query, as a screen's params.
export const watchFragment = () => () => {};

export const readFragment = () => '';

export const dropFragment = () => {};
