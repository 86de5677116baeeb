import { SENT_EVENTS } from '../../common/events.js';
import {
    EDIT_FIELDS,
    getMessageFields,
    MESSAGE_ID_FIELDS,
    PIN_FIELDS,
    REACTION_FIELDS,
    SAVE_FIELDS,
    VOTE_FIELDS,
} from '../../common/fields.js';
import { checkFields, integerWithin } from '../../common/rules.js';
import { checkRoom } from '../controllers/roomController.js';
import {
    castVote,
    closePoll,
    editMessage,
    postMessage,
    setPinned,
    setReaction,
    setSaved,
    withdrawMessage,
} from '../controllers/roomEventController.js';
import Refusal from '../utils/Refusal.js';
import { toRefusal } from '../utils/toRefusal.js';

const CHECK_FIELDS = { since: integerWithin(0, Number.MAX_SAFE_INTEGER) };

const HANDLERS = new Map([
    [SENT_EVENTS.sendMessage, [(payload) => getMessageFields(payload?.type), postMessage]],
    [SENT_EVENTS.votePoll, [() => VOTE_FIELDS, castVote]],
    [SENT_EVENTS.closePoll, [() => MESSAGE_ID_FIELDS, closePoll]],
    [SENT_EVENTS.editMessage, [() => EDIT_FIELDS, editMessage]],
    [SENT_EVENTS.pinMessage, [() => PIN_FIELDS, setPinned]],
    [SENT_EVENTS.deleteMessage, [() => MESSAGE_ID_FIELDS, withdrawMessage]],
    [SENT_EVENTS.saveMessage, [() => SAVE_FIELDS, setSaved]],
    [SENT_EVENTS.reactToMessage, [() => REACTION_FIELDS, setReaction]],
    [SENT_EVENTS.checkRoom, [() => CHECK_FIELDS, checkRoom]],
]);

const handle = (member, event, payload) => {
    if (!HANDLERS.has(event)) throw new Refusal('not_found', 'There is no such event.');
    const [getFields, controller] = HANDLERS.get(event);
    const { values, problems } = checkFields(getFields(payload), payload);
    if (problems) throw Refusal.invalid(problems);
    return controller(member, values);
};

/** Answers every event, known or not. One that asks for no acknowledgement still takes effect. */
export const answerEvents = (socket, pace) =>
    socket.onAny(async (event, ...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
        const { member } = socket.data;
        try {
            const [payload] = args;
            const added = await pace(member.id, event, payload, () =>
                handle(member, event, payload)
            );
            acknowledge?.({ ok: true, ...added });
        } catch (error) {
            const refusal = toRefusal(error);
            acknowledge?.({ ok: false, error: refusal.toJSON() });
        }
    });
