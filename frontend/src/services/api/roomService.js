import { SENT_EVENTS } from '../../../../common/events';
import { askServer } from '../forumSocket';

import { api } from './memberCalls';
import { fetchChangedList } from './pages';

// By the socket, which is new. After a link went silent, HTTP would try its dead connections first.
export const checkRoom = (since) => askServer(SENT_EVENTS.checkRoom, { since });

export const fetchMessages = (params) => api.get('/messages', params);
export const fetchChanges = (since) => api.get('/messages/changes', { since });
export const fetchWriters = (q) => api.get('/people', { q });
export const putReadMark = (seq) => api.put('/messages/read', { seq });
export const fetchSavedMarks = (known) => fetchChangedList('/saved-messages/marks', known);
export const fetchSavedMessages = (ids) =>
    api.get('/saved-messages', { ids: ids.join(), limit: ids.length });
