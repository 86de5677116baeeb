export const isTouchFirst = () => true;
