import fc from 'fast-check';

import { fillScreen, topUp } from '../../src/utils/chat/rowBatches';

const ON_SCREEN = 7;

const makeRows = (from, to) => Array.from({ length: to - from }, (_, at) => ({ key: from + at }));
const screenAt = (startIndex) => ({ startIndex, endIndex: startIndex + ON_SCREEN - 1 });
const listIndexes = ({ startIndex, endIndex }) =>
    makeRows(startIndex, endIndex + 1).map(({ key }) => key);
const listNew = (before, after) =>
    listIndexes(after).filter((index) => !listIndexes(before).includes(index));

const settle = (batch, visible, rows) => {
    const next = topUp(batch, visible, rows);
    return next ? settle(next, visible, rows) : batch;
};
const restAt = (visible, rows) => settle(fillScreen(null, visible, rows), visible, rows);

test('however the web list moves, it holds the whole screen and a bounded number of rows', () => {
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
            batch = topUp(filled, visible, rows) ?? filled;

            for (const { range } of [filled, batch]) {
                expect(listNew(range, visible)).toEqual([]);
                expect(listIndexes(range).length).toBeLessThanOrEqual(ON_SCREEN + 18);
            }
        }
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
});

test.each([1, -1, 2, -2])('a scroll of %i rows a frame mounts them as fast, well ahead', (by) => {
    const rows = makeRows(0, 500);
    let batch = restAt(screenAt(250), rows);
    for (let frame = 1; frame <= 100; frame += 1) {
        const visible = screenAt(250 + frame * by);
        expect(listNew(batch.range, screenAt(visible.startIndex + 3 * Math.sign(by)))).toEqual([]);
        const next = topUp(fillScreen(batch, visible, rows), visible, rows) ?? batch;
        expect(listNew(batch.range, next.range).length).toBeLessThanOrEqual(Math.abs(by));
        batch = next;
    }
});

test('a dragged scroll bar mounts no spare rows until it rests', () => {
    const rows = makeRows(0, 400);
    let batch = restAt(screenAt(0), rows);
    for (const visible of [100, 200, 300].map(screenAt)) {
        batch = topUp(fillScreen(batch, visible, rows), visible, rows);
        expect(listNew(visible, batch.range)).toHaveLength(2);
    }
    expect(listNew(screenAt(300), settle(batch, screenAt(300), rows).range)).toHaveLength(16);
});

test('the web list keeps its mounted rows when an older page arrives, and mounts a new one at once', () => {
    const rows = makeRows(50, 100);
    const batch = restAt(screenAt(rows.length - ON_SCREEN), rows);
    const listKeys = ({ range }, all) => all.slice(range.startIndex).map(({ key }) => key);

    const longer = makeRows(0, 100);
    const moved = fillScreen(batch, screenAt(longer.length - ON_SCREEN), longer);
    expect(listKeys(batch, rows).length).toBeGreaterThan(ON_SCREEN + 5);
    expect(listKeys(moved, longer)).toEqual(listKeys(batch, rows));
    expect(listIndexes(moved.range)).toContain(longer.length);
});
