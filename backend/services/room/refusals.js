import Refusal from '../../utils/Refusal.js';
import { refuseSuspended, refuseVisitor } from '../signIns.js';

// By the names that the database's `refuse_room_change` and writer give.
const REFUSALS = {
    signed_out: refuseVisitor,
    suspended: refuseSuspended,
    unknown_message: Refusal.notFound,
    unknown_original: () => Refusal.invalid({ replyToId: { code: 'malformed' } }),
    unknown_option: () => Refusal.invalid({ optionIds: { code: 'malformed' } }),
    single_choice: () => Refusal.invalid({ optionIds: { code: 'too_many_items', count: 1 } }),
    not_a_poll: () => Refusal.invalid({ messageId: { code: 'malformed' } }),
    not_own_message: () => new Refusal('forbidden', 'Only its sender or an editor may remove it.'),
    poll_closed: () => new Refusal('conflict', 'The poll has closed.', { reason: 'poll_closed' }),
    message_removed: () =>
        new Refusal('conflict', 'The message was removed.', { reason: 'message_removed' }),
};

export const getRoomRefusal = (name) => REFUSALS[name]();

/** For `.catch` on a statement that the room's triggers may refuse. */
export const explainRoomError = (error) => {
    throw error.code === 'YF030' ? getRoomRefusal(error.message) : error;
};
