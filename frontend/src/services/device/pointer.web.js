/** True on phones and tablets, whose keyboard is on the screen. */
export const isTouchFirst = () => window.matchMedia('(pointer: coarse)').matches;
