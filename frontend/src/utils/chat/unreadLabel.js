import { MOST_UNREAD } from '../../../../common/limits';

const LARGEST_BADGE = 99;

/** A count as a badge shows it. */
export const shortenCount = (count) => (count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count);

/** The text `chat.<name>` for a count of unread messages, which past a limit is not exact. */
export const describeUnread = (t, name, count) =>
    count < MOST_UNREAD
        ? t(`chat.${name}`, { count })
        : t(`chat.${name}Over`, { limit: MOST_UNREAD - 1 });
