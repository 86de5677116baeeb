import { useTranslation } from 'react-i18next';

import { LANGUAGE_DIRECTIONS } from '../../../common/vocabulary';

/** The interface's direction: 'rtl' or 'ltr'. */
export const useDirection = () => LANGUAGE_DIRECTIONS[useTranslation().i18n.language];
