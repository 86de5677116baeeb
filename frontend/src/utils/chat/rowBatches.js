// A batch is the index `range` of a list's rows that are mounted. It runs past the list's ends, so
// that an arriving row is mounted at once. Its `mark` is the key and index of one row, by which it
// moves when rows are prepended.

// Rows beyond an edge of the screen. The browser scrolls through them while more are mounted.
const WANTED_SPARE = 8;
const MOST_SPARE = 9;
// A slow processor mounts about one row in a frame. It is given more only as it falls behind.
const CATCH_UP_FRAMES = 4;

const span = (startIndex, endIndex) => ({ startIndex, endIndex });
const widen = (range, above, below = above) =>
    span(range.startIndex - above, range.endIndex + below);
const countRows = (range) => range.endIndex - range.startIndex + 1;
const join = (a, b) => span(Math.min(a.startIndex, b.startIndex), Math.max(a.endIndex, b.endIndex));
const clip = (a, b) => span(Math.max(a.startIndex, b.startIndex), Math.min(a.endIndex, b.endIndex));
const covers = (outer, inner) => countRows(clip(outer, inner)) === countRows(inner);

const makeBatch = (range, { startIndex: index }, rows) => ({
    range,
    mark: { index, key: rows[index].key },
});

const realign = (batch, rows) => {
    const { range, mark } = batch;
    if (rows[mark.index]?.key === mark.key) return batch;
    const index = rows.findIndex(({ key }) => key === mark.key);
    if (index < 0) return batch;
    const by = index - mark.index;
    return { ...batch, range: widen(range, -by, by), mark: { ...mark, index } };
};

/** A batch that holds all of the `visible` range, and mounts as few further rows as it can. */
export const fillScreen = (lastBatch, visible, rows) => {
    const batch = lastBatch && realign(lastBatch, rows);
    if (batch && covers(batch.range, visible)) return batch;
    const least = widen(visible, 1);
    const isNear = batch && countRows(clip(batch.range, least)) > 0;
    if (!isNear) return { ...makeBatch(least, visible, rows), hasLeapt: true };
    return makeBatch(clip(join(batch.range, least), widen(visible, MOST_SPARE)), visible, rows);
};

/** The batch for the next frame, with a row or two more on the shorter side. Null if it has enough. */
export const topUp = ({ hasLeapt, ...batch }, visible, rows) => {
    // A dragged scroll bar leaps again in each frame, and would never reach the spare rows.
    if (hasLeapt) return batch;

    const above = visible.startIndex - batch.range.startIndex;
    const below = batch.range.endIndex - visible.endIndex;
    const missing = WANTED_SPARE - Math.min(above, below);
    if (missing <= 0) return null;
    const count = Math.ceil(missing / CATCH_UP_FRAMES);
    const range = above < below ? widen(batch.range, count, 0) : widen(batch.range, 0, count);
    return makeBatch(clip(range, widen(visible, MOST_SPARE)), visible, rows);
};
