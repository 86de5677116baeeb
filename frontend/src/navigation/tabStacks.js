// Each tab's table of screens, in the form that featureStack.js describes.
import { createStack } from './featureStack';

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

export const NewsNavigator = createStack({
    newsList: {
        path: 'news',
        load: () => require('../screens/news/NewsListScreen'),
        title: 'common.tabs.news',
    },
    newsItem: { ...newsItem, path: 'news/:id' },
    // So that Back returns from an album to its article.
    coverage: { ...coverage, path: 'news/album/:id' },
    newsEditor: {
        path: 'news-editor/:id?',
        load: () => require('../screens/news/NewsEditorScreen'),
        title: 'news.add',
        editTitle: 'news.edit',
        forEditors: true,
        getId: getItemId,
    },
    newsPreview: {
        path: 'news-preview/:draft',
        load: () => require('../screens/news/NewsPreviewScreen'),
        title: 'newsEditor.preview.title',
        forEditors: true,
    },
    newsDrafts: {
        path: 'news-drafts',
        load: () => require('../screens/news/NewsDraftsScreen'),
        title: 'newsEditor.drafts.title',
        forEditors: true,
    },
});

export const GatheringNavigator = createStack({
    gatherings: {
        path: 'gathering',
        load: () => require('../screens/gatherings/GatheringsScreen'),
        title: 'common.tabs.gathering',
    },
    coverage: { ...coverage, path: 'gathering/:id' },
    gatheringEditor: {
        path: 'gathering/editor',
        load: () => require('../screens/gatherings/GatheringEditorScreen'),
        title: 'gatherings.add',
        editTitle: 'gatherings.edit',
        forEditors: true,
    },
});

export const ChatNavigator = createStack({
    generalRoom: {
        path: 'chat',
        load: () => require('../screens/chat/GeneralRoomScreen'),
        title: 'common.tabs.chat',
    },
    pollComposer: {
        path: 'chat/poll',
        load: () => require('../screens/chat/PollComposerScreen'),
        title: 'chat.poll.create',
    },
    savedMessages: {
        path: 'chat/saved',
        load: () => require('../screens/chat/SavedMessagesScreen'),
    },
    // So that Back returns from what a message links to.
    newsItem: { ...newsItem, path: 'chat/news/:id' },
    coverage: { ...coverage, path: 'chat/gathering/:id' },
});

export const RemindersNavigator = createStack({
    reminderList: {
        path: 'reminders',
        load: () => require('../screens/reminders/ReminderListScreen'),
        title: 'common.tabs.reminders',
    },
    reminderForm: {
        path: 'reminders/new',
        load: () => require('../screens/reminders/ReminderFormScreen'),
        title: 'reminders.newTitle',
    },
});

export const MoreNavigator = createStack({
    moreMenu: {
        path: 'more',
        load: () => require('../screens/more/MoreMenuScreen'),
        title: 'common.tabs.more',
    },
    myProfile: { path: 'profile', load: () => require('../screens/more/MyProfileScreen') },
    changeEmail: {
        path: 'profile/email',
        load: () => require('../screens/more/ChangeEmailScreen'),
    },
    changePassword: {
        path: 'profile/password',
        load: () => require('../screens/more/ChangePasswordScreen'),
    },
    deleteAccount: {
        path: 'profile/delete',
        load: () => require('../screens/more/DeleteAccountScreen'),
    },
    savedMessages: { path: 'saved', load: () => require('../screens/chat/SavedMessagesScreen') },
    settings: { path: 'settings', load: () => require('../screens/more/SettingsScreen') },
    blockedMembers: {
        path: 'settings/blocked',
        load: () => require('../screens/more/BlockedMembersScreen'),
    },
    communityRules: { path: 'rules', load: () => require('../screens/more/CommunityRulesScreen') },
    claimEditor: {
        path: 'become-editor',
        load: () => require('../screens/more/ClaimEditorScreen'),
    },
    memberList: {
        path: 'members',
        load: () => require('../screens/more/MemberListScreen'),
        forEditors: true,
    },
    invitations: {
        path: 'invitations',
        load: () => require('../screens/more/InvitationsScreen'),
        forEditors: true,
    },
    openReports: {
        path: 'reports',
        load: () => require('../screens/more/OpenReportsScreen'),
        forEditors: true,
    },
    forumSettings: {
        path: 'forum',
        load: () => require('../screens/more/ForumSettingsScreen'),
        forEditors: true,
    },
});
