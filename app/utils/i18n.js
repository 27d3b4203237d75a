import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en';

const i18n = createInstance();

// Hermes has no Intl.PluralRules; i18next then tells `_one` from `_other`, which is all English needs.
i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

export default i18n;
