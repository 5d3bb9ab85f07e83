// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import en from './locales/en';

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // Values are rendered as text nodes, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
