import { api } from './memberCalls';
import { callAsVisitor } from './transport';

export const fetchForum = () => callAsVisitor({ url: '/forum' });
export const patchForum = (changes) => api.patch('/forum', changes);

export const fetchMembers = (params) => api.get('/members', params);
export const patchMember = (id, changes) => api.patch(`/members/${id}`, changes);
