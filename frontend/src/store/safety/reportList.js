import { fetchReportedMessages, postResolution } from '../../services/api/safetyService';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { ifNotFound } from '../../utils/failures';
import { getMediaUrls } from '../../utils/media/mediaUrls';
import { dropListItem } from '../lists/listChanges';
import { defineList } from '../lists/listsApi';

// Players tell the copies of one message apart by their key.
const withKeys = (reported) => ({
    ...reported,
    copies: reported.copies.map((copy, index) => ({ ...copy, key: `${reported.id}-${index}` })),
});

/** The messages with open reports. They have what members reported, so they are never stored. */
export const reportList = defineList('reports', {
    subject: 'reports',
    fetchPage: async (params) => {
        const page = await fetchReportedMessages(params);
        return { ...page, items: page.items.map(withKeys) };
    },
    sortBy: 'createdAt',
});

/** A dismissal settles only the reports that the editor has seen. */
export const resolveReports =
    ({ id, messageId, reports, copies }, action) =>
    async (dispatch) => {
        const resolution = { action, messageId, upTo: reports[0].createdAt };
        // Another editor may have got there first.
        await postResolution(id, resolution).catch(ifNotFound());
        const [{ media }] = copies;
        if (media) forgetCachedMedia(getMediaUrls(media));
        dispatch(dropListItem(reportList, id));
    };
