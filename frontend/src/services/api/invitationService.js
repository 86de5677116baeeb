import { api } from './memberCalls';
import { callAsVisitor } from './transport';

export const checkInvitation = (invitation) =>
    callAsVisitor({ method: 'post', url: '/invitations/check', data: { invitation } });

export const fetchInvitations = (page) => api.get('/invitations', page);
export const postInvitation = (terms) => api.post('/invitations', terms);
export const deleteInvitation = (id) => api.delete(`/invitations/${id}`);
