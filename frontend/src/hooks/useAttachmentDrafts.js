import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dropPrepared, prepareAttachment } from '../services/attachmentPreparation';
import { createRandomId } from '../services/device/randomId';

import { useNotices } from './useNotices';

export const MOST_AT_ONCE = 20;

/**
 * What was picked and is not yet sent. A draft is `{ id, kind, file, caption }`, and as it is
 * prepared gains `poster`, `progress`, and at last `attachment` or `failure`.
 */
export const useAttachmentDrafts = (onSend) => {
    const { t } = useTranslation();
    const { notify } = useNotices();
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
            draft.preparation.abort();
            dropPrepared(draft);
            replaceAll(latest.current.filter((each) => each !== draft));
        },
        [replaceAll]
    );

    const removeAll = useCallback(() => latest.current.forEach(({ id }) => remove(id)), [remove]);

    const add = useCallback(
        (picked) => {
            const toDraft = (item) => {
                const id = createRandomId();
                const preparation = new AbortController();
                const prepared = prepareAttachment(item, {
                    signal: preparation.signal,
                    onPoster: (poster) => change(id, { poster }),
                    onProgress: (progress) => change(id, { progress }),
                }).then(
                    (attachment) => change(id, { attachment }),
                    (failure) => change(id, { failure })
                );
                return { ...item, id, caption: '', preparation, prepared };
            };

            const room = MOST_AT_ONCE - latest.current.length;
            if (picked.length > room) notify(t('pictures.someLeftOut', { limit: room }));
            replaceAll([...latest.current, ...picked.slice(0, room).map(toDraft)]);
        },
        [change, notify, replaceAll, t]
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
        for (const { id, prepared } of latest.current) {
            await prepared;
            if (sendRequest.current !== request) return;
            const { attachment, caption } = latest.current.find((draft) => draft.id === id) ?? {};
            if (!attachment) continue;
            await onSend({ attachment, caption: caption.trim() || null }).then(
                () => remove(id),
                (failure) => change(id, { failure })
            );
        }
        if (sendRequest.current === request) stopSending();
    };

    useEffect(() => removeAll, [removeAll]);

    const setCaption = (id, caption) => change(id, { caption });
    return { drafts, isSending, add, setCaption, remove, removeAll, send, stopSending };
};
