// Each tab's stack of screens. A screen is listed under its key in `SCREENS`, with:
//   load        requires its code, which therefore runs only when the screen is first opened
//   title       the key of its title, by default `more.<key>`
//   editTitle   the same, when it is opened with an `id`
//   forEditors  whether only editors have it
//   getId       as for React Navigation's screens
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../constants/screens';
import { selectIsEditor } from '../store/account/accountSlice';

import { Stack, STACK_PROPS } from './featureStack';

/** The first screen draws its own heading. */
const createTabStack = (screens) =>
    function TabStack() {
        const { t } = useTranslation();
        const isEditor = useSelector(selectIsEditor);
        const allowed = Object.entries(screens).filter(([, each]) => isEditor || !each.forEditors);
        return (
            <Stack.Navigator {...STACK_PROPS}>
                {allowed.map(([key, { load, title = `more.${key}`, editTitle, getId }], index) => (
                    <Stack.Screen
                        key={key}
                        name={SCREENS[key]}
                        getComponent={() => load().default}
                        getId={getId}
                        options={({ route }) => ({
                            title: t((route.params?.id && editTitle) || title),
                            headerShown: index > 0,
                        })}
                    />
                ))}
            </Stack.Navigator>
        );
    };

// A link to another item opens a screen of its own.
const getItemId = ({ params }) => params?.id;

const newsItem = {
    load: () => require('../screens/news/NewsItemScreen'),
    title: 'common.tabs.news',
    getId: getItemId,
};

const coverage = {
    load: () => require('../screens/gatherings/CoverageScreen'),
    title: 'gatherings.coverage',
};

export const NewsNavigator = createTabStack({
    newsList: { load: () => require('../screens/news/NewsListScreen'), title: 'common.tabs.news' },
    newsItem,
    // So that Back returns from an album to its article.
    coverage,
    newsEditor: {
        load: () => require('../screens/news/NewsEditorScreen'),
        title: 'news.add',
        editTitle: 'news.edit',
        forEditors: true,
        getId: getItemId,
    },
    newsPreview: {
        load: () => require('../screens/news/NewsPreviewScreen'),
        title: 'newsEditor.preview.title',
        forEditors: true,
    },
    newsDrafts: {
        load: () => require('../screens/news/NewsDraftsScreen'),
        title: 'newsEditor.drafts.title',
        forEditors: true,
    },
});

export const GatheringNavigator = createTabStack({
    gatherings: {
        load: () => require('../screens/gatherings/GatheringsScreen'),
        title: 'common.tabs.gathering',
    },
    coverage,
    gatheringEditor: {
        load: () => require('../screens/gatherings/GatheringEditorScreen'),
        title: 'gatherings.add',
        editTitle: 'gatherings.edit',
        forEditors: true,
    },
});

export const ChatNavigator = createTabStack({
    generalRoom: {
        load: () => require('../screens/chat/GeneralRoomScreen'),
        title: 'common.tabs.chat',
    },
    pollComposer: {
        load: () => require('../screens/chat/PollComposerScreen'),
        title: 'chat.poll.create',
    },
    savedMessages: { load: () => require('../screens/chat/SavedMessagesScreen') },
    // So that Back returns from what a message links to.
    newsItem,
    coverage,
});

export const RemindersNavigator = createTabStack({
    reminderList: {
        load: () => require('../screens/reminders/ReminderListScreen'),
        title: 'common.tabs.reminders',
    },
    reminderForm: {
        load: () => require('../screens/reminders/ReminderFormScreen'),
        title: 'reminders.newTitle',
    },
});

export const MoreNavigator = createTabStack({
    moreMenu: { load: () => require('../screens/more/MoreMenuScreen'), title: 'common.tabs.more' },
    myProfile: { load: () => require('../screens/more/MyProfileScreen') },
    changeEmail: { load: () => require('../screens/more/ChangeEmailScreen') },
    changePassword: { load: () => require('../screens/more/ChangePasswordScreen') },
    deleteAccount: { load: () => require('../screens/more/DeleteAccountScreen') },
    savedMessages: { load: () => require('../screens/chat/SavedMessagesScreen') },
    settings: { load: () => require('../screens/more/SettingsScreen') },
    blockedMembers: { load: () => require('../screens/more/BlockedMembersScreen') },
    communityRules: { load: () => require('../screens/more/CommunityRulesScreen') },
    claimEditor: { load: () => require('../screens/more/ClaimEditorScreen') },
    memberList: { load: () => require('../screens/more/MemberListScreen'), forEditors: true },
    invitations: {
        load: () => require('../screens/more/InvitationsScreen'),
        forEditors: true,
    },
    openReports: { load: () => require('../screens/more/OpenReportsScreen'), forEditors: true },
    forumSettings: { load: () => require('../screens/more/ForumSettingsScreen'), forEditors: true },
});
