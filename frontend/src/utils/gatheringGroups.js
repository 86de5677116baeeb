import { getGatheringStatus } from '../../../common/gatherings';

/** Sorts gatherings by what they are `now`, which a cached list cannot know. */
export const groupGatherings = (gatherings, now) => {
    const byStart = [...gatherings].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
    const withStatus = (status) =>
        byStart.filter((each) => getGatheringStatus(each, now) === status);
    const [next, ...later] = withStatus('upcoming');
    return {
        next,
        later,
        cancelled: withStatus('cancelled').filter(({ endsAt }) => Date.parse(endsAt) > now),
        past: withStatus('past').reverse(),
    };
};
