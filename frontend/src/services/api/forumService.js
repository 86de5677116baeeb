import { api, callAsMember } from './memberCalls';
import { callAsVisitor } from './transport';

// The answer comes once the last message has gone.
const CLEARING_TIMEOUT_MS = 10 * 60_000;

export const fetchForum = () => callAsVisitor({ url: '/forum' });
export const patchForum = (changes) => api.patch('/forum', changes);

export const fetchMembers = (params) => api.get('/members', params);
export const patchMember = (id, changes) => api.patch(`/members/${id}`, changes);
export const destroyMessagesOf = (id) =>
    callAsMember({
        method: 'delete',
        url: `/members/${id}/messages`,
        timeout: CLEARING_TIMEOUT_MS,
    });
