import { useEffect, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';

import { RECEIVED_EVENTS } from '../../../../common/events';
import { fetchOpenReports, postResolution } from '../../services/api/safetyService';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { onServerEvent } from '../../services/forumSocket';
import { selectReportsVersion } from '../../store/safety/safetySlice';
import { getMediaUrls } from '../../utils/media/mediaUrls';
import { useNotices } from '../useNotices';
import { usePagedList } from '../usePagedList';

const fetchPage = (cursor) => fetchOpenReports({ cursor });

// Two reports may be about one message, and players tell copies apart by their key.
const withKey = (report) => ({ ...report, message: { ...report.message, key: report.id } });

/** The open reports, live. They hold what members reported, so they are never stored. */
export const useOpenReports = () => {
    const { notifyFailure } = useNotices();
    const { items, reload, dropItems, ...list } = usePagedList(fetchPage);
    const version = useSelector(selectReportsVersion);
    const loadedVersion = useRef(version);

    useEffect(() => {
        if (version !== loadedVersion.current) reload();
        loadedVersion.current = version;
    }, [reload, version]);
    useEffect(() => onServerEvent(RECEIVED_EVENTS.messageDeleted, reload), [reload]);

    const resolve = async ({ id, message }, action) => {
        try {
            await postResolution(id, action, message.id);
        } catch (failure) {
            // Another editor got there first.
            if (failure.code !== 'not_found') return notifyFailure(failure);
        }
        if (message.media) forgetCachedMedia(getMediaUrls(message.media));
        dropItems((report) => report.id === id);
        await reload();
    };

    return { ...list, reports: useMemo(() => items.map(withKey), [items]), reload, resolve };
};
