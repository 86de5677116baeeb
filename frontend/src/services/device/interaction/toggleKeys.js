// A phone's own keyboard navigation presses whatever has the focus.
export const getToggleKeyProps = () => null;
