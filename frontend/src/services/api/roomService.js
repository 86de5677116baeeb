import { api } from './memberCalls';
import { fetchPages } from './pages';

export const fetchMessages = (params) => api.get('/messages', params);
export const fetchChanges = (since) => api.get('/messages/changes', { since });
export const putReadMark = (seq) => api.put('/messages/read', { seq });
export const fetchAllSavedMessages = async () => (await fetchPages('/saved-messages')).items;
