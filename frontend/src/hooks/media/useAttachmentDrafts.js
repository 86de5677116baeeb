import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findBrokenMediaLimit } from '../../../../common/limits';
import { dropPrepared, prepareAttachment } from '../../services/attachmentPreparation';
import { createRandomId } from '../../services/device/randomId';
import { FILE_DRAFTS } from '../../store/fileDrafts';
import { useNotices } from '../useNotices';

import { useFileDrafts } from './useFileDrafts';

export const MOST_AT_ONCE = 20;

const listShown = (drafts) => drafts.filter(({ isSetAside }) => !isSetAside);

const release = (draft) => {
    draft.preparation?.abort();
    dropPrepared(draft);
};

/**
 * What was picked and is not yet sent, also before a restart. A draft is `{ id, kind, file,
 * caption }`, and as it is prepared gains `poster`, `progress`, and at last `attachment` or `failure`.
 */
export const useAttachmentDrafts = (onSend) => {
    const { t } = useTranslation();
    const { notify, notifyWithUndo } = useNotices();
    const stored = useFileDrafts(FILE_DRAFTS.attachments);
    const [drafts, setDrafts] = useState([]);
    const [isSending, setSending] = useState(false);
    const latest = useRef(drafts);
    const sendRequest = useRef(null);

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
        ({ id, kind, file, caption, kept }) => {
            const preparation = new AbortController();
            const { signal } = preparation;
            // With no room for a copy the draft stays on screen, and Send tells of the full device.
            const keep = (copied) => kept || stored.keep({ id, file: copied }).catch(() => {});
            // An original can be far too large to copy, and then its compressed form is kept.
            const isLarge = findBrokenMediaLimit(kind, { bytes: file.size });
            if (!isLarge) keep(file);

            const onPoster = (poster) => change(id, { poster });
            const onProgress = (progress) => change(id, { progress });
            const prepared = prepareAttachment({ kind, file }, { signal, onPoster, onProgress })
                .then((attachment) => {
                    if (isLarge) keep(attachment.file);
                    change(id, { attachment });
                })
                .catch((failure) => change(id, { failure }));
            return { id, kind, file, caption, preparation, prepared };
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

    const stopSending = () => {
        sendRequest.current = null;
        setSending(false);
    };

    // What is refused stays, with its reason and its caption.
    const send = async () => {
        if (sendRequest.current) return;
        const request = (sendRequest.current = {});
        setSending(true);
        // What `onSend` gave for the item before this one.
        let previous;
        for (const { id, prepared } of listShown(latest.current)) {
            await prepared;
            if (sendRequest.current !== request) return;
            const { attachment, caption } = latest.current.find((draft) => draft.id === id) ?? {};
            if (!attachment) continue;
            const content = { clientId: id, attachment, caption: caption.trim() || null };
            try {
                previous = await onSend(content, previous);
                remove(id);
            } catch (failure) {
                change(id, { failure });
            }
        }
        if (sendRequest.current === request) stopSending();
    };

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
        isSending,
        add,
        setCaption: (id, caption) => edit(id, { caption }),
        removeWithUndo,
        removeAll,
        send,
        stopSending,
    };
};
