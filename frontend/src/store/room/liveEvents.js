import { getNowAsIso } from '../../../../common/clock';
import { RECEIVED_EVENTS, SENT_EVENTS } from '../../../../common/events';
import { areTimersStopped } from '../../services/device/notifications/presence';
import { onServerEvent } from '../../services/forumSocket';
import { stopAll } from '../watching';

import { applyUpdates, replayOnAnswers } from './roomFeed';

const BURST_MS = 30;

const toMessageUpdate = (message) => ({ kind: 'message', message });
const toCarriedMessage = ({ message }) => toMessageUpdate(message);

const toSavedUpdate = ({ messageId, saved }) => ({
    kind: 'saved',
    id: messageId,
    savedAt: saved ? getNowAsIso() : null,
});

/** What the server's acknowledgement of a sent event changes in the room. */
export const toAcknowledgedUpdate = ({ event, payload }, answer) =>
    event === SENT_EVENTS.saveMessage ? toSavedUpdate(payload) : toCarriedMessage(answer);

const logged = (toUpdate) => (event) => [toUpdate(event), { kind: 'heard', rev: event.rev }];

const TO_UPDATES = {
    [RECEIVED_EVENTS.messageCreated]: logged(toMessageUpdate),
    [RECEIVED_EVENTS.messageUpdated]: logged(toMessageUpdate),
    [RECEIVED_EVENTS.messageDeleted]: logged(toCarriedMessage),
    [RECEIVED_EVENTS.pollUpdated]: logged(toCarriedMessage),
    [RECEIVED_EVENTS.personUpdated]: logged((event) => ({ ...event, kind: 'person' })),
    [RECEIVED_EVENTS.choiceChanged]: (event) => [toCarriedMessage(event)],
    [RECEIVED_EVENTS.savedChanged]: (event) => [toSavedUpdate(event)],
    [RECEIVED_EVENTS.readChanged]: ({ seq }) => [{ kind: 'read', seq, isShared: true }],
};

/** A lone event is applied at once. Those that follow close behind it are applied together. */
export const followLiveEvents = (store) => {
    const waiting = [];
    let timer = null;

    const flush = () => {
        clearTimeout(timer);
        timer = waiting.length > 0 ? setTimeout(flush, BURST_MS) : null;
        if (timer !== null) applyUpdates(store, replayOnAnswers(waiting.splice(0)));
    };

    return stopAll([
        ...Object.entries(TO_UPDATES).map(([name, toUpdates]) =>
            onServerEvent(name, (event) => {
                waiting.push(...toUpdates(event));
                if (timer === null || areTimersStopped()) flush();
            })
        ),
        () => clearTimeout(timer),
    ]);
};
