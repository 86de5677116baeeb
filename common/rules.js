// A rule takes what was typed or sent and gives `{ value }`, cleaned, or `{ problem }`.
// A problem is `{ code, ...values }`, which the app translates.
import { getNow } from './clock.js';
import { PHONE_DIGITS, TEXT_LIMITS } from './limits.js';
import { countCharacters, dropDirectionOverrides, isBlank, toWesternDigits } from './text.js';

const UNSTORABLE = /[\0\p{Cs}]/u;
const DIRECTION_MARKS = /\p{Cf}/gu;
const EMAIL = /^[^\s@<>()[\]\\,;:"\p{Cc}]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;
const INSTANT = /^([12]\d{3}-\d\d-\d\d)T\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:\d\d)$/;

export const accept = (value) => ({ value });
export const refuse = (code, values) => ({ problem: { code, ...values } });

/** Runs each rule on the value that the one before it accepted. */
export const chain =
    (...rules) =>
    (input) =>
        rules.reduce((last, rule) => (last.problem ? last : rule(last.value)), accept(input));

const present = (input) => (input == null ? refuse('required') : accept(input));

const satisfying = (isValid, code = 'malformed') =>
    chain(present, (input) => (isValid(input) ? accept(input) : refuse(code)));

const string = satisfying((input) => typeof input === 'string' && !UNSTORABLE.test(input));

const lengthWithin =
    ({ min = 1, max }) =>
    (value) => {
        const length = countCharacters(value);
        if (length === 0) return refuse('required');
        if (length < min) return refuse('too_few_characters', { count: min });
        return length > max ? refuse('too_many_characters', { count: max }) : accept(value);
    };

const visible = (value) => (isBlank(value) ? refuse('required') : accept(value));

/** Text that keeps its line breaks. */
export const paragraphs = (limits) =>
    chain(
        string,
        (value) => accept(value.replace(/\r\n?/g, '\n').trim()),
        lengthWithin(limits),
        visible
    );

/** Text on one line: pasted line breaks and tabs become spaces. */
export const line = (limits) =>
    chain(
        string,
        (value) => accept(value.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')),
        paragraphs(limits)
    );

/** A line that reads in the order in which it is stored. */
export const plainLine = (limits) =>
    chain(string, (value) => accept(dropDirectionOverrides(value)), line(limits));

/** Nothing, or an empty text, becomes null. */
export const optional = (rule) => (input) =>
    input == null || (typeof input === 'string' && !input.trim()) ? accept(null) : rule(input);

export const withDefault = (rule, fallback) => (input) => rule(input ?? fallback);

export const oneOf = (choices) => satisfying((input) => choices.includes(input));

export const boolean = oneOf([true, false]);

export const uuid = chain(
    string,
    satisfying((value) => UUID.test(value)),
    (value) => accept(value.toLowerCase())
);

/** A token, code or URL: kept exactly as given. */
export const opaque = chain(string, lengthWithin({ max: 500 }));

export const numberWithin = (min, max) =>
    chain(satisfying(Number.isFinite), (value) =>
        value >= min && value <= max ? accept(value) : refuse('out_of_range', { min, max })
    );

export const integerWithin = (min, max) =>
    chain(satisfying(Number.isInteger), numberWithin(min, max));

// Date.parse would roll 31 February over into March.
const isRealInstant = (value) => {
    const day = INSTANT.exec(value)?.[1];
    return day && !Number.isNaN(Date.parse(value)) && new Date(day).toISOString().startsWith(day);
};

export const instant = chain(string, satisfying(isRealInstant), (value) =>
    accept(new Date(value).toISOString())
);

export const laterThanNow = (value) =>
    Date.parse(value) > getNow() ? accept(value) : refuse('past_time');

// Addresses and numbers copied out of Arabic text carry invisible direction marks.
const unmarked = chain(string, (value) =>
    accept(toWesternDigits(value.replace(DIRECTION_MARKS, '')).trim())
);

export const email = chain(
    unmarked,
    (value) => accept(value.toLowerCase()),
    lengthWithin(TEXT_LIMITS.email),
    satisfying((value) => EMAIL.test(value), 'email')
);

const PHONE = new RegExp(`^\\+?\\d{${PHONE_DIGITS.min},${PHONE_DIGITS.max}}$`);

export const phone = chain(
    unmarked,
    (value) => accept(value.replace(/[\s\p{Pd}()./]/gu, '')),
    satisfying((value) => PHONE.test(value), 'phone')
);

export const newPassword = chain(string, lengthWithin(TEXT_LIMITS.password));

export const knownPassword = chain(string, lengthWithin({ max: TEXT_LIMITS.password.max }));

/** A list in which a repeat is refused, dropped or kept. An item's problem also gives its `index`. */
export const listOf = (rule, { min = 0, max, dropsRepeats = false, keepsRepeats = false }) =>
    chain(satisfying(Array.isArray), (items) => {
        if (items.length < min) return refuse('too_few_items', { count: min });
        if (items.length > max) return refuse('too_many_items', { count: max });
        const values = [];
        for (const [index, item] of items.entries()) {
            const { value, problem } = rule(item);
            if (problem) return { problem: { ...problem, index } };
            if (keepsRepeats || !values.includes(value)) values.push(value);
            else if (!dropsRepeats) return refuse('repeated', { index });
        }
        return accept(values);
    });

/**
 * Applies `{ field: rule }` to an input and gives `{ values }` or `{ problems }`, both by field.
 * Fields with no rule are dropped; with `partial`, so are those that the input leaves out.
 */
export const checkFields = (fields, input, { partial = false } = {}) => {
    const values = {};
    const problems = {};
    for (const [name, rule] of Object.entries(fields)) {
        if (partial && input?.[name] === undefined) continue;
        const { value, problem } = rule(input?.[name]);
        if (problem) problems[name] = problem;
        else values[name] = value;
    }
    return Object.keys(problems).length ? { problems } : { values };
};

/** An object inside an input. Its first problem also gives the inner `field`. */
export const shape = (fields, options) =>
    chain(present, (input) => {
        const { values, problems } = checkFields(fields, input, options);
        if (values) return accept(values);
        const [field, problem] = Object.entries(problems)[0];
        return { problem: { ...problem, field } };
    });
