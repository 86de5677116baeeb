import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { SCREENS } from '../constants/screens';
import { redirectHistory } from '../services/device/interaction/backButton';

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

const MEMBER_LINKS = {
    linking: LINKING,
    // The browser's history still has the steps from before the sign-in.
    redirect: (path) => getRootScreen(path) === SCREENS.visitor && getFirstPath(NEWS_LINKS),
};

// A link that waits for a sign-in stays in the address bar, and so outlives a reload.
const createVisitorLinks = () => {
    let waitingPath = null;
    return {
        linking: {
            ...LINKING,
            getStateFromPath: (path, config) => {
                if (needsSignIn(path)) waitingPath = path;
                return getStateFromPath(path, config);
            },
            getPathFromState: (state, config) => waitingPath ?? getPathFromState(state, config),
        },
        // The browser's history still has the steps of the member who signed out.
        redirect: (path) =>
            path !== waitingPath && needsSignIn(path) && getFirstPath(VISITOR_LINKS),
    };
};

/** NavigationContainer's `linking`. */
export const useForumLinks = (isSignedIn) => {
    const { linking, redirect } = useMemo(
        () => (isSignedIn ? MEMBER_LINKS : createVisitorLinks()),
        [isSignedIn]
    );
    useEffect(() => redirectHistory(redirect), [redirect]);
    return linking;
};
