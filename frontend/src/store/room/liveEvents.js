import { getNowAsIso } from '../../../../common/clock';
import { RECEIVED_EVENTS } from '../../../../common/events';
import { onServerEvent } from '../../services/forumSocket';
import { stopAll } from '../watching';

import { applyUpdates, recordAsLive } from './roomFeed';
import { selectIsCaughtUp } from './roomSlice';

const BURST_MS = 30;

export const toSavedUpdate = ({ messageId, saved }) => ({
    kind: 'saved',
    id: messageId,
    savedAt: saved ? getNowAsIso() : null,
});

export const toPartsUpdate = (id, source) => ({ kind: 'parts', id, rev: source.rev, source });

const logged = (toUpdate) => (event) => [toUpdate(event), { kind: 'heard', rev: event.rev }];

// New totals do not say whether the choice was the member's own. A private event does, but it may
// have left just before this connection began, so such a rev is left for the catch-up.
const loggedTotals = (toUpdate) => (event, isCaughtUp) =>
    isCaughtUp ? logged(toUpdate)(event) : [toUpdate(event)];

const TO_UPDATES = {
    [RECEIVED_EVENTS.messageCreated]: logged((message) => ({ kind: 'message', message })),
    [RECEIVED_EVENTS.messageDeleted]: logged((event) => ({ ...event, kind: 'removal' })),
    [RECEIVED_EVENTS.messageUpdated]: loggedTotals((event) => toPartsUpdate(event.id, event)),
    [RECEIVED_EVENTS.pollUpdated]: loggedTotals((event) => toPartsUpdate(event.messageId, event)),
    [RECEIVED_EVENTS.personUpdated]: logged((event) => ({ ...event, kind: 'person' })),
    [RECEIVED_EVENTS.choiceChanged]: (event) => [toPartsUpdate(event.messageId, event)],
    [RECEIVED_EVENTS.savedChanged]: (event) => [toSavedUpdate(event)],
    [RECEIVED_EVENTS.readChanged]: ({ seq }) => [{ kind: 'read', seq, isShared: true }],
};

/** A lone event is applied at once. Those that follow close behind it are applied together. */
export const followLiveEvents = (store) => {
    const waiting = [];
    let timer = null;
    // A choice can overtake its own message, so it is applied again with the room's event of its rev.
    const earlyChoices = new Map();

    const flush = () => {
        timer = waiting.length > 0 ? setTimeout(flush, BURST_MS) : null;
        if (timer !== null) applyUpdates(store, recordAsLive(waiting.splice(0)));
    };

    return stopAll([
        ...Object.entries(TO_UPDATES).map(([name, toUpdates]) =>
            onServerEvent(name, (event) => {
                const updates = toUpdates(event, selectIsCaughtUp(store.getState()));
                waiting.push(...updates, ...(earlyChoices.get(event.rev) ?? []));
                if (name === RECEIVED_EVENTS.choiceChanged) earlyChoices.set(event.rev, updates);
                else earlyChoices.delete(event.rev);
                if (timer === null) flush();
            })
        ),
        () => clearTimeout(timer),
    ]);
};
