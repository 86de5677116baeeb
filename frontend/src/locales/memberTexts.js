// Loading this adds the texts that a visitor does without.
import ar from './ar/memberAreas';
import en from './en/memberAreas';
import i18n from './i18n';

const IS_DEEP_MERGE = true;
i18n.addResourceBundle('ar', 'translation', ar, IS_DEEP_MERGE);
i18n.addResourceBundle('en', 'translation', en, IS_DEEP_MERGE);
