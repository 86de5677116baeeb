import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../constants/screens';
import { selectIsEditor } from '../store/account/accountSlice';

import { Stack, STACK_PROPS } from './featureStack';
import { lazyScreen } from './lazyScreen';

const MoreMenuScreen = lazyScreen(() => import('../screens/more/MoreMenuScreen'));

// Each has its title at `more.<id>`.
const PAGES = [
    { id: 'myProfile', path: 'profile', load: () => import('../screens/more/MyProfileScreen') },
    {
        id: 'changeEmail',
        path: 'profile/email',
        load: () => import('../screens/more/ChangeEmailScreen'),
    },
    {
        id: 'deleteAccount',
        path: 'profile/delete',
        load: () => import('../screens/more/DeleteAccountScreen'),
    },
    {
        id: 'savedMessages',
        path: 'saved',
        load: () => import('../screens/chat/SavedMessagesScreen'),
    },
    { id: 'settings', path: 'settings', load: () => import('../screens/more/SettingsScreen') },
    {
        id: 'blockedMembers',
        path: 'settings/blocked',
        load: () => import('../screens/more/BlockedMembersScreen'),
    },
    {
        id: 'communityRules',
        path: 'rules',
        load: () => import('../screens/more/CommunityRulesScreen'),
    },
    {
        id: 'claimEditor',
        path: 'become-editor',
        load: () => import('../screens/more/ClaimEditorScreen'),
    },
    {
        id: 'memberList',
        path: 'members',
        forEditors: true,
        load: () => import('../screens/more/MemberListScreen'),
    },
    {
        id: 'openReports',
        path: 'reports',
        forEditors: true,
        load: () => import('../screens/more/OpenReportsScreen'),
    },
    {
        id: 'forumSettings',
        path: 'forum',
        forEditors: true,
        load: () => import('../screens/more/ForumSettingsScreen'),
    },
].map(({ load, ...page }) => ({ ...page, component: lazyScreen(load) }));

export const MORE_LINKS = {
    initialRouteName: SCREENS.moreMenu,
    screens: {
        [SCREENS.moreMenu]: 'more',
        ...Object.fromEntries(PAGES.map(({ id, path }) => [SCREENS[id], path])),
    },
};

const MoreNavigator = () => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.moreMenu}
                component={MoreMenuScreen}
                options={{ title: t('common.tabs.more'), headerShown: false }}
            />
            {PAGES.filter(({ forEditors }) => isEditor || !forEditors).map(({ id, component }) => (
                <Stack.Screen
                    key={id}
                    name={SCREENS[id]}
                    component={component}
                    options={{ title: t(`more.${id}`) }}
                />
            ))}
        </Stack.Navigator>
    );
};

export default MoreNavigator;
