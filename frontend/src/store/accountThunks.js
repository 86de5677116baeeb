import { RECEIVED_EVENTS } from '../../../common/events';
import { fetchAccount, patchAccount, postEditorClaim } from '../services/api/accountService';
import { onServerEvent } from '../services/forumSocket';

import { accountUpdated } from './accountActions';
import { loadForum } from './forumSlice';
import { selectUnsentLanguage } from './preferencesSlice';
import { stopAll, watchState } from './watching';

export const saveProfile = (changes) => async (dispatch) => {
    dispatch(accountUpdated(await patchAccount(changes)));
};

export const claimEditorRole = (claim) => async (dispatch) => {
    dispatch(accountUpdated(await postEditorClaim(claim)));
    dispatch(loadForum());
};

export const keepAccountFresh = (store) => {
    // A failed exchange is made again on the next connection.
    const syncAccount = () => {
        const language = selectUnsentLanguage(store.getState());
        (language ? patchAccount({ language }) : fetchAccount()).then(
            (account) => store.dispatch(accountUpdated(account)),
            () => {}
        );
    };
    const syncForum = () => store.dispatch(loadForum());

    return stopAll([
        onServerEvent('connect', syncAccount),
        onServerEvent('connect', syncForum),
        onServerEvent(RECEIVED_EVENTS.accountChanged, syncAccount),
        onServerEvent(RECEIVED_EVENTS.forumChanged, syncForum),
        watchState(store, selectUnsentLanguage, (language) => language && syncAccount()),
    ]);
};
