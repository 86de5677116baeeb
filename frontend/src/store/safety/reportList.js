import { fetchOpenReports, postResolution } from '../../services/api/safetyService';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { getMediaUrls } from '../../utils/media/mediaUrls';
import { dropListItem } from '../lists/listChanges';
import { defineList } from '../lists/listsApi';
import { subjectsChanged } from '../lists/listVersionsSlice';

// Two reports may be about one message, and players tell copies apart by their key.
const withKey = (report) => ({ ...report, message: { ...report.message, key: report.id } });

/** The open reports. They have what members reported, so they are never stored. */
export const reportList = defineList('reports', {
    subject: 'reports',
    fetchPage: async (params) => {
        const page = await fetchOpenReports(params);
        return { ...page, items: page.items.map(withKey) };
    },
    sortBy: 'createdAt',
});

export const resolveReport =
    ({ id, message }, action) =>
    async (dispatch) => {
        await postResolution(id, action, message.id).catch((failure) => {
            // Another editor got there first.
            if (failure.code !== 'not_found') throw failure;
        });
        if (message.media) forgetCachedMedia(getMediaUrls(message.media));
        dispatch(dropListItem(reportList, id));
        // Removing a message settles every report about it.
        if (action === 'remove') dispatch(subjectsChanged(['reports']));
    };
