import fc from 'fast-check';

import { fillScreen, isShown, stepBatch } from '../src/utils/rowBatches';

const ON_SCREEN = 7;

const makeRows = (from, to) => Array.from({ length: to - from }, (_, at) => ({ key: from + at }));
const screenAt = (startIndex) => ({ startIndex, endIndex: startIndex + ON_SCREEN - 1 });
const listIndexes = ({ startIndex, endIndex }) =>
    makeRows(startIndex, endIndex + 1).map(({ key }) => key);
const countNew = (before, after) =>
    listIndexes(after).filter((index) => !listIndexes(before).includes(index)).length;

const settle = (batch, visible, rows) => {
    const next = stepBatch(batch, visible, rows);
    return next ? settle(next, visible, rows) : batch;
};

test('however the web list moves, it shows the whole screen and mounts little else', () => {
    const rows = makeRows(0, 200);
    const moves = fc.array(
        fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -90, max: 90 })),
        { size: 'medium' }
    );
    const property = fc.property(moves, (steps) => {
        let visible = screenAt(100);
        let batch = null;
        for (const by of steps) {
            visible = screenAt(
                Math.min(Math.max(visible.startIndex + by, 0), rows.length - ON_SCREEN)
            );
            const filled = fillScreen(batch, visible, rows);
            batch = stepBatch(filled, visible, rows) ?? filled;

            expect(listIndexes(visible).filter((index) => !isShown(batch, index))).toEqual([]);
            expect(countNew(batch.mounted, batch.shown)).toBe(0);
            expect(countNew(filled.mounted, batch.mounted)).toBeLessThanOrEqual(1);
            expect(listIndexes(batch.mounted).length).toBeLessThanOrEqual(ON_SCREEN + 18);
        }
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
});

test('the web list keeps its mounted rows when an older page arrives, and shows a new one at once', () => {
    const rows = makeRows(50, 100);
    const visible = screenAt(rows.length - ON_SCREEN);
    const batch = settle(fillScreen(null, visible, rows), visible, rows);
    const listKeys = ({ mounted }, all) => all.slice(mounted.startIndex).map(({ key }) => key);

    const longer = makeRows(0, 100);
    const moved = fillScreen(batch, screenAt(longer.length - ON_SCREEN), longer);
    expect(listKeys(batch, rows).length).toBeGreaterThan(ON_SCREEN + 5);
    expect(listKeys(moved, longer)).toEqual(listKeys(batch, rows));
    expect(isShown(moved, longer.length)).toBe(true);
});
