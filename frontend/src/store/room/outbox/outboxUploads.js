// The two steps that an item with an attachment takes before it is delivered.
import { uploadAttachment } from '../../../services/api/uploadService';
import { dropPrepared, prepareAttachment } from '../../../services/attachmentPreparation';

import { isOutage } from './outboxItems';
import { amendItem, findItem, listItems, openRowFiles } from './outboxRecords';
import { selectUploadProgress, uploadProgressed } from './outboxSlice';
import { keepAttachment, openAttachment, releaseAttachment } from './outboxStorage';

const PROGRESS_STEPS = 50;

const withProgress = async (outbox, id, work) => {
    const { dispatch, getState } = outbox.store;
    const show = (progress) => {
        const isNew = progress !== selectUploadProgress(getState(), id);
        if (isNew && findItem(outbox, id)) dispatch(uploadProgressed({ id, progress }));
    };
    try {
        show(0);
        return await work((share) => show(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS));
    } finally {
        show(null);
    }
};

/** The server answers again, so what failed for want of that shows as pending. */
export const clearOutageFailures = (outbox) =>
    listItems(outbox)
        .filter(({ failure }) => isOutage(failure))
        .forEach(({ id }) => amendItem(outbox, id, { failure: null }));

/** Replaces what was picked by its compressed form. Throws a Failure if that breaks a limit. */
export const prepareItem = async (outbox, item, signal) => {
    const { accountId } = outbox;
    const picked = await openAttachment(accountId, item.attachment);
    const prepared = await withProgress(outbox, item.id, (onProgress) =>
        prepareAttachment(picked, { onProgress, signal })
    );
    const isSameFile = prepared.file.uri === picked.file.uri;
    const file = isSameFile ? { ...prepared.file, id: item.attachment.file.id } : prepared.file;
    const attachment = await keepAttachment(accountId, { ...prepared, file }).finally(() =>
        dropPrepared({ file: picked.file, attachment: prepared })
    );

    const rowFiles = await openRowFiles(outbox, [{ ...item, attachment }]);
    // A cancelled item's own files stay, for Undo.
    if (signal.aborted) return isSameFile || releaseAttachment(accountId, attachment);
    await amendItem(outbox, item.id, { attachment }, rowFiles);
    await releaseAttachment(accountId, item.attachment);
};

/** Goes on from what the server has, and records the finished upload in the item. */
export const uploadItem = async (outbox, { id, attachment, uploadId }, signal) => {
    const opened = await openAttachment(outbox.accountId, attachment);
    const media = await withProgress(outbox, id, (onProgress) =>
        uploadAttachment(opened, {
            uploadId,
            signal,
            onProgress,
            onCreated: (createdId) => amendItem(outbox, id, { uploadId: createdId }),
            onOffset: (offset) =>
                outbox.schedule.noteOffset(id, offset) && clearOutageFailures(outbox),
        })
    );
    const payload = { ...findItem(outbox, id)?.payload, mediaUrl: media.url };
    await amendItem(outbox, id, { payload, media });
};
