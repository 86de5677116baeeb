import { hashPassword } from '../../services/passwords.js';
import { admitMember } from '../../services/registration.js';
import { beginSignIn } from '../../services/signIns.js';

import { describeNewMember, registerMember, toMember } from './clients.js';

// Hashing is most of a registration's cost, and these members all have one password.
let passwordHash;

/**
 * Adds a member to the forum that this process serves at `url`. One with more details than a name
 * goes through the API, which checks and normalises them.
 */
export const createMember = async (url, details = {}) => {
    if (Object.keys(details).some((key) => key !== 'displayName')) {
        return registerMember(url, details);
    }
    const { password, ...profile } = describeNewMember(details);
    passwordHash ??= await hashPassword(password);
    const user = await admitMember({ ...profile, passwordHash }, null);
    const tokens = await beginSignIn({ ...user, passwordHash });
    return toMember(url, { ...tokens, user: JSON.parse(JSON.stringify(user)) }, password);
};
