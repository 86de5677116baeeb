import { getNow } from './clock.js';

/** An option's share of the voters, as a whole percentage rounded half up. */
export const getVotePercentage = (votes, voterCount) =>
    voterCount === 0 ? 0 : Math.floor((200 * votes + voterCount) / (2 * voterCount));

export const isPollClosed = ({ closesAt }, now = getNow()) =>
    closesAt !== null && Date.parse(closesAt) <= now;
