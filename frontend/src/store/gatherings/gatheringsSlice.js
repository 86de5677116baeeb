import { createSlice } from '@reduxjs/toolkit';

import { accountOpened } from '../account/accountActions';

const CACHED_PAST_COUNT = 100;
const CACHED_COVERAGE_COUNT = 5;
const CACHED_PHOTO_COUNT = 200;

const without = (items, id) => items.filter((item) => item.id !== id);
const withItem = (items, item) => [item, ...without(items, item.id)];

export const gatheringsSlice = createSlice({
    name: 'gatherings',
    initialState: {
        // `{ items, hasOlder, updatedAt }`: all that are to come, and the newest past ones.
        listing: null,
        failure: null,
        // `{ id, gathering, photos, updatedAt }`, the last opened first.
        coverages: [],
    },
    reducers: {
        listingLoaded: (state, { payload }) => {
            state.listing = payload;
            state.failure = null;
        },
        listingFailed: (state, { payload }) => {
            state.failure = payload;
        },
        gatheringSaved: ({ listing }, { payload }) => {
            if (listing) listing.items = withItem(listing.items, payload);
        },
        gatheringRemoved: (state, { payload: id }) => {
            if (state.listing) state.listing.items = without(state.listing.items, id);
            state.coverages = without(state.coverages, id);
        },
        coverageLoaded: (state, { payload }) => {
            state.coverages = withItem(state.coverages, payload);
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (state, { payload }) => ({
            ...state,
            ...payload.stored.gatherings,
        })),
    selectors: {
        selectListing: (state) => state.listing,
        selectListingFailure: (state) => state.failure,
        selectCoverage: (state, id) => state.coverages.find((coverage) => coverage.id === id),
        selectGathering: ({ listing, coverages }, id) =>
            listing?.items.find((gathering) => gathering.id === id) ??
            coverages.find((coverage) => coverage.id === id)?.gathering,
    },
});

export const { listingLoaded, listingFailed, gatheringSaved, gatheringRemoved, coverageLoaded } =
    gatheringsSlice.actions;
export const { selectListing, selectListingFailure, selectCoverage, selectGathering } =
    gatheringsSlice.selectors;

export const isPast = ({ status }) => status === 'past';

export const trimForCache = ({ listing, coverages }) => ({
    listing: listing && {
        ...listing,
        items: [
            ...listing.items.filter((gathering) => !isPast(gathering)),
            ...listing.items.filter(isPast).slice(0, CACHED_PAST_COUNT),
        ],
    },
    coverages: coverages
        .slice(0, CACHED_COVERAGE_COUNT)
        .map((coverage) => ({ ...coverage, photos: coverage.photos.slice(0, CACHED_PHOTO_COUNT) })),
});
