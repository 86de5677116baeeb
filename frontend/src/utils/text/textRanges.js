/** The stretches from `from` to `to`, each with the range that covers it, if any. */
export const cutAt = (ranges, from, to) => {
    const edges = ranges.flatMap(({ start, end }) => [start, end]);
    const cuts = [...new Set([from, ...edges.filter((at) => at > from && at < to), to])];
    return cuts.slice(1).map((end, index) => {
        const start = cuts[index];
        return { start, end, range: ranges.find((each) => each.start <= start && end <= each.end) };
    });
};
