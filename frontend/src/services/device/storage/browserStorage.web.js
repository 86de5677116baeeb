// A WebView may have these switched off, and a browser that blocks site data throws at a touch.
const isAllowed = (name) => {
    try {
        return Boolean(window[name]);
    } catch {
        return false;
    }
};

export const HAS_LOCAL_STORAGE = isAllowed('localStorage');
export const HAS_INDEXED_DB = isAllowed('indexedDB');
