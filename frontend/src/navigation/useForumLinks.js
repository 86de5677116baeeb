import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';

import { SCREENS } from '../constants/screens';
import { redirectHistory } from '../services/device/interaction/backButton';
import { getWaitingPath, setWaitingPath } from '../services/waitingLink';

import { HOME_LINKS, NEWS_LINKS, VISITOR_LINKS } from './screenPaths';

const LINKING = {
    prefixes: ['youthforum://'],
    config: {
        path: 'app',
        screens: {
            [SCREENS.visitor]: VISITOR_LINKS,
            [SCREENS.homeTabs]: HOME_LINKS,
            [SCREENS.newPassword]: 'reset-password',
            [SCREENS.confirmEmail]: 'confirm-email',
            [SCREENS.privacy]: 'privacy',
        },
    },
};

const getFirstPath = ({ screens, initialRouteName }) =>
    `/${LINKING.config.path}/${screens[initialRouteName]}`;

const getRootScreen = (path) => getStateFromPath(path, LINKING.config)?.routes[0].name;

const needsSignIn = (path) => getRootScreen(path) === SCREENS.homeTabs;

const MEMBER_LINKING = {
    linking: LINKING,
    // The browser's history still has the steps from before the sign-in.
    redirect: (path) => getRootScreen(path) === SCREENS.visitor && getFirstPath(NEWS_LINKS),
};

// A link that waits for a sign-in stays in the address bar, and so outlives a reload.
const VISITOR_LINKING = {
    linking: {
        ...LINKING,
        getStateFromPath: (path, config) => {
            if (needsSignIn(path)) setWaitingPath(path);
            return getStateFromPath(path, config);
        },
        getPathFromState: (state, config) => getWaitingPath() ?? getPathFromState(state, config),
    },
    // The browser's history still has the steps of the member who signed out.
    redirect: (path) =>
        path !== getWaitingPath() && needsSignIn(path) && getFirstPath(VISITOR_LINKS),
};

/** NavigationContainer's `linking`. */
export const useForumLinks = (isSignedIn) => {
    const { linking, redirect } = isSignedIn ? MEMBER_LINKING : VISITOR_LINKING;
    useEffect(() => {
        if (isSignedIn) setWaitingPath(null);
    }, [isSignedIn]);
    useEffect(() => redirectHistory(redirect), [redirect]);
    return linking;
};
