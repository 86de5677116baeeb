// A browser has only a coarse buzz, which the microphone would pick up.
export const vibrate = () => {};
