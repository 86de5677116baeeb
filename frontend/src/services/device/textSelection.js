/** A text field's `{ start, end }`, given the field and what it last `reported`. */
export const readSelection = (_field, reported) => reported;

/** Enters a change that the app is making to a field in a browser's undo history. */
export const keepUndoable = () => {};

/** Props for a bar of buttons that leaves the focus in the field. A phone does so by itself. */
export const KEEPS_FOCUS = {};
