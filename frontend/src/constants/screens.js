export const TABS = {
    news: 'NewsTab',
    gathering: 'GatheringTab',
    chat: 'ChatTab',
    reminders: 'RemindersTab',
    more: 'MoreTab',
};

export const SCREENS = {
    visitor: 'Visitor',
    homeTabs: 'HomeTabs',
    signIn: 'SignIn',
    createAccount: 'CreateAccount',
    forgotPassword: 'ForgotPassword',
    newPassword: 'NewPassword',
    confirmEmail: 'ConfirmEmail',
    communityRules: 'CommunityRules',
    privacy: 'Privacy',

    newsList: 'NewsList',
    newsItem: 'NewsItem',
    newsEditor: 'NewsEditor',
    newsPreview: 'NewsPreview',
    newsDrafts: 'NewsDrafts',

    gatherings: 'Gatherings',
    coverage: 'Coverage',
    gatheringEditor: 'GatheringEditor',

    generalRoom: 'GeneralRoom',
    pollComposer: 'PollComposer',

    reminderList: 'ReminderList',
    reminderForm: 'ReminderForm',

    moreMenu: 'MoreMenu',
    myProfile: 'MyProfile',
    changeEmail: 'ChangeEmail',
    changePassword: 'ChangePassword',
    deleteAccount: 'DeleteAccount',
    savedMessages: 'SavedMessages',
    settings: 'Settings',
    blockedMembers: 'BlockedMembers',
    claimEditor: 'ClaimEditor',
    memberList: 'MemberList',
    invitations: 'Invitations',
    openReports: 'OpenReports',
    forumSettings: 'ForumSettings',
};

export const getNewsPath = (id) => `/app/news/${id}`;
