// Turns what the `people` and `message_details` views give into the API's shapes.
import { quoteMessage } from '../../../common/messageWords.js';

const toInstant = (time) => (time ? new Date(time).toISOString() : null);

export const toPerson = (row) =>
    row
        ? {
              id: row.id,
              displayName: row.display_name,
              avatarUrl: row.avatar_url,
              isEditor: row.is_editor,
          }
        : null;

/** A message as the whole room gets it. */
export const toMessage = ({ original, sender, media, ...rest }) => ({
    ...rest,
    senderId: sender?.id ?? null,
    sender: toPerson(sender),
    media,
    mediaUrl: media?.url ?? null,
    mediaDurationSec: media?.durationSec ?? null,
    fileName: media?.fileName ?? null,
    fileSize: media?.fileSize ?? null,
    replyToId: original?.id ?? null,
    replyTo: original ? quoteMessage(toMessage(original)) : null,
    createdAt: toInstant(rest.createdAt),
    editedAt: toInstant(rest.editedAt),
    pinnedAt: toInstant(rest.pinnedAt),
    deletedAt: toInstant(rest.deletedAt),
});

/** A message as one member gets it, with their own save, reaction and vote. */
export const toOwnMessage = ({ body, own = {} }) => ({
    ...toMessage(body),
    poll: body.poll && { ...body.poll, myOptionIds: own.optionIds ?? [] },
    saved: own.saved ?? false,
    myReaction: own.emoji ?? null,
});
