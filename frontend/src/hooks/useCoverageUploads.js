import { useMemo, useRef, useState } from 'react';

import { postCoveragePhoto } from '../services/api/gatheringService';
import { uploadAttachment } from '../services/api/mediaService';
import { coalesce } from '../utils/coalesce';

import { useNotices } from './useNotices';

/** Adds photos one by one, also after the screen has closed. Those that fail wait for `retry`. */
export const useCoverageUploads = (gatheringId, onAdded) => {
    const { notifyFailure } = useNotices();
    const queue = useRef([]);
    const [counts, setCounts] = useState({ waitingCount: 0, failedCount: 0 });

    const actions = useMemo(() => {
        const isWaiting = ({ hasFailed }) => !hasFailed;
        const setQueue = (items) => {
            queue.current = items;
            const waitingCount = items.filter(isWaiting).length;
            setCounts({ waitingCount, failedCount: items.length - waitingCount });
        };

        const send = async (item) => {
            try {
                // The URL is kept, so that trying again after a lost answer adds no second copy.
                item.url ??= (await uploadAttachment(item.attachment)).url;
                await postCoveragePhoto(gatheringId, item.url);
                setQueue(queue.current.filter((each) => each !== item));
                onAdded();
            } catch (failure) {
                if (failure.reason === 'media_gone') item.url = null;
                item.hasFailed = true;
                // After a sign-out the rest must not go out under whoever signs in next.
                setQueue(failure.code === 'cancelled' ? [] : queue.current);
                notifyFailure(failure);
            }
        };

        const drain = coalesce(async () => {
            while (queue.current.some(isWaiting)) await send(queue.current.find(isWaiting));
        });

        return {
            add: (attachments) => {
                setQueue([...queue.current, ...attachments.map((attachment) => ({ attachment }))]);
                drain();
            },
            retry: () => {
                queue.current.forEach((item) => Object.assign(item, { hasFailed: false }));
                setQueue(queue.current);
                drain();
            },
            discard: () => setQueue(queue.current.filter(isWaiting)),
        };
    }, [gatheringId, notifyFailure, onAdded]);

    return { ...counts, ...actions };
};
