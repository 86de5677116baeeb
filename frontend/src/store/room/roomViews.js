// A view is `{ criteria, aroundSeq }`: the live tail, its matches, or a window on the past.
// All three are ranges of the one table of messages, so they have no state of their own.
import { PAGE_SIZES } from '../../../../common/limits';
import { fetchMessages } from '../../services/api/roomService';
import { Failure } from '../../utils/failures';

import { askAndApply } from './roomFeed';
import { selectRoom } from './roomSlice';
import { findBySeq, findEndOfRun } from './roomTables';

// A window opens once this many messages are loaded on each side of its own.
const WINDOW_MARGIN = 10;
// A failure loses the pages that were fetched together.
const MOST_PAGES_TOGETHER = 8;

const findWindow = (room, seq) => {
    if (!findBySeq(room, seq)) return null;
    const from = findEndOfRun(room, seq, -1);
    const to = findEndOfRun(room, seq, 1);
    const isWide = from <= Math.max(1, seq - WINDOW_MARGIN) && to >= seq + WINDOW_MARGIN;
    return isWide ? { from, to } : null;
};

/** The seqs `{ from, to }` between which a view lacks nothing, or null until it is loaded. */
export const findRange = (room, { criteria, aroundSeq }) => {
    const { tailStart, filterStarts } = room;
    if (tailStart === null) return null;
    if (criteria) return { from: Math.min(tailStart, filterStarts[criteria.key] ?? tailStart) };
    return aroundSeq === null || aroundSeq >= tailStart
        ? { from: tailStart }
        : findWindow(room, aroundSeq);
};

const findBound = (room, view, side) => {
    const range = findRange(room, view);
    if (!range) return room.rev !== null && { before: view.aroundSeq + PAGE_SIZES.messages / 2 };
    if (side === 'newer') return range.to !== undefined && { after: range.to };
    return range.from > 1 && { before: range.from };
};

// Removed messages fold into one row, so drawing each page of them would cost time and show nothing.
const fetchPastRemoved = async (params) => {
    const pages = [await fetchMessages(params)];
    while (pages.length < MOST_PAGES_TOGETHER) {
        const { items, nextCursor: cursor } = pages.at(-1);
        if (!cursor || items.some(({ deletedAt }) => !deletedAt)) break;
        pages.push(await fetchMessages({ ...params, cursor, limit: PAGE_SIZES.max }));
    }
    return pages;
};

/** Loads a view's next page on the 'older' or 'newer' side, or opens its window. */
export const loadPage = (view, side) => async (dispatch, getState) => {
    const room = selectRoom(getState());
    const bound = findBound(room, view, side);
    if (!bound) return;
    await askAndApply(
        { dispatch, getState },
        () => fetchPastRemoved({ ...view.criteria?.params, ...bound }),
        (pages) =>
            pages.map((page) => {
                // The catch-up that follows a restore starts the room afresh.
                if (page.epoch !== room.epoch) throw new Failure({ code: 'unavailable' });
                return { ...page, kind: 'page', criteriaKey: view.criteria?.key };
            })
    );
};
