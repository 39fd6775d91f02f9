import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en/index.ts';
import { es } from './es/index.ts';
import { addManyPluralForms } from './es/translation.ts';
import { formatNumberIn } from './format-number.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

export function initializeI18n(language: string): void {
  void i18n.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    ns: Object.keys(en),
    defaultNS: 'common',
    resources: { en, es: addManyPluralForms(es) },
    initAsync: false,
    // React escapes text when it renders.
    interpolation: { escapeValue: false },
  });
  // The built-in format constructs an Intl.NumberFormat for each distinct set of options.
  i18n.services.formatter?.add('number', (value: number, textLanguage = language) =>
    formatNumberIn(textLanguage, value),
  );
}
