import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../constants/screens';
import { colors, plainColors } from '../constants/theme';
import { useForumName } from '../hooks/joining/useForumName';
import { useDirection } from '../hooks/useDirection';
import { useInterfaceLanguage } from '../hooks/useInterfaceLanguage';
import { useScheme } from '../hooks/useScheme';
import { addUnreadCount } from '../services/device/notifications/unreadBadge';
import { selectAccountId } from '../store/account/accountSlice';

import { renderScreen, Stack, STACK_PROPS } from './featureStack';
import { lazyScreen } from './lazyScreen';
import { useForumLinks } from './useForumLinks';
import VisitorNavigator from './VisitorNavigator';

const MemberApp = lazyScreen(() => import('./memberApp'));
const NewPasswordScreen = lazyScreen(() => import('../screens/auth/NewPasswordScreen'));
const ConfirmEmailScreen = lazyScreen(() => import('../screens/auth/ConfirmEmailScreen'));
const PrivacyScreen = lazyScreen(() => import('../screens/auth/PrivacyScreen'));

export const loadMemberStore = async () => (await MemberApp.load()).memberStore;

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

/** Opens at the navigation state in `placeRef`, and keeps it there as it changes. */
const ForumNavigation = ({ placeRef }) => {
    const [initialState] = useState(() => placeRef.current);
    const scheme = useScheme();
    const { t } = useTranslation();
    const forumName = useForumName();
    const accountId = useSelector(selectAccountId);
    const navigationRef = useNavigationContainerRef();
    useInterfaceLanguage(navigationRef);

    const formatTitle = (options) =>
        addUnreadCount([options?.title, forumName].filter(Boolean).join(' · '));

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={THEMES[scheme]}
            direction={useDirection()}
            linking={useForumLinks(Boolean(accountId))}
            initialState={initialState}
            onStateChange={(state) => (placeRef.current = state)}
            documentTitle={{ formatter: formatTitle }}
        >
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {/* A link that needs a sign-in opens once the member has signed in. */}
            <Stack.Navigator {...STACK_PROPS} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
                {accountId ? (
                    <Stack.Screen
                        name={SCREENS.homeTabs}
                        navigationKey={accountId}
                        component={MemberApp}
                        options={HEADLESS}
                    />
                ) : (
                    <Stack.Screen
                        name={SCREENS.visitor}
                        component={VisitorNavigator}
                        options={HEADLESS}
                    />
                )}
                {renderScreen('newPassword', NewPasswordScreen, {
                    title: t('auth.newPasswordTitle'),
                })}
                {renderScreen('confirmEmail', ConfirmEmailScreen, {
                    title: t('auth.confirmEmailTitle'),
                })}
                {renderScreen('privacy', PrivacyScreen, { title: t('more.privacy') })}
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default ForumNavigation;
