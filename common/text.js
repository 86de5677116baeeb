const INVISIBLE = /[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{M}\u2800]/gu;
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const FIRST_LETTER = /\p{L}/u;
const NUMBER_GROUPS = /\+\d|\d,? -?\d/;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/;

export const OPENABLE_LINK = /^(https?:\/\/|mailto:)/i;

export const countCharacters = (text) => [...text].length;

export const clipText = (text, max) => [...text].slice(0, max).join('');

export const isBlank = (text) => text.replace(INVISIBLE, '') === '';

/** An override would let "photo<override>gpj.exe" read as "photoexe.jpg". */
export const dropDirectionOverrides = (text) => text.replace(DIRECTION_OVERRIDES, '');

// Both Arabic digit blocks start at a multiple of 16.
export const toWesternDigits = (text) =>
    text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

/** 'rtl' or 'ltr' by the first letter, or null for a text with no letters and no groups of digits. */
export const findTextDirection = (text) => {
    const letter = FIRST_LETTER.exec(text)?.[0];
    // Right to left, the groups of a phone number or coordinates would change places.
    if (!letter) return NUMBER_GROUPS.test(text) ? 'ltr' : null;
    return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
};
