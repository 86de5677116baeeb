import { useSyncExternalStore } from 'react';

import i18n from '../locales/i18n';

const watchLanguage = (onChange) => {
    i18n.on('languageChanged', onChange);
    return () => i18n.off('languageChanged', onChange);
};

const getLanguage = () => i18n.language;

/** The interface's language. Every text and date asks, and useTranslation is slow to mount. */
export const useLanguage = () => useSyncExternalStore(watchLanguage, getLanguage);
