import { api } from './memberCalls';

// An id may come from a link, so it can be any text.
const getPath = (id) => `/news/${encodeURIComponent(id)}`;

export const fetchNews = (page) => api.get('/news', page);
export const fetchNewsItem = (id) => api.get(getPath(id));
export const postNewsItem = (item) => api.post('/news', item);
export const patchNewsItem = (id, changes) => api.patch(getPath(id), changes);
export const destroyNewsItem = (id) => api.delete(getPath(id));
export const fetchUnreadNews = () => api.get('/news/unread');
export const putNewsRead = (id) => api.put(`${getPath(id)}/read`);
export const putNewsMark = (upTo) => api.put('/news/read', { upTo });
export const putNewsReaction = (id, emoji) => api.put(`${getPath(id)}/reaction`, { emoji });
