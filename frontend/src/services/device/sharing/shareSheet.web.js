const ignoreClosing = (error) => {
    if (error.name !== 'AbortError') throw error;
};

/** Undefined in a browser that has no share sheet. */
export const openShareSheet =
    navigator.share &&
    (({ title, url }) => navigator.share({ text: title, url }).catch(ignoreClosing));
