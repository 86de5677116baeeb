import i18n from '../../locales/i18n';
import { useLanguage } from '../useLanguage';

/** For the parts of a message: useTranslation copies the i18next instance at each mount. */
export const useRowTranslation = () => {
    useLanguage();
    return { t: i18n.t };
};
