// Text that comes without keys, as from an input method, moves the caret with no report.
export const readSelection = (field, reported) =>
    field?.isConnected ? { start: field.selectionStart, end: field.selectionEnd } : reported;

export const KEEPS_FOCUS = { onMouseDown: (event) => event.preventDefault() };
