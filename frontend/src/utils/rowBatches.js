// A batch holds two index ranges of a list's rows: those `mounted`, and within them those `shown`.
// They run past the list's ends, so that an arriving row is shown at once.
// A batch's `mark` is the key and index of one row, by which it moves when rows are prepended.

const SPARE_ROWS = 6;
// Showing rows costs a layout and a paint, however few they are.
const SHOWN_AT_A_TIME = 2;

const span = (startIndex, endIndex) => ({ startIndex, endIndex });
const widen = (range, rows) => span(range.startIndex - rows, range.endIndex + rows);
const move = (range, rows) => span(range.startIndex + rows, range.endIndex + rows);
const countRows = (range) => range.endIndex - range.startIndex + 1;
const join = (a, b) => span(Math.min(a.startIndex, b.startIndex), Math.max(a.endIndex, b.endIndex));
const clip = (a, b) => span(Math.max(a.startIndex, b.startIndex), Math.min(a.endIndex, b.endIndex));
const covers = (outer, inner) => countRows(clip(outer, inner)) === countRows(inner);

const show = (range, visible, rows) => {
    const shown = clip(range, widen(visible, SPARE_ROWS + SHOWN_AT_A_TIME));
    const index = visible.startIndex;
    return { shown, mounted: shown, mark: { index, key: rows[index].key } };
};

const realign = (batch, rows) => {
    const { shown, mounted, mark } = batch;
    if (rows[mark.index]?.key === mark.key) return batch;
    const index = rows.findIndex(({ key }) => key === mark.key);
    if (index < 0) return batch;
    const by = index - mark.index;
    return { shown: move(shown, by), mounted: move(mounted, by), mark: { ...mark, index } };
};

export const isShown = ({ shown }, index) => covers(shown, span(index, index));

/** A batch that shows all of the `visible` range, and mounts as few further rows as it can. */
export const fillScreen = (lastBatch, visible, rows) => {
    const batch = lastBatch && realign(lastBatch, rows);
    if (batch && covers(batch.shown, visible)) return batch;
    const least = widen(visible, 1);
    const isNear = batch && countRows(clip(batch.mounted, least)) > 0;
    return show(isNear ? join(batch.mounted, least) : least, visible, rows);
};

/**
 * One frame's work towards spare rows on both sides of the `visible` range: it mounts a hidden row,
 * or shows those that it has mounted and drops the farthest. Null when there is nothing to do.
 */
export const stepBatch = (batch, visible, rows) => {
    const { shown, mounted } = batch;
    if (countRows(mounted) - countRows(shown) >= SHOWN_AT_A_TIME)
        return show(mounted, visible, rows);

    const { startIndex, endIndex } = mounted;
    const above = visible.startIndex - startIndex;
    const below = endIndex - visible.endIndex;
    if (Math.min(above, below) >= SPARE_ROWS) return null;
    const grown = above < below ? span(startIndex - 1, endIndex) : span(startIndex, endIndex + 1);
    return { ...batch, mounted: grown };
};
