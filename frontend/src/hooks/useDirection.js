import { useSyncExternalStore } from 'react';

import { LANGUAGE_DIRECTIONS } from '../../../common/vocabulary';
import i18n from '../locales/i18n';

const watchLanguage = (onChange) => {
    i18n.on('languageChanged', onChange);
    return () => i18n.off('languageChanged', onChange);
};

const getDirection = () => LANGUAGE_DIRECTIONS[i18n.language];

/** The interface's direction: 'rtl' or 'ltr'. Every text asks, and useTranslation is slow to mount. */
export const useDirection = () => useSyncExternalStore(watchLanguage, getDirection);
