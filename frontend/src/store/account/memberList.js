import { fetchMembers, patchMember } from '../../services/api/forumService';
import { putListItem } from '../lists/listChanges';
import { defineList } from '../lists/listsApi';

/** By a filter of `GET /members`. It has contact data, so it is never stored. */
export const memberList = defineList('members', {
    subject: 'members',
    fetchPage: (page, filter) => fetchMembers({ ...filter, ...page }),
    sortBy: 'createdAt',
});

export const changeMember = (id, changes, filter) => async (dispatch) => {
    dispatch(putListItem(memberList, await patchMember(id, changes), filter));
};
