import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import Refusal from '../utils/Refusal.js';

// Hashes share Node's four pool threads with file reads, which more than two would starve.
const inTurn = pLimit(2);

// Keyboards differ in how they compose the same accented or Arabic letter.
const normalise = (password) => password.normalize('NFKC');

/** argon2id, at the library's default cost: 19 MiB and two passes. */
export const hashPassword = (password) => inTurn(() => hash(normalise(password)));

export const refuseCredentials = () =>
    new Refusal('bad_credentials', 'The email or password is wrong.');

/** Refuses unless `credentials` exist and match. An unknown member takes as long as a known one. */
export const checkPassword = async (credentials, password) => {
    const isRight = credentials
        ? await inTurn(() => verify(credentials.passwordHash, normalise(password)))
        : await hashPassword(password).then(() => false);
    if (!isRight) throw refuseCredentials();
};
