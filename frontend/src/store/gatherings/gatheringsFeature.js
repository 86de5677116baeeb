import { RECEIVED_EVENTS } from '../../../../common/events';
import { onServerEvent } from '../../services/forumSocket';
import { coalesce } from '../../utils/coalesce';
import { stopAll } from '../watching';

import { gatheringsSlice, trimForCache } from './gatheringsSlice';
import { refreshGatherings } from './gatheringThunks';
import { listenForPush } from './pushTask';

const keepGatheringsFresh = (store) => {
    const refresh = coalesce(() => store.dispatch(refreshGatherings()));
    return stopAll([
        onServerEvent('connect', refresh),
        onServerEvent(RECEIVED_EVENTS.gatheringChanged, refresh),
    ]);
};

export const gatheringsFeature = {
    slices: [gatheringsSlice],
    stored: [
        {
            name: 'gatherings',
            select: gatheringsSlice.selectSlice,
            trim: trimForCache,
            isCache: true,
        },
    ],
    tasks: [keepGatheringsFresh, listenForPush],
};
