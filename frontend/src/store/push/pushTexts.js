// The PushService's messages as notifications: `{ id, title, body }`.
import { quoteMessage } from '../../../../common/messageWords';
import { pickVersion } from '../../../../common/newsVersions';
import i18n from '../../locales/i18n';
import { describeCancellation, describeFullTime } from '../../utils/gatheringTexts';
import { PREFIXES } from '../../utils/notificationIds';
import { isolate } from '../../utils/text/bidi';
import { summariseQuote } from '../room/quoteSummary';

const MOST_LINES = 3;

const getName = ({ sender }) => isolate(sender?.displayName ?? i18n.t('common.formerMember'));

const getWords = (row) => summariseQuote(i18n.t, quoteMessage(row)).words.replace(/\s+/g, ' ');

/** It opens the first message that concerns the member, or else the first. */
export const describeChat = (rows, showsText) => {
    const toMe = rows.filter(({ concern }) => concern);
    const [first] = toMe.length > 0 ? toMe : rows;
    const counted = toMe.length === rows.length ? 'toYou' : 'messages';
    const group = {
        id: PREFIXES.chat + first.seq,
        title: i18n.t(`notifications.${counted}`, { count: rows.length }),
    };
    if (!showsText) return group;
    if (rows.length === 1) {
        const name = getName(first);
        const title = first.concern ? i18n.t(`notifications.${first.concern}`, { name }) : name;
        return { ...group, title, body: getWords(first) };
    }
    // Chatter must not push a mention out of sight.
    const others = rows.filter(({ concern }) => !concern);
    const lines = [...toMe.reverse(), ...others.reverse()]
        .slice(0, MOST_LINES)
        .map((row) => `${getName(row)}: ${isolate(getWords(row))}`);
    return { ...group, body: lines.join('\n') };
};

export const describeNews = (items) => ({
    id: PREFIXES.news + (items.length === 1 ? items[0].id : ''),
    title: i18n.t('notifications.news', { count: items.length }),
    body: items
        .slice(0, MOST_LINES)
        .map((item) => pickVersion(item, i18n.language).title)
        .join('\n'),
});

export const describeCancelled = ({ id, title, startsAt }) => ({
    id: PREFIXES.cancelled + id,
    title: describeCancellation(i18n, title),
    body: describeFullTime(i18n, startsAt),
});

export const describeMoved = ({ id, title, startsAt, placeName }) => ({
    id: PREFIXES.moved + id,
    title: i18n.t('notifications.moved', { title: isolate(title) }),
    body: `${describeFullTime(i18n, startsAt)}\n${placeName}`,
});
