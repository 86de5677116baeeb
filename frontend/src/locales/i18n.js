import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import '../services/device/interaction/pluralRules';

import ar from './ar/visitorAreas';
import en from './en/visitorAreas';

const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: { ar: { translation: ar }, en: { translation: en } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
});

export default i18n;
