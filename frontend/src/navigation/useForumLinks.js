import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { redirectHistory } from '../services/device/interaction/backButton';
import { getWaitingPath, setWaitingPath } from '../services/waitingLink';

import { listPaths } from './featureStack';
import { OPEN_SCREENS, VisitorNavigator } from './visitorStacks';

const createLinking = (memberScreens) => ({
    prefixes: ['youthforum://'],
    config: {
        path: 'app',
        screens: { visitor: VisitorNavigator.links, ...memberScreens, ...listPaths(OPEN_SCREENS) },
    },
});

const OPEN_LINKING = createLinking();

const getFirstPath = ({ screens, initialRouteName }) => `/app/${screens[initialRouteName]}`;

const getRootRoute = (path, { config }) => getStateFromPath(path, config)?.routes[0];

// The members' paths come with their code, so for a visitor any other path in the app is one.
const needsSignIn = (path) => /^\/?app\/\w/.test(path) && !getRootRoute(path, OPEN_LINKING);

const createMemberLinks = (homeLinks) => {
    const linking = createLinking({ homeTabs: homeLinks });
    const waitingPath = getWaitingPath();
    return {
        linking,
        homeParams: waitingPath ? { state: getRootRoute(waitingPath, linking)?.state } : undefined,
        // The browser's history still has the steps from before the sign-in.
        redirect: (path) =>
            getRootRoute(path, linking)?.name === 'visitor' && getFirstPath(homeLinks.screens.news),
    };
};

// A link that waits for a sign-in stays in the address bar, and so outlives a reload.
const VISITOR_LINKS = {
    linking: {
        ...OPEN_LINKING,
        getStateFromPath: (path, config) => {
            if (needsSignIn(path)) setWaitingPath(path);
            return getStateFromPath(path, config);
        },
        getPathFromState: (state, config) => getWaitingPath() ?? getPathFromState(state, config),
    },
    // The browser's history still has the steps of the member who signed out.
    redirect: (path) =>
        path !== getWaitingPath() && needsSignIn(path) && getFirstPath(VisitorNavigator.links),
};

/**
 * NavigationContainer's `linking`, which for a member includes the tabs' `homeLinks`.
 * `homeParams` open the tabs at the link that waited for this sign-in.
 */
export const useForumLinks = (accountId, homeLinks) => {
    const { linking, homeParams, redirect } = useMemo(
        () => (accountId ? createMemberLinks(homeLinks) : VISITOR_LINKS),
        [accountId, homeLinks]
    );
    useEffect(() => {
        if (accountId) setWaitingPath(null);
    }, [accountId]);
    useEffect(() => redirectHistory(redirect), [redirect]);
    return { linking, homeParams };
};
