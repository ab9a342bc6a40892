/** Each language's own name, and the locale that its dates are written in. */
export const LANGUAGES = {
  en: { name: 'English', locale: 'en' },
  vi: { name: 'Tiếng Việt', locale: 'vi' },
  es: { name: 'Español', locale: 'es' },
  pt: { name: 'Português', locale: 'pt-BR' },
  fr: { name: 'Français', locale: 'fr' },
  de: { name: 'Deutsch', locale: 'de' },
  id: { name: 'Bahasa Indonesia', locale: 'id' },
  hi: { name: 'हिन्दी', locale: 'hi' },
  ja: { name: '日本語', locale: 'ja' },
  ko: { name: '한국어', locale: 'ko' },
  zh: { name: '简体中文', locale: 'zh-Hans' },
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];
