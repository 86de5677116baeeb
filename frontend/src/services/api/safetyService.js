import { api } from './memberCalls';
import { fetchPages } from './pages';

export const fetchAllBlocks = async () => (await fetchPages('/blocks')).items;
export const putBlock = (memberId) => api.put(`/blocks/${memberId}`);
export const destroyBlock = (memberId) => api.delete(`/blocks/${memberId}`);

export const postReport = (report) => api.post('/reports', report);
export const fetchOpenReports = (params) => api.get('/reports', params);
export const postResolution = (id, action) => api.post(`/reports/${id}/resolution`, { action });
