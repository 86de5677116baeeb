import { api } from './memberCalls';
import { fetchChangedList } from './pages';

export const fetchBlocks = (known) => fetchChangedList('/blocks', known);
export const putBlock = (memberId) => api.put(`/blocks/${memberId}`);
export const destroyBlock = (memberId) => api.delete(`/blocks/${memberId}`);

export const postReport = (report) => api.post('/reports', report);
export const fetchOpenReports = (params) => api.get('/reports', params);
export const fetchReportedMessages = (params) => api.get('/reports/by-message', params);
export const postResolution = (id, resolution) => api.post(`/reports/${id}/resolution`, resolution);
