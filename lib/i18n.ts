import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { LANGUAGE_CODES, type Language } from '@/constants/languages';
import backup from '@/data/strings/drafts/backup.json';
import plain from '@/data/strings/drafts/plain.json';
import search from '@/data/strings/drafts/search.json';
import today from '@/data/strings/drafts/today.json';
import widget from '@/data/strings/drafts/widget.json';
import english from '@/data/strings/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: typeof english &
        typeof today &
        typeof widget &
        typeof backup &
        typeof plain &
        typeof search;
    };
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

for (const draft of [today, widget, backup, plain, search])
  i18n.addResourceBundle('en', 'translation', draft, true, true);

/** The first of the device's languages that the app speaks, else English. */
export function deviceLanguage(): Language {
  const preferred = getLocales().map(({ languageTag }) => {
    const code = languageTag.toLowerCase().split(/[-_]/)[0];
    // Android still reports Indonesian by its withdrawn code.
    return LANGUAGE_CODES.find((language) => language === (code === 'in' ? 'id' : code));
  });
  return preferred.find(Boolean) ?? 'en';
}
