import {
    destroyAccount,
    postCredentials,
    postRegistration,
} from '../../services/api/accountService';
import {
    dropSignIn,
    setSignIn,
    recoverSignIn,
    sendUnsentSignOut,
    storeSignOut,
} from '../../services/api/signInKeeper';
import {
    accountKey,
    cacheKey,
    deviceKey,
    readValue,
    removeValue,
    removeValues,
    writeValue,
} from '../../services/device/storage/keyValueStore';
import { watchOtherTabs } from '../../services/device/storage/otherTabs';
import { Failure, isTransient } from '../../utils/failures';
import { flushStoredState, keepStored } from '../persistence';
import { stopAll } from '../watching';

import { accountClosed, accountOpened } from './accountActions';
import { selectAccount, selectAccountId } from './accountSlice';

const SIGNED_IN_KEY = deviceKey('signedIn');
const DELETED = 'account_deleted';

const RETRY_LOADING_MS = 2000;

let features = null;
let stopTasks = null;
let erasing = null;

const getKey = (accountId, { name, isCache }) => (isCache ? cacheKey : accountKey)(accountId, name);

const readStored = async (accountId) =>
    Object.fromEntries(
        await Promise.all(
            features.stored.map(async (part) => [
                part.name,
                (await readValue(getKey(accountId, part))) ?? (await part.migrate?.(accountId)),
            ])
        )
    );

const loadFeatures =
    () =>
    async (dispatch, getState, { loadMemberStore }) => {
        features = await loadMemberStore().catch((error) => {
            throw error.name === 'AsyncRequireError' ? new Failure({ code: 'unreachable' }) : error;
        });
    };

/** Loads the members' code early. A failure is ignored, since signing in tries again and reports it. */
export const expectSignIn = () => (dispatch) => void dispatch(loadFeatures()).catch(() => {});

// At start-up there is no form to show a failure, so it tries again behind the loading screen.
const waitForFeatures = () => (dispatch) =>
    dispatch(loadFeatures()).catch(async (failure) => {
        if (!isTransient(failure)) throw failure;
        await new Promise((resolve) => setTimeout(resolve, RETRY_LOADING_MS));
        return dispatch(waitForFeatures());
    });

const leaveAccount = (reason) => (dispatch) => {
    stopTasks?.();
    stopTasks = null;
    dropSignIn();
    dispatch(accountClosed({ reason }));
};

const eraseAccount = async ({ accountId, keepsUnsent }) => {
    // Another tab may have signed somebody else in by now.
    if ((await readValue(SIGNED_IN_KEY))?.id === accountId) await removeValue(SIGNED_IN_KEY);
    await Promise.allSettled([
        removeValues(cacheKey(accountId)),
        keepsUnsent || removeValues(accountKey(accountId)),
        ...features.erasers.map((erase) => erase({ accountId, keepsUnsent })),
    ]);
};

/** With a `reason` the server ended the sign-in, and unsent work waits for any return. */
const closeAccount =
    (reason = null) =>
    (dispatch, getState) => {
        const accountId = selectAccountId(getState());
        const flushed = flushStoredState();
        dispatch(leaveAccount(reason));
        const keepsUnsent = reason !== null && reason !== DELETED;
        erasing = flushed.then(() => eraseAccount({ accountId, keepsUnsent }));
        return erasing;
    };

const openAccount =
    (account, accessToken) =>
    async (dispatch, getState, { subscribe }) => {
        await dispatch(waitForFeatures());
        await erasing;
        const stored = await readStored(account.id);
        if (stopTasks) dispatch(leaveAccount(null));
        setSignIn({
            accountId: account.id,
            accessToken,
            onEnded: (code) => dispatch(closeAccount(code)),
        });
        dispatch(accountOpened({ account, stored }));

        const store = { dispatch, getState, subscribe };
        stopTasks = stopAll([
            keepStored(store, SIGNED_IN_KEY, { select: selectAccount }),
            ...features.stored.map((part) => keepStored(store, getKey(account.id, part), part)),
            ...features.tasks.map((start) => start(store)),
        ]);
    };

const enter =
    ({ user, accessToken }) =>
    async (dispatch) => {
        await dispatch(loadFeatures());
        await erasing;
        await writeValue(SIGNED_IN_KEY, user);
        await dispatch(openAccount(user, accessToken));
    };

const enterWith = (request) => (details) => async (dispatch) =>
    dispatch(enter(await request(details)));

export const signIn = enterWith(postCredentials);
export const createAccount = enterWith(postRegistration);

export const signOut = () => async (dispatch) => {
    await storeSignOut();
    await dispatch(closeAccount());
    await sendUnsentSignOut();
};

export const deleteAccount = (proof) => async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    await destroyAccount(proof).catch((failure) => {
        // The socket can hear of the deletion before this answer arrives.
        if (failure.code !== 'cancelled') throw failure;
    });
    dispatch(leaveAccount(DELETED));
    erasing = eraseAccount({ accountId, keepsUnsent: false });
    await erasing;
};

/** Opens the account that the device was signed in to, asking the server only if it has forgotten which. */
export const resumeAccount = () => async (dispatch) => {
    const account = await readValue(SIGNED_IN_KEY);
    if (account) return dispatch(openAccount(account));
    const recovered = await recoverSignIn();
    // A device too full to note the account still opens, at Sign in.
    if (recovered) await dispatch(enter(recovered)).catch(() => {});
};

export const followSignInOfOtherTabs = ({ dispatch, getState }) =>
    watchOtherTabs(SIGNED_IN_KEY, (account) => {
        if (account?.id === selectAccountId(getState())) return;
        dispatch(account ? openAccount(account) : leaveAccount(null));
    });
