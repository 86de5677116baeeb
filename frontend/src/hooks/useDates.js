import { useMemo } from 'react';

import i18n from '../locales/i18n';
import { createDateFormats } from '../utils/dateFormats';

import { useLanguage } from './useLanguage';

export const useDates = () => {
    const language = useLanguage();
    return useMemo(() => createDateFormats(i18n.t, language), [language]);
};
