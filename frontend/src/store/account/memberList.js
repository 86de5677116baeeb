import i18n from '../../locales/i18n';
import { destroyMessagesOf, fetchMembers, patchMember } from '../../services/api/forumService';
import { describeFailure } from '../../utils/failures';
import { isolate } from '../../utils/text/bidi';
import { putListItem } from '../lists/listChanges';
import { defineList } from '../lists/listsApi';
import { noticeShown } from '../noticeSlice';

/** By a filter of `GET /members`. It has contact data, so it is never stored. */
export const memberList = defineList('members', {
    subject: 'members',
    fetchPage: (page, filter) => fetchMembers({ ...filter, ...page }),
    sortBy: 'createdAt',
});

export const changeMember = (id, changes, filter) => async (dispatch) => {
    dispatch(putListItem(memberList, await patchMember(id, changes), filter));
};

/** It can take a minute, and the editor may be on any screen by then, so notices tell how it goes. */
export const clearMessagesOf = (member) => async (dispatch) => {
    const name = isolate(member.displayName);
    const tell = (key, why) => dispatch(noticeShown(i18n.t(`more.clearing.${key}`, { name, why })));
    tell('begun');
    try {
        await destroyMessagesOf(member.id);
        tell('done');
    } catch (failure) {
        if (failure.code !== 'cancelled') tell('failed', describeFailure(i18n.t, failure));
    }
};
