// Apart from the navigators, since a visitor's link is read before the members' code has loaded.
import { SCREENS, TABS } from '../constants/screens';

export const NEWS_LINKS = {
    initialRouteName: SCREENS.newsList,
    screens: {
        [SCREENS.newsList]: 'news',
        [SCREENS.newsItem]: 'news/:id',
        [SCREENS.coverage]: 'news/album/:id',
        [SCREENS.newsEditor]: 'news-editor/:id?',
        [SCREENS.newsPreview]: 'news-preview/:draft',
        [SCREENS.newsDrafts]: 'news-drafts',
    },
};

const GATHERING_LINKS = {
    initialRouteName: SCREENS.gatherings,
    screens: {
        [SCREENS.gatherings]: 'gathering',
        [SCREENS.coverage]: 'gathering/:id',
        [SCREENS.gatheringEditor]: 'gathering/editor',
    },
};

const CHAT_LINKS = {
    initialRouteName: SCREENS.generalRoom,
    screens: {
        [SCREENS.generalRoom]: 'chat',
        [SCREENS.pollComposer]: 'chat/poll',
        [SCREENS.savedMessages]: 'chat/saved',
        [SCREENS.newsItem]: 'chat/news/:id',
        [SCREENS.coverage]: 'chat/gathering/:id',
    },
};

const REMINDER_LINKS = {
    initialRouteName: SCREENS.reminderList,
    screens: { [SCREENS.reminderList]: 'reminders', [SCREENS.reminderForm]: 'reminders/new' },
};

const MORE_LINKS = {
    initialRouteName: SCREENS.moreMenu,
    screens: {
        [SCREENS.moreMenu]: 'more',
        [SCREENS.myProfile]: 'profile',
        [SCREENS.changeEmail]: 'profile/email',
        [SCREENS.changePassword]: 'profile/password',
        [SCREENS.deleteAccount]: 'profile/delete',
        [SCREENS.savedMessages]: 'saved',
        [SCREENS.settings]: 'settings',
        [SCREENS.blockedMembers]: 'settings/blocked',
        [SCREENS.communityRules]: 'rules',
        [SCREENS.claimEditor]: 'become-editor',
        [SCREENS.memberList]: 'members',
        [SCREENS.invitations]: 'invitations',
        [SCREENS.openReports]: 'reports',
        [SCREENS.forumSettings]: 'forum',
    },
};

export const VISITOR_LINKS = {
    initialRouteName: SCREENS.signIn,
    screens: {
        [SCREENS.signIn]: 'sign-in',
        [SCREENS.createAccount]: 'register',
        [SCREENS.forgotPassword]: 'forgot-password',
        [SCREENS.communityRules]: 'register/rules',
    },
};

export const HOME_LINKS = {
    screens: {
        [TABS.news]: NEWS_LINKS,
        [TABS.gathering]: GATHERING_LINKS,
        [TABS.chat]: CHAT_LINKS,
        [TABS.reminders]: REMINDER_LINKS,
        [TABS.more]: MORE_LINKS,
    },
};
