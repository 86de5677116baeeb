import { RECEIVED_EVENTS } from '../../../../common/events';
import i18n from '../../locales/i18n';
import {
    fetchAccount,
    patchAccount,
    postEditorClaim,
    putEmail,
} from '../../services/api/accountService';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { isTransient } from '../../utils/failures';
import { forumLoaded, loadForum } from '../forumSlice';
import { noticeShown } from '../noticeSlice';
import { selectUnsentLanguage } from '../preferencesSlice';
import { startServerJob } from '../serverJob';
import { stopAll } from '../watching';

import { accountUpdated } from './accountActions';
import {
    profileDelivered,
    profileQueued,
    selectAccount,
    selectUnsentProfile,
} from './accountSlice';

/** Sends these changes along with any that are waiting. */
const sendProfile = (changes) => async (dispatch, getState) => {
    const unsent = selectUnsentProfile(getState());
    const account = await patchAccount({ ...unsent, ...changes });
    if (unsent === selectUnsentProfile(getState())) dispatch(profileDelivered());
    dispatch(accountUpdated(account));
};

/** Gives false if the server is out of reach, and the changes wait on the device. */
export const saveProfile = (values) => async (dispatch, getState) => {
    const account = selectAccount(getState());
    const changes = Object.fromEntries(
        Object.entries(values).filter(([name, value]) => value !== account[name])
    );
    try {
        await dispatch(sendProfile(changes));
        return true;
    } catch (failure) {
        if (!isTransient(failure) || selectAccount(getState())?.id !== account.id) throw failure;
        dispatch(profileQueued(changes));
        return false;
    }
};

/** `avatarUrl` is that of an upload, or null to remove the photo. */
export const replaceAvatar = (avatarUrl) => async (dispatch, getState) => {
    const oldUrl = selectAccount(getState()).avatarUrl;
    await dispatch(sendProfile({ avatarUrl }));
    if (oldUrl && oldUrl !== avatarUrl) forgetCachedMedia([oldUrl]);
    dispatch(noticeShown(i18n.t('more.photoChanged')));
};

/** For a forum that sends no mail, and so cannot confirm the address. */
export const changeEmail = (details) => async (dispatch) => {
    dispatch(accountUpdated(await putEmail(details)));
};

export const claimEditorRole = (claim) => async (dispatch) => {
    // A try whose answer was lost has spent the code, so the account has the last word.
    const account = await postEditorClaim(claim).catch(async (failure) => {
        const current = await fetchAccount().catch(() => null);
        if (current?.role !== 'editor') throw failure;
        return current;
    });
    dispatch(accountUpdated(account));
    // If this fails, `keepAccountFresh` catches up.
    dispatch(loadForum()).catch(() => {});
};

export const keepAccountFresh = (store) => {
    const { dispatch, getState } = store;
    const syncAccount = async () => {
        const language = selectUnsentLanguage(getState()) ?? undefined;
        if (language || selectUnsentProfile(getState())) await dispatch(sendProfile({ language }));
        else dispatch(accountUpdated(await fetchAccount()));
    };
    const account = startServerJob(store, {
        work: syncAccount,
        events: [RECEIVED_EVENTS.accountChanged],
        dueWhen: [selectUnsentLanguage, selectUnsentProfile],
        isUpToDate: () => !selectUnsentLanguage(getState()) && !selectUnsentProfile(getState()),
        takeSummary: (summary) => dispatch(accountUpdated(summary.account)),
    });
    const forum = startServerJob(store, {
        work: () => dispatch(loadForum()),
        events: [RECEIVED_EVENTS.forumChanged],
        takeSummary: (summary) => dispatch(forumLoaded(summary.forum)),
    });
    return stopAll([account.stop, forum.stop]);
};
