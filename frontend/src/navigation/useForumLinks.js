import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { SCREENS } from '../constants/screens';
import { redirectHistory } from '../services/device/backButton';

import { HOME_LINKS } from './HomeTabsNavigator';
import { VISITOR_LINKS } from './VisitorNavigator';

const LINKING = {
    prefixes: ['youthforum://'],
    config: {
        path: 'app',
        screens: {
            [SCREENS.visitor]: VISITOR_LINKS,
            [SCREENS.homeTabs]: HOME_LINKS,
            [SCREENS.newPassword]: 'reset-password',
            [SCREENS.confirmEmail]: 'confirm-email',
        },
    },
};

const SIGN_IN_PATH = `/${LINKING.config.path}/${VISITOR_LINKS.screens[SCREENS.signIn]}`;

const needsSignIn = (path) =>
    getStateFromPath(path, LINKING.config)?.routes[0].name === SCREENS.homeTabs;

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
        redirect: (path) => path !== waitingPath && needsSignIn(path) && SIGN_IN_PATH,
    };
};

/** NavigationContainer's `linking`. */
export const useForumLinks = (isSignedIn) => {
    const visitor = useMemo(() => (isSignedIn ? null : createVisitorLinks()), [isSignedIn]);
    useEffect(() => (visitor ? redirectHistory(visitor.redirect) : undefined), [visitor]);
    return visitor?.linking ?? LINKING;
};
