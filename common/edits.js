// An edit holds only the fields that an editor changed, so that another's changes to the rest
// stand, and in `expected` what those fields held before.

/** Compares as JSON does, so that a Date equals its text. */
export const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/**
 * The edit that gives `original` these `values`, or null if it has them. `original` may be newer
 * than what the editor started from, so `began` holds the fields as they were then.
 */
export const toEdit = (values, original, began) => {
    const fields = Object.keys(values).filter((field) => !isSame(values[field], original[field]));
    const pickFrom = (source) => Object.fromEntries(fields.map((field) => [field, source[field]]));
    return fields.length > 0
        ? { ...pickFrom(values), expected: pickFrom({ ...original, ...began }) }
        : null;
};

/** The fields in which an edit would overwrite what somebody else has made `current`. */
export const listClashes = ({ expected, ...changes }, current) =>
    Object.keys(expected ?? {}).filter(
        (field) =>
            field in changes &&
            ![expected[field], changes[field]].some((value) => isSame(value, current[field]))
    );
