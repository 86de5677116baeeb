/** The cursor of the page that follows the row with this sort key, which is all ASCII. */
export const toCursor = (key) =>
    globalThis
        .btoa(JSON.stringify(key))
        .replaceAll('+', '-')
        .replaceAll('/', '_')
        .replaceAll('=', '');
