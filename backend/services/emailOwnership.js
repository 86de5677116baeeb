import Refusal from '../utils/Refusal.js';

export const refuseTakenEmail = () =>
    new Refusal('conflict', 'An account already has this email.', {
        fields: { email: { code: 'email_taken' } },
    });

/** For `.catch()` on a write that gives a member an email. */
export const explainTakenEmail = (error) => {
    throw error.constraint === 'members_email_key' ? refuseTakenEmail() : error;
};
