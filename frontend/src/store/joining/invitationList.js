import {
    deleteInvitation,
    fetchInvitations,
    postInvitation,
} from '../../services/api/invitationService';
import { dropListItem, putListItem } from '../lists/listChanges';
import { defineList } from '../lists/listsApi';

/** Its codes let people in, so it is never stored. */
export const invitationList = defineList('invitations', {
    subject: 'invitations',
    fetchPage: (page) => fetchInvitations(page),
    sortBy: 'createdAt',
});

export const createInvitation = (terms) => async (dispatch) => {
    dispatch(putListItem(invitationList, await postInvitation(terms)));
};

export const revokeInvitation = (id) => async (dispatch) => {
    await deleteInvitation(id);
    dispatch(dropListItem(invitationList, id));
};
