import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormats } from '../utils/dateFormats';

export const useDates = () => {
    const { t, i18n } = useTranslation();
    return useMemo(() => createDateFormats(t, i18n.language), [t, i18n.language]);
};
