import { toCursor } from '../../common/cursors.js';
import { PAGE_SIZES, TEXT_LIMITS } from '../../common/limits.js';
import {
    accept,
    chain,
    integerWithin,
    line,
    oneOf,
    opaque,
    optional,
    refuse,
    withDefault,
} from '../../common/rules.js';

/** A whole number written in a query string. */
export const queryInteger = (min, max) =>
    chain(
        opaque,
        (text) => (/^\d+$/.test(text) ? accept(Number(text)) : refuse('malformed')),
        integerWithin(min, max)
    );

export const flag = optional(oneOf(['true', 'false']));

// A lone diacritic is somebody halfway through typing: it finds nothing, and is no mistake.
export const searchText = (input) => {
    const checked = line(TEXT_LIMITS.search)(input);
    return checked.problem?.code === 'required' ? accept('') : checked;
};

const decodeCursor = (text) => {
    try {
        return accept(JSON.parse(Buffer.from(text, 'base64url')));
    } catch {
        return refuse('malformed');
    }
};

const matching = (keyRules) => (key) => {
    if (!Array.isArray(key) || key.length !== keyRules.length) return refuse('malformed');
    const parts = keyRules.map((rule, index) => rule(key[index]));
    if (parts.some(({ problem }) => problem)) return refuse('malformed');
    return accept(parts.map(({ value }) => value));
};

/** Rules for `?cursor=` and `?limit=`. A cursor becomes a row's sort key: a value for each rule. */
export const pageFields = (defaultLimit, keyRules) => ({
    cursor: optional(chain(opaque, decodeCursor, matching(keyRules))),
    limit: withDefault(queryInteger(1, PAGE_SIZES.max), String(defaultLimit)),
});

/** The rule for `?known=`, the version of a list that a device already has. */
export const VERSION_FIELDS = { known: optional(opaque) };

/** Makes a page of `rows`, which were fetched with `limit + 1` to learn whether more follow. */
export const toPage = (rows, limit, getKey) => ({
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? toCursor(getKey(rows[limit - 1])) : null,
});
