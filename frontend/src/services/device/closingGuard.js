/** A phone closes an app without asking it first. */
export const askBeforeClosing = () => () => {};
