import { api } from './memberCalls';
import { fetchPages } from './pages';

// An id may come from a link, so it can be any text.
const getPath = (id) => `/news/${encodeURIComponent(id)}`;

export const fetchNews = (count, cursor) => fetchPages('/news', { cursor }, count);
export const fetchNewsItem = (id) => api.get(getPath(id));
export const postNewsItem = (item) => api.post('/news', item);
export const patchNewsItem = (id, changes) => api.patch(getPath(id), changes);
export const destroyNewsItem = (id) => api.delete(getPath(id));
