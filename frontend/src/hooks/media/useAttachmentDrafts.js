import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findBrokenMediaLimit } from '../../../../common/limits';
import { checkAttachment, dropPrepared } from '../../services/attachmentPreparation';
import { isAudioFile } from '../../services/audioFiles';
import { askBeforeClosing } from '../../services/device/closingGuard';
import { createRandomId } from '../../services/device/randomId';
import { FILE_DRAFTS } from '../../store/fileDrafts';
import { isPictured } from '../../utils/chat/albums';
import { useNotices } from '../useNotices';

import { useFileDrafts } from './useFileDrafts';

export const MOST_AT_ONCE = 20;

const listShown = (drafts) =>
    drafts.filter(({ isSetAside, isSending }) => !isSetAside && !isSending);

export const isSendable = ({ attachment, failure }) => Boolean(attachment) || !failure;

const release = (draft) => {
    draft.preparation?.abort();
    dropPrepared(draft);
};

/**
 * What was picked and is not yet sent, also before a restart. A draft is `{ id, kind, file,
 * caption }`, and gains `mentions`, `poster`, `isKept` once it is copied, and `attachment` or `failure`
 * once it is checked. The outbox compresses a video, and prepares a picture that is sent before its check ends.
 */
export const useAttachmentDrafts = (onSend) => {
    const { t } = useTranslation();
    const { notify, notifyWithUndo } = useNotices();
    const stored = useFileDrafts(FILE_DRAFTS.attachments);
    const [drafts, setDrafts] = useState([]);
    const latest = useRef(drafts);

    const replaceAll = useCallback((next) => {
        latest.current = next;
        setDrafts(next);
    }, []);

    const change = useCallback(
        (id, changes) =>
            replaceAll(latest.current.map((old) => (old.id === id ? { ...old, ...changes } : old))),
        [replaceAll]
    );

    const remove = useCallback(
        (id) => {
            const draft = latest.current.find((each) => each.id === id);
            if (!draft) return;
            release(draft);
            stored.drop(id);
            replaceAll(latest.current.filter((each) => each !== draft));
        },
        [replaceAll, stored]
    );

    useEffect(() => stored.watchDrops(remove), [remove, stored]);

    const removeAll = () => listShown(latest.current).forEach(({ id }) => remove(id));

    const edit = (id, changes) => {
        change(id, changes);
        const { kind, file } = latest.current.find((draft) => draft.id === id) ?? {};
        if (file) stored.note({ id, kind, file, ...changes });
    };

    const removeWithUndo = (id) => {
        edit(id, { isSetAside: true });
        notifyWithUndo(t('common.undoable.attachment'), {
            onUndo: () => edit(id, { isSetAside: false }),
            onLapse: () => remove(id),
        });
    };

    const prepare = useCallback(
        ({ id, kind, file, caption, mentions, kept }) => {
            const preparation = new AbortController();
            const { signal } = preparation;
            // A file over the limit can never go. With no room for a copy, Send says so.
            const needsCopy =
                !kept && !(kind === 'file' && findBrokenMediaLimit(kind, { bytes: file.size }));
            // A draft that has been replaced keeps its id, and must not take this one's results.
            const report = (changes) => signal.aborted || change(id, changes);
            const copied =
                needsCopy &&
                stored.keep({ id, file }).then(
                    () => report({ isKept: true }),
                    () => {}
                );

            const checked = checkAttachment(
                { kind: kind === 'file' && isAudioFile(file) ? 'audio' : kind, file },
                { signal, onPoster: (poster) => report({ poster }) }
            ).then(
                (attachment) => report({ attachment }),
                (failure) => report({ failure })
            );
            return {
                id,
                kind,
                file,
                caption,
                mentions,
                preparation,
                copied,
                checked,
                isKept: !needsCopy,
            };
        },
        [change, stored]
    );

    const add = useCallback(
        (picked) => {
            const room = Math.max(MOST_AT_ONCE - listShown(latest.current).length, 0);
            if (picked.length > room) notify(t('pictures.someLeftOut', { limit: room }));
            const items = picked
                .slice(0, room)
                .map((item) => ({ ...item, id: createRandomId(), caption: '' }));
            items.forEach(stored.note);
            replaceAll([...latest.current, ...items.map(prepare)]);
        },
        [notify, prepare, replaceAll, stored, t]
    );

    // It keeps its place and its caption. A copy of its former file is swept up at the next start.
    const replace = (id, { kind, file }) => {
        const old = latest.current.find((draft) => draft.id === id);
        if (!old) return;
        const kept = file === old.file ? stored.find(id)?.kept : undefined;
        const item = { id, kind, file, kept, caption: old.caption, mentions: old.mentions };
        release(old);
        stored.note(item);
        replaceAll(latest.current.map((draft) => (draft === old ? prepare(item) : draft)));
    };

    const toContent = ({
        id,
        kind,
        file,
        caption,
        mentions = [],
        attachment = { kind, file, needsPreparing: true },
    }) => {
        // With the id of the draft's copy, the outbox makes no second one.
        const keptId = attachment.file.uri === file.uri && stored.find(id)?.kept?.id;
        return {
            clientId: id,
            attachment: keptId
                ? { ...attachment, file: { ...attachment.file, id: keptId } }
                : attachment,
            caption: caption.trim() || null,
            mentionIds: mentions.map((person) => person.id),
        };
    };

    // The drafts leave the preview at once. What is refused stays, with its reason and its caption.
    const send = async () => {
        const sendable = listShown(latest.current).filter(isSendable);
        sendable.forEach(({ id }) => change(id, { isSending: true }));
        const pictured = sendable.filter(({ kind }) => isPictured({ type: kind }));
        const albumId = pictured.length > 1 ? createRandomId() : null;
        // What `onSend` gave for the item before this one.
        let previous;
        for (const { id, kind, copied, checked } of sendable) {
            // A video that is too long must come back here, where it can be trimmed, and an audio
            // file's check decides its message's type.
            await Promise.all([copied, kind !== 'image' && checked]);
            const draft = latest.current.find((each) => each.id === id);
            try {
                if (!draft || !isSendable(draft)) continue;
                previous = await onSend(
                    {
                        ...toContent(draft),
                        ...(albumId && isPictured({ type: kind }) && { albumId }),
                    },
                    previous
                );
                remove(id);
            } catch (failure) {
                change(id, { failure });
            } finally {
                change(id, { isSending: false });
            }
        }
    };

    const isAnyUnkept = drafts.some(({ isKept, failure }) => !isKept && !failure);
    useEffect(() => (isAnyUnkept ? askBeforeClosing() : undefined), [isAnyUnkept]);

    // An item whose file is gone comes back too, with the reason and its caption.
    useEffect(() => {
        let isMounted = true;
        const reopen = async (item) => {
            try {
                return { ...item, file: await stored.open(item) };
            } catch (failure) {
                return { ...item, failure };
            }
        };
        const restore = async () => {
            for (const { id, isSetAside } of stored.list()) if (isSetAside) stored.drop(id);
            for (const item of listShown(stored.list())) {
                const draft = await reopen(item);
                if (!isMounted || !stored.find(item.id)) continue;
                replaceAll([...latest.current, draft.failure ? draft : prepare(draft)]);
            }
        };
        restore();
        return () => {
            isMounted = false;
            latest.current.forEach(release);
            replaceAll([]);
        };
    }, [prepare, replaceAll, stored]);

    return {
        drafts: listShown(drafts),
        add,
        setCaption: (id, { caption, mentions }) => edit(id, { caption, mentions }),
        replace,
        removeWithUndo,
        removeAll,
        send,
    };
};
