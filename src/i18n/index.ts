// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** For code outside React. Components call `useTranslation(namespace)`. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { ...en } },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
