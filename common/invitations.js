import { MOST_INVITATION_USES } from './limits.js';
import { accept, chain, instant, integerWithin, laterThanNow, optional } from './rules.js';
import { toWesternDigits } from './text.js';

const IN_LINK = /[#?&]invitation=([\w-]*)/;

// More than a code has, so that cutting a text here never makes one.
const MOST_GROUPS = 10;

export const holdsInvitation = (link) => IN_LINK.test(link);

/** The code in what was typed or pasted, or null: a code in any spelling, or a text with its link. */
export const readInvitationCode = (text) =>
    toWesternDigits(IN_LINK.exec(text)?.[1] ?? text)
        .toUpperCase()
        .replace(/[^\p{L}\d]/gu, '')
        .match(/.{1,4}/gu)
        ?.slice(0, MOST_GROUPS)
        .join('-') ?? null;

// A browser sends no fragment, so the code reaches no proxy's log, link preview or Referer.
export const toInvitationPath = (code) => `/app/register#invitation=${code}`;

// It refuses nothing, since a bad code must not stop a registration that needs none.
export const INVITED_FIELDS = {
    invitation: (input) => accept(typeof input === 'string' ? readInvitationCode(input) : null),
};

export const INVITATION_FIELDS = {
    expiresAt: optional(chain(instant, laterThanNow)),
    maxUses: optional(integerWithin(1, MOST_INVITATION_USES)),
};
