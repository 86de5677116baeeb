import { EDIT_HOURS, MOST_OPEN_REPORTS, MOST_PINS } from '../../../common/limits.js';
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
    not_editable: () => Refusal.invalid({ messageId: { code: 'malformed' } }),
    text_required: () => Refusal.invalid({ text: { code: 'required' } }),
    not_own_album: () => Refusal.invalid({ albumId: { code: 'malformed' } }),
    not_own_words: () => new Refusal('forbidden', 'Only its sender may edit it.'),
    not_own_poll: () => new Refusal('forbidden', 'Only its sender or an editor may close it.'),
    not_an_editor: () => new Refusal('forbidden', 'Only an editor may pin or unpin.'),
    edit_expired: () =>
        new Refusal('conflict', `A message can be edited for ${EDIT_HOURS} hours.`, {
            reason: 'edit_expired',
        }),
    too_many_pins: () =>
        new Refusal('conflict', `${MOST_PINS} messages are pinned already.`, {
            reason: 'too_many_pins',
        }),
    too_many_reports: () =>
        new Refusal('conflict', `You have ${MOST_OPEN_REPORTS} open reports of this message.`, {
            reason: 'too_many_reports',
        }),
    poll_closed: () => new Refusal('conflict', 'The poll has closed.', { reason: 'poll_closed' }),
    message_removed: () =>
        new Refusal('conflict', 'The message was removed.', { reason: 'message_removed' }),
};

export const getRoomRefusal = (name) => REFUSALS[name]();

/** For `.catch` on a statement that the room's triggers may refuse. */
export const explainRoomError = (error) => {
    throw error.code === 'YF030' ? getRoomRefusal(error.message) : error;
};
