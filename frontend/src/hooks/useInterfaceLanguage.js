import { getLocales, useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { LANGUAGE_DIRECTIONS } from '../../../common/vocabulary';
import i18n from '../locales/i18n';
import { applyLayoutDirection } from '../services/device/interaction/layoutDirection';
import { flushStoredState } from '../store/persistence';
import { selectLanguageChoice } from '../store/preferencesSlice';
import { watchState } from '../store/watching';

const pickLanguage = (locales) =>
    locales.map(({ languageCode }) => languageCode).find((code) => code in LANGUAGE_DIRECTIONS) ??
    'en';

const toLanguage = (choice, locales) => (choice === 'system' ? pickLanguage(locales) : choice);

/** For an app that the system starts with no screen, whose notifications need the language too. */
export const followChosenLanguage = (store) => {
    const apply = (choice) => i18n.changeLanguage(toLanguage(choice, getLocales()));
    apply(selectLanguageChoice(store.getState()));
    watchState(store, selectLanguageChoice, apply);
};

/** Keeps the texts and the layout's direction in step with the chosen language. */
export const useInterfaceLanguage = (navigationRef) => {
    const locales = useLocales();
    const choice = useSelector(selectLanguageChoice);
    const language = toLanguage(choice, locales);

    useLayoutEffect(() => {
        i18n.changeLanguage(language);
        applyLayoutDirection({
            language,
            direction: LANGUAGE_DIRECTIONS[language],
            prepareReload: async () => {
                await flushStoredState();
                return navigationRef.current?.getRootState();
            },
        });
    }, [language, navigationRef]);
};
