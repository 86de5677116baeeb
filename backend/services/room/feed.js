import { RECEIVED_EVENTS } from '../../../common/events.js';
import { getDatabase } from '../../config/database.js';
import { log } from '../../config/log.js';
import { toMessage, toOwnMessage, toPerson } from '../../models/room/messageShapes.js';
import { findRoomState, readRoomLog } from '../../models/room/roomLog.js';
import { createBatchQueue } from '../../utils/batchQueue.js';
import { announceToMemberHere } from '../announcer.js';

const ENTRIES_PER_READ = 100;

// The subject is as it stands now, so a vote or reaction may already have lost its message.
const toRoomEvent = ({ rev, event, id, subject }) => {
    if (event === RECEIVED_EVENTS.personUpdated) {
        return [event, { id, person: toPerson(subject), rev }];
    }
    const message = { ...toMessage(subject), rev };
    const { deletedAt, poll } = message;
    if (event === RECEIVED_EVENTS.messageCreated) return [event, message];
    if (deletedAt) return [RECEIVED_EVENTS.messageDeleted, { id, deletedAt, rev, message }];
    if (event === RECEIVED_EVENTS.pollUpdated)
        return [event, { messageId: id, poll, rev, message }];
    return [event, message];
};

// It leaves ahead of the room's event, so no device hears the totals without its member's choice.
const announceChoice = ({ rev, event, id, subject, chooser }) => {
    const message = { ...toOwnMessage({ body: subject, own: chooser.own }), rev };
    const { myReaction, reactions } = message;
    const choice =
        event === RECEIVED_EVENTS.pollUpdated
            ? { myOptionIds: message.poll.myOptionIds, poll: subject.poll }
            : { myReaction, reactions };
    const payload = { messageId: id, rev, ...choice, message };
    announceToMemberHere(chooser.id, RECEIVED_EVENTS.choiceChanged, payload);
};

/**
 * Gives `emit(events)` exactly one `[event, payload]` for each rev, in order, whichever server or
 * transaction spent it. What it is not handed, it reads from the log.
 */
export const openFeed = async (emit) => {
    let { rev } = await findRoomState(getDatabase());

    const emitInOrder = (entries) => {
        const events = [];
        for (const entry of entries) {
            if (entry.rev !== rev + 1) continue;
            rev = entry.rev;
            if (entry.chooser) announceChoice(entry);
            events.push(toRoomEvent(entry));
        }
        emit(events);
    };

    const readToEnd = async () => {
        const entries = await readRoomLog(getDatabase(), rev, ENTRIES_PER_READ);
        emitInOrder(entries);
        if (entries.length === ENTRIES_PER_READ) await readToEnd();
    };

    // Any number of requests that wait together share one read.
    const reads = createBatchQueue(async (requests) => {
        await readToEnd().catch((error) => log.warn(`Cannot read the room: ${error.message}`));
        for (const resolve of requests) resolve();
    }, Infinity);

    /** Never fails: after an outage, the next call takes up where this one left off. */
    const catchUp = () => new Promise(reads.add);

    return {
        catchUp,
        whenIdle: reads.whenIdle,
        deliver(entries) {
            emitInOrder(entries);
            if (entries.at(-1).rev > rev) catchUp();
        },
    };
};
