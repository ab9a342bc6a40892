import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { LANGUAGE_CODES, type Language } from '@/constants/languages';
import english from '@/data/strings/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The first of the device's languages that the app speaks, else English. */
export function deviceLanguage(): Language {
  const preferred = getLocales().map(({ languageTag }) => {
    const code = languageTag.toLowerCase().split(/[-_]/)[0];
    // Android still reports Indonesian by its withdrawn code.
    return LANGUAGE_CODES.find((language) => language === (code === 'in' ? 'id' : code));
  });
  return preferred.find(Boolean) ?? 'en';
}
