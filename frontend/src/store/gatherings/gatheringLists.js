import { getGatheringStatus } from '../../../../common/gatherings';
import {
    fetchCoveragePhotos,
    fetchGathering,
    fetchGatherings,
    fetchNextGathering,
} from '../../services/api/gatheringService';
import { ifNotFound } from '../../utils/failures';
import { patchList } from '../lists/listChanges';
import { defineList, selectItem, selectList } from '../lists/listsApi';

const PAGE_SIZE = 20;
const FEWEST_PAST = 10;
const NO_COVERAGE = { gathering: null, items: [] };

const isPast = (gathering) => getGatheringStatus(gathering) === 'past';

/** By a gathering's id, its photos. Its `gathering` is null once that has been deleted. */
export const coverageList = defineList('coverage', {
    subject: 'gatherings',
    fetchPage: (_, id) =>
        Promise.all([fetchGathering(id), fetchCoveragePhotos(id)]).then(
            ([gathering, items]) => ({ gathering, items }),
            ifNotFound(NO_COVERAGE)
        ),
    isStored: true,
    listPictures: (photo) => photo,
});

export const dropCoverage = (id) => patchList(coverageList, id, () => NO_COVERAGE);

// A gathering that lasts for weeks is listed by its start, below shorter ones that have ended.
const lacksNext = async (items) => {
    const next = await fetchNextGathering();
    return Boolean(next) && !items.some(({ id }) => id === next.id);
};

/** Latest start first. Its first read brings all that are to come, and some past ones. */
export const gatheringList = defineList('gatherings', {
    subject: 'gatherings',
    fetchPage: (page) => fetchGatherings(page),
    sortBy: 'startsAt',
    pageSize: PAGE_SIZE,
    needsMore: async (items) => items.filter(isPast).length < FEWEST_PAST || lacksNext(items),
    isStored: true,
    listPictures: ({ cover }) => cover ?? [],
    onRemoved: dropCoverage,
});

/** By id, a gathering that a message links to from beyond the list. It is empty if there is none. */
export const linkedGatherings = defineList('linkedGatherings', {
    subject: 'gatherings',
    fetchPage: (_, id) =>
        fetchGathering(id).then((gathering) => ({ items: [gathering] }), ifNotFound({ items: [] })),
    isStored: true,
    listPictures: ({ cover }) => cover ?? [],
});

export const selectGathering = (state, id) =>
    selectItem(state, gatheringList, id) ??
    selectList(state, coverageList, id)?.gathering ??
    undefined;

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
