import { isSameDay } from 'date-fns/isSameDay';

import { MOST_ALBUM_SPAN } from './albums';

const RUN_GAP_MS = 5 * 60_000;
// A few removed messages keep their places in the conversation.
const LEAST_FOLDED_REMOVALS = 5;
const FEW_EMOJI = /^(?:\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F|\u200D){1,6}$/u;

export const opensDay = (row, previous) =>
    !previous || !isSameDay(row.createdAt, previous.createdAt);

/** A run is what one member sends with no long pause. Former members are not told apart. */
export const opensRun = (row, previous) =>
    !previous ||
    previous.fold !== undefined ||
    !row.senderId ||
    row.senderId !== previous.senderId ||
    Date.parse(row.createdAt) - Date.parse(previous.createdAt) > RUN_GAP_MS;

const findFold = (row) => (row?.isBlocked && 'blocked') || (row?.deletedAt && 'removed') || null;

/**
 * Blocked members' messages in a row, or many removed ones, become one row whose `fold` says which.
 * It is the last of them, so that all of them get read.
 */
export const foldHidden = (rows) => {
    const shown = [];
    let count = 0;
    rows.forEach((row, index) => {
        const fold = findFold(row);
        shown.push(row);
        count = fold ? count + 1 : 0;
        if (!fold || fold === findFold(rows[index + 1])) return;
        if (fold === 'blocked' || count >= LEAST_FOLDED_REMOVALS) {
            shown.splice(-count, count, { ...row, fold });
        }
        count = 0;
    });
    return shown;
};

/** The row that holds `seq`, or stands for it once folded. -1 if it has not been loaded. */
export const findRowIndex = (rows, seq) =>
    rows.findIndex((row) => row.seq >= seq || row.seqs?.includes(seq));

/** The newest sent message at or before `index`: unsent ones have no `seq`. */
export const findSeqAt = (rows, index) =>
    rows[index]?.seq || (rows.findLast((row, at) => at < index && row.seq)?.seq ?? 0);

/** The seq up to which every message is in the rows as far as `index`, or in an album among them. */
export const findLastSeqThrough = (rows, index) => {
    const nextSeq = rows[index + 1]?.seq ?? Infinity;
    const inAlbums = rows
        .slice(Math.max(0, index - MOST_ALBUM_SPAN), index + 1)
        .flatMap(({ seqs = [] }) => seqs.filter((seq) => seq < nextSeq));
    return Math.max(findSeqAt(rows, index), ...inAlbums);
};

export const isJustEmoji = (text) => FEW_EMOJI.test(text);

export const getSenderName = (t, { sender }) => sender?.displayName ?? t('common.formerMember');
