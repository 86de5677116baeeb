import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { colors, plainColors } from '../constants/theme';
import { useForumName } from '../hooks/joining/useForumName';
import { useDirection } from '../hooks/useDirection';
import { useInterfaceLanguage } from '../hooks/useInterfaceLanguage';
import { useScheme } from '../hooks/useScheme';
import { addUnreadCount } from '../services/device/notifications/unreadBadge';
import { selectAccountId } from '../store/account/accountSlice';

import { ScreenStack } from './featureStack';
import { useForumLinks } from './useForumLinks';
import { OPEN_SCREENS, VisitorApp } from './visitorStacks';

// An account opens only once this has loaded.
let memberApp = null;

export const loadMemberStore = async () => {
    memberApp = await import('./memberApp');
    return memberApp.memberStore;
};

const toNavigationTheme = (scheme) => {
    const { primary, background, surface, text, border } = plainColors[scheme];
    return {
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { primary, background, card: surface, text, border, notification: colors.danger },
    };
};
const THEMES = { light: toNavigationTheme('light'), dark: toNavigationTheme('dark') };

const HEADLESS = { headerShown: false };

// A navigator's `params` say where a link once led, and a new container would go there again.
const withoutOldLinks = (state) =>
    state && {
        ...state,
        routes: state.routes.map((route) =>
            route.state
                ? { ...route, params: undefined, state: withoutOldLinks(route.state) }
                : route
        ),
    };

/** Opens at the navigation state in `placeRef`, and keeps it there as it changes. */
const ForumNavigation = ({ placeRef }) => {
    const [initialState] = useState(() => withoutOldLinks(placeRef.current));
    const scheme = useScheme();
    const forumName = useForumName();
    const accountId = useSelector(selectAccountId);
    const navigationRef = useNavigationContainerRef();
    useInterfaceLanguage(navigationRef);
    const { linking, homeParams } = useForumLinks(accountId, memberApp?.HOME_LINKS);

    const home = accountId
        ? {
              homeTabs: {
                  component: memberApp.HomeTabsNavigator,
                  navigationKey: accountId,
                  initialParams: homeParams,
                  options: HEADLESS,
              },
          }
        : { visitor: { component: VisitorApp, options: HEADLESS } };

    const formatTitle = (options) =>
        addUnreadCount([options?.title, forumName].filter(Boolean).join(' · '));

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={THEMES[scheme]}
            direction={useDirection()}
            linking={linking}
            initialState={initialState}
            onStateChange={(state) => (placeRef.current = state)}
            documentTitle={{ formatter: formatTitle }}
        >
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <ScreenStack screens={{ ...home, ...OPEN_SCREENS }} />
        </NavigationContainer>
    );
};

export default ForumNavigation;
