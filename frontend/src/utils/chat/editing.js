import { getNow } from '../../../../common/clock';
import { EDIT_HOURS } from '../../../../common/limits';

const HOUR_MS = 3_600_000;
const TYPES_WITH_TEXT = ['text', 'image', 'video', 'file'];

/** The time to edit starts when the server has the message, so it never ends for an unsent one. */
export const isTooOldToEdit = ({ id, createdAt }) =>
    Boolean(id) && getNow() - Date.parse(createdAt) > EDIT_HOURS * HOUR_MS;

export const canEdit = (row) =>
    row.isOwn && !row.deletedAt && TYPES_WITH_TEXT.includes(row.type) && !isTooOldToEdit(row);

/** The key of the text that names editing this message. */
export const getEditLabel = ({ type, text }) => {
    if (type === 'text') return 'chat.edit.message';
    return text ? 'chat.edit.caption' : 'chat.edit.addCaption';
};
