import { getVotePercentage } from '../polls.js';

test.each([
    [[4, 4, 6], 14, [29, 29, 43]],
    [[2, 1], 2, [100, 50]],
    [[1, 7], 8, [13, 88]],
    [[0, 0], 0, [0, 0]],
])('votes %j from %i voters are %j percent', (votes, voterCount, percentages) => {
    expect(votes.map((count) => getVotePercentage(count, voterCount))).toEqual(percentages);
});
