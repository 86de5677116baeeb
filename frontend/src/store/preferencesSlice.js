import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { accountClosed, accountOpened, accountUpdated } from './account/accountActions';
import { setField } from './setField';

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState: {
        language: 'system',
        isLanguageUnsent: false,
        theme: 'system',
        notificationsEnabled: true,
        chatLevel: 'mentions',
        showsMessageText: true,
        isNotificationOfferClosed: false,
    },
    reducers: {
        preferencesRestored: (state, { payload }) => ({ ...state, ...payload }),
        languageChosen: (state, { payload }) => {
            state.language = payload;
            state.isLanguageUnsent = true;
        },
        themeChosen: setField('theme'),
        notificationsToggled: setField('notificationsEnabled'),
        chatLevelChosen: setField('chatLevel'),
        messageTextToggled: setField('showsMessageText'),
        notificationOfferClosed: (state) => {
            state.isNotificationOfferClosed = true;
        },
    },
    extraReducers: (builder) =>
        builder
            // An unsent choice of language must not be saved to the next member's account.
            .addCase(accountClosed, (state) => {
                state.isLanguageUnsent = false;
            })
            .addMatcher(isAnyOf(accountOpened, accountUpdated), (state, { payload }) => {
                // The account's language wins, unless a newer choice here has yet to reach it.
                const { language } = payload.account ?? payload;
                if (language === state.language) state.isLanguageUnsent = false;
                else if (!state.isLanguageUnsent) state.language = language;
            }),
    selectors: {
        selectLanguageChoice: (state) => state.language,
        selectUnsentLanguage: (state) => (state.isLanguageUnsent ? state.language : null),
        selectThemeChoice: (state) => state.theme,
        selectNotificationsEnabled: (state) => state.notificationsEnabled,
        selectChatLevel: (state) => state.chatLevel,
        selectShowsMessageText: (state) => state.showsMessageText,
        selectMayOfferNotifications: (state) =>
            state.notificationsEnabled &&
            state.chatLevel !== 'none' &&
            !state.isNotificationOfferClosed,
    },
});

export const {
    preferencesRestored,
    languageChosen,
    themeChosen,
    notificationsToggled,
    chatLevelChosen,
    messageTextToggled,
    notificationOfferClosed,
} = preferencesSlice.actions;
export const {
    selectLanguageChoice,
    selectUnsentLanguage,
    selectThemeChoice,
    selectNotificationsEnabled,
    selectChatLevel,
    selectShowsMessageText,
    selectMayOfferNotifications,
} = preferencesSlice.selectors;
