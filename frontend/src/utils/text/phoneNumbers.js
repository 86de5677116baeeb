import { toWesternDigits } from '../../../../common/text';

const ARABIC = /[\u0600-\u06FF]/;
const DIGIT = '[0-9\u0660-\u0669\u06F0-\u06F9]';
const DIGITS = `${DIGIT}+`;

// Digits after Latin letters run left to right as they are, like an IBAN's.
const LATIN_RUN = '[A-Za-z](?:[^\u0600-\u06FF\n]*[A-Za-z0-9])?';
const TIME_OR_AMOUNT = `${DIGITS}(?:[:./\u066B]${DIGITS})+`;
const DATE = `(?:${DIGIT}{1,2}-){2}[2\u0662\u06F2][0\u0660\u06F0]${DIGIT}{2}(?!-?${DIGIT})`;
const UNGROUPED = `${DIGIT}{9,}`;
const GAP = `(?:[ \u00A0\u2010\u2011-]| ?\\(${DIGITS}\\) ?)`;
const GROUPS = `(?:\\(\\+?${DIGITS}\\) ?|\\+)?${DIGITS}(?:${GAP}${DIGITS})*(?![:./\u066B]?${DIGIT})`;
const CANDIDATES = new RegExp(
    `${LATIN_RUN}|${TIME_OR_AMOUNT}|${DATE}|${UNGROUPED}|(${GROUPS})`,
    'g'
);

const RANGE = /^\d+-\d+$/;
const ENDS_IN_LONG_GROUPS = /\d{3}\D+\d{3,}$/;

const countsUp = (groups) => {
    const numbers = groups.split(' ').map(Number);
    const steps = new Set(numbers.slice(1).map((number, index) => number - numbers[index]));
    const [step] = steps;
    return steps.size === 1 && (numbers.length > 2 ? step > 0 : step === 1);
};

// Ranges, dates and lists of numbers are read from the right, like the words around them.
const isPhoneNumber = (groups) => {
    const digits = groups.replace(/\D/g, '');
    if (groups.includes('+')) return digits.length >= 7;
    if (countsUp(groups)) return false;
    if (digits.startsWith('0') && digits.length >= 9) return digits !== groups;
    return digits.length >= 8 && ENDS_IN_LONG_GROUPS.test(groups) && !RANGE.test(groups);
};

/** The `{ start, end }` of each phone number whose groups Arabic letters or digits would reorder. */
export const findPhoneNumbers = (text) => {
    if (!ARABIC.test(text)) return [];
    return [...text.matchAll(CANDIDATES)]
        .filter(([, groups]) => groups && isPhoneNumber(toWesternDigits(groups)))
        .map(({ 1: groups, index }) => ({ start: index, end: index + groups.length }));
};
