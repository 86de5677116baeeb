/** A phone has no files to drag in or paste: its pickers reach them all. */
export const watchDroppedFiles = () => () => {};
