import { LANGUAGE_DIRECTIONS } from '../../../common/vocabulary';

import { useLanguage } from './useLanguage';

/** The interface's direction: 'rtl' or 'ltr'. */
export const useDirection = () => LANGUAGE_DIRECTIONS[useLanguage()];
