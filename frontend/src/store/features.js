// A feature is all that the store holds and does for one part of a member's app:
//   slices   reset when the account closes
//   stored   `{ name, isCache? }` and the options of `keepStored`; given back by `accountOpened`
//   tasks    `(store) => stop`: run while the account is open
//   erase    `({ accountId, keepsUnsent }) => promise`: removes what it keeps elsewhere on the device
import { selectUnsentProfile } from './accountSlice';
import { keepAccountFresh } from './accountThunks';
import { keepConnected } from './connectionTask';
import { draftsChangedElsewhere, draftsSlice } from './draftsSlice';
import { gatheringsFeature } from './gatherings/gatheringsFeature';
import { mediaFeature } from './mediaFeature';
import { newsFeature } from './news/newsFeature';
import { remindersFeature } from './reminders/remindersFeature';
import { roomFeature } from './room/roomFeature';
import { safetyFeature } from './safety/safetyFeature';

const baseFeature = {
    slices: [draftsSlice],
    stored: [
        {
            name: 'drafts',
            select: draftsSlice.selectSlice,
            changedInOtherTab: draftsChangedElsewhere,
        },
        { name: 'unsentProfile', select: selectUnsentProfile },
    ],
    tasks: [keepConnected, keepAccountFresh],
};

const FEATURES = [
    baseFeature,
    mediaFeature,
    newsFeature,
    roomFeature,
    safetyFeature,
    gatheringsFeature,
    remindersFeature,
];

export const collectFromFeatures = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);
