const coarsePointer = window.matchMedia('(pointer: coarse)');

/** True on phones and tablets, whose keyboard is on the screen. */
export const isTouchFirst = () => coarsePointer.matches;
