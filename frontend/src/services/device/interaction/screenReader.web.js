// A live region would keep a message's words in the page after the message is removed.
export const announce = (text) => document.ariaNotify?.(text);

export const moveFocus = (control) => control.focus({ preventScroll: true });

// A browser names a tab by the text in it that is not hidden.
export const toTabLabel = () => undefined;
