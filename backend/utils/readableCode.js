import { randomInt } from 'node:crypto';

// No 0, O, 1, I or L: the code is read off a screen and typed on a phone.
const LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Three groups of four letters, which hold 59 bits. */
export const createReadableCode = () => {
    const letter = () => LETTERS[randomInt(LETTERS.length)];
    const group = () => Array.from({ length: 4 }, letter).join('');
    return [group(), group(), group()].join('-');
};
