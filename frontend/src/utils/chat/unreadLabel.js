import { MOST_UNREAD } from '../../../../common/limits';

/** The text `chat.<name>` for a count of unread messages, which past a limit is not exact. */
export const describeUnread = (t, name, count) =>
    count < MOST_UNREAD
        ? t(`chat.${name}`, { count })
        : t(`chat.${name}Over`, { limit: MOST_UNREAD - 1 });
