import { getNow } from '../../../../common/clock';
import { RECEIVED_EVENTS } from '../../../../common/events';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { onServerEvent } from '../../services/forumSocket';
import { getMediaUrls } from '../../utils/media/mediaUrls';
import { startServerJob } from '../serverJob';
import { stopAll, watchState } from '../watching';

import { patchList } from './listChanges';
import { DEFINITIONS, listsApi } from './listsApi';
import { fitToBudget, listStoredLists, migrateLists } from './listStorage';
import {
    listVersionsSlice,
    SUBJECTS,
    subjectsChanged,
    versionsReceived,
} from './listVersionsSlice';

// News is not here: `newsFeature` reads just the item that changed.
const SUBJECTS_BY_EVENT = {
    [RECEIVED_EVENTS.gatheringChanged]: ['gatherings'],
    [RECEIVED_EVENTS.invitationsChanged]: ['invitations'],
    [RECEIVED_EVENTS.personUpdated]: ['members', 'reports'],
    // Also sent for each suspension, change of role and deleted account.
    [RECEIVED_EVENTS.reportsChanged]: ['members', 'reports'],
};

const selectQueries = (state) => state[listsApi.reducerPath].queries;

export const followListVersions = (store) => {
    const { dispatch, getState } = store;
    const takeSummary = ({ versions }) => {
        dispatch(versionsReceived(versions));
        for (const { name, arg, version } of listStoredLists(selectQueries(getState()))) {
            const definition = DEFINITIONS.get(name);
            if (version !== versions[definition.subject]) continue;
            dispatch(patchList(definition, arg, () => ({ updatedAt: getNow() })));
        }
    };
    // Removals can come by the thousand, so they cost nothing unless the reports are being shown.
    const followRemoval = () => {
        const queries = Object.values(selectQueries(getState()));
        if (queries.some(({ endpointName }) => endpointName === 'reports')) {
            dispatch(subjectsChanged(['reports']));
        }
    };
    return stopAll([
        onServerEvent(RECEIVED_EVENTS.messageDeleted, followRemoval),
        startServerJob(store, { work: () => dispatch(subjectsChanged(SUBJECTS)), takeSummary })
            .stop,
        ...Object.entries(SUBJECTS_BY_EVENT).map(([event, subjects]) =>
            onServerEvent(event, () => dispatch(subjectsChanged(subjects)))
        ),
    ]);
};

const listPictureUrls = (queries) =>
    listStoredLists(queries).flatMap(({ name, items }) =>
        items.flatMap(DEFINITIONS.get(name).listPictures).flatMap(getMediaUrls)
    );

const forgetRemovedPictures = (store) =>
    watchState(store, selectQueries, (queries, previous) => {
        const remaining = new Set(listPictureUrls(queries));
        const removed = listPictureUrls(previous).filter((url) => !remaining.has(url));
        if (removed.length > 0) forgetCachedMedia(removed);
    });

// RTK Query's middleware has state of its own, which the next member must not inherit.
const resetOnClosing = (store) => () => store.dispatch(listsApi.util.resetApiState());

export const listsFeature = {
    slices: [listsApi, listVersionsSlice],
    middleware: [listsApi.middleware],
    stored: [
        {
            name: 'lists',
            select: selectQueries,
            trim: fitToBudget,
            migrate: migrateLists,
            isCache: true,
        },
    ],
    tasks: [followListVersions, forgetRemovedPictures, resetOnClosing],
};
