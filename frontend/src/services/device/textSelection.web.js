// Text that comes without keys, as from an input method, moves the caret with no report.
export const readSelection = (field, reported) =>
    field?.isConnected ? { start: field.selectionStart, end: field.selectionEnd } : reported;

const countAlike = (one, other) => {
    const at = one.findIndex((sign, index) => sign !== other[index]);
    return at < 0 ? one.length : at;
};

// Setting a field's value empties its undo history, and only this command adds to it.
export const keepUndoable = (field, text) => {
    if (field !== document.activeElement || field.value === text) return;
    // Only the part that differs, since undoing selects what was replaced.
    const [old, next] = [[...field.value], [...text]];
    const head = countAlike(old, next);
    const tail = countAlike(old.slice(head).reverse(), next.slice(head).reverse());
    const findOffset = (count) => old.slice(0, count).join('').length;
    field.setSelectionRange(findOffset(head), findOffset(old.length - tail));
    document.execCommand('insertText', false, next.slice(head, next.length - tail).join(''));
};

export const KEEPS_FOCUS = { onMouseDown: (event) => event.preventDefault() };
