import { api } from './memberCalls';
import { fetchAllItems } from './pages';

export const fetchGatherings = (page) => api.get('/gatherings', page);
export const fetchGathering = (id) => api.get(`/gatherings/${id}`);
export const fetchNextGathering = async () => (await api.get('/gatherings/next')).gathering;
export const postGathering = (gathering) => api.post('/gatherings', gathering);
export const patchGathering = (id, changes) => api.patch(`/gatherings/${id}`, changes);
export const destroyGathering = (id) => api.delete(`/gatherings/${id}`);

/** In the order that they were added. */
export const fetchCoveragePhotos = async (id) =>
    (await fetchAllItems(`/gatherings/${id}/photos`)).reverse();
export const postCoveragePhoto = (id, url) => api.post(`/gatherings/${id}/photos`, { url });
export const destroyCoveragePhoto = ({ gatheringId, id }) =>
    api.delete(`/gatherings/${gatheringId}/photos/${id}`);
