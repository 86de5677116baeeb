import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { useMemo } from 'react';

import { SCREENS } from '../constants/screens';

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

// A link that waits for a sign-in stays in the address bar, and so outlives a reload.
const createVisitorLinking = () => {
    let waitingPath = null;
    return {
        ...LINKING,
        getStateFromPath: (path, config) => {
            const state = getStateFromPath(path, config);
            if (state?.routes[0].name === SCREENS.homeTabs) waitingPath = path;
            return state;
        },
        getPathFromState: (state, config) => waitingPath ?? getPathFromState(state, config),
    };
};

/** NavigationContainer's `linking`. */
export const useForumLinks = (isSignedIn) =>
    useMemo(() => (isSignedIn ? LINKING : createVisitorLinking()), [isSignedIn]);
