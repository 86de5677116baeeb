import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { LANGUAGE_DIRECTIONS } from '../../../common/vocabulary';
import i18n from '../locales/i18n';
import { applyLayoutDirection } from '../services/device/interaction/layoutDirection';
import { flushStoredState } from '../store/persistence';
import { selectLanguageChoice } from '../store/preferencesSlice';

const pickLanguage = (locales) =>
    locales.map(({ languageCode }) => languageCode).find((code) => code in LANGUAGE_DIRECTIONS) ??
    'en';

/** Keeps the texts and the layout's direction in step with the chosen language. */
export const useInterfaceLanguage = (navigationRef) => {
    const locales = useLocales();
    const choice = useSelector(selectLanguageChoice);
    const language = choice === 'system' ? pickLanguage(locales) : choice;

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
