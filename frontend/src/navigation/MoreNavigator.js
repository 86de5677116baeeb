import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../constants/screens';
import { selectIsEditor } from '../store/account/accountSlice';

import { Stack, STACK_PROPS } from './featureStack';

// Each has its title at `more.<id>`.
const PAGES = [
    { id: 'myProfile', load: () => require('../screens/more/MyProfileScreen').default },
    { id: 'changeEmail', load: () => require('../screens/more/ChangeEmailScreen').default },
    { id: 'deleteAccount', load: () => require('../screens/more/DeleteAccountScreen').default },
    { id: 'savedMessages', load: () => require('../screens/chat/SavedMessagesScreen').default },
    { id: 'settings', load: () => require('../screens/more/SettingsScreen').default },
    { id: 'blockedMembers', load: () => require('../screens/more/BlockedMembersScreen').default },
    { id: 'communityRules', load: () => require('../screens/more/CommunityRulesScreen').default },
    { id: 'claimEditor', load: () => require('../screens/more/ClaimEditorScreen').default },
    {
        id: 'memberList',
        forEditors: true,
        load: () => require('../screens/more/MemberListScreen').default,
    },
    {
        id: 'openReports',
        forEditors: true,
        load: () => require('../screens/more/OpenReportsScreen').default,
    },
    {
        id: 'forumSettings',
        forEditors: true,
        load: () => require('../screens/more/ForumSettingsScreen').default,
    },
];

const MoreNavigator = () => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.moreMenu}
                getComponent={() => require('../screens/more/MoreMenuScreen').default}
                options={{ title: t('common.tabs.more'), headerShown: false }}
            />
            {PAGES.filter(({ forEditors }) => isEditor || !forEditors).map(({ id, load }) => (
                <Stack.Screen
                    key={id}
                    name={SCREENS[id]}
                    getComponent={load}
                    options={{ title: t(`more.${id}`) }}
                />
            ))}
        </Stack.Navigator>
    );
};

export default MoreNavigator;
