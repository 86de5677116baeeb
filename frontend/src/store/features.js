// A feature is all that the store holds and does for one part of a member's app:
//   slices   reset when the account closes
//   stored   `{ name, isCache? }` and the options of `keepStored`; given back by `accountOpened`.
//            What is no cache is unsent work while its `selectWork`, or else `select`, gives anything.
//            Where nothing is stored, `migrate(accountId)` may give it from an earlier format
//   unsent   `{ name, selectCount }`: unsent work that it keeps on the device in some other way
//   tasks    `(store) => stop`: run while the account is open
//   erase    `({ accountId, keepsUnsent }) => promise`: removes what it keeps elsewhere on the device
// It may also list `middleware` for the store.
import { isEmpty } from '../utils/isEmpty';

import { selectUnsentProfile } from './account/accountSlice';
import { keepAccountFresh } from './account/accountThunks';
import { keepConnected } from './connectionTask';
import { draftsChangedElsewhere, draftsSlice } from './draftsSlice';
import { gatheringsFeature } from './gatherings/gatheringsFeature';
import { hostFeature } from './hostFeature';
import { listsFeature } from './lists/listsFeature';
import { mediaFeature } from './mediaFeature';
import { newsFeature } from './news/newsFeature';
import { pushFeature } from './push/pushFeature';
import { remindersFeature } from './reminders/remindersFeature';
import { roomFeature } from './room/roomFeature';
import { safetyFeature } from './safety/safetyFeature';

const selectUnfinishedDrafts = (state) =>
    Object.values(draftsSlice.selectSlice(state)).filter(({ value }) => !isEmpty(value));

const baseFeature = {
    stored: [
        {
            name: 'drafts',
            select: draftsSlice.selectSlice,
            selectWork: selectUnfinishedDrafts,
            changedInOtherTab: draftsChangedElsewhere,
        },
        { name: 'unsentProfile', select: selectUnsentProfile },
    ],
    tasks: [keepConnected, keepAccountFresh],
};

const FEATURES = [
    baseFeature,
    mediaFeature,
    listsFeature,
    newsFeature,
    roomFeature,
    safetyFeature,
    hostFeature,
    gatheringsFeature,
    remindersFeature,
    // Last, so that on each connection it finds the others' jobs begun, and can wait for them.
    pushFeature,
];

export const collectFromFeatures = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);
