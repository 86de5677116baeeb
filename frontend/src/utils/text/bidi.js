/** Keeps a name or address in its own direction inside a sentence that runs the other way. */
export const isolate = (text) => `\u2068${text}\u2069`;
