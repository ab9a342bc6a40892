import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { i18n } from '../i18n';
import { report } from '../report';

type PackFiles = {
  translations: Record<string, string>;
  authors: Record<string, string>;
  strings: object;
};

export type LanguagePack = Omit<PackFiles, 'strings'> & {
  language: Language;
  t: TFunction;
  /** The credit of an own quote with no author, looked up once for a search of thousands. */
  me: string;
};

const PACK_FILES: Record<Exclude<Language, 'en'>, () => Promise<PackFiles>> = {
  vi: () => import('./packs/vi'),
  es: () => import('./packs/es'),
  pt: () => import('./packs/pt'),
  fr: () => import('./packs/fr'),
  de: () => import('./packs/de'),
  id: () => import('./packs/id'),
  hi: () => import('./packs/hi'),
  ja: () => import('./packs/ja'),
  ko: () => import('./packs/ko'),
  zh: () => import('./packs/zh'),
};

function packOf(language: Language, translations = {}, authors = {}): LanguagePack {
  const t = i18n.getFixedT(language);
  return { language, translations, authors, t, me: t('quote.me') };
}

export const ENGLISH_PACK = packOf('en');

const loaded = new Map<Language, LanguagePack>([['en', ENGLISH_PACK]]);

/** Loads one language's quotes, author names and interface text. If that fails, gives English. */
export async function loadLanguagePack(language: Language): Promise<LanguagePack> {
  if (language !== 'en' && !loaded.has(language)) {
    try {
      const { translations, authors, strings } = await PACK_FILES[language]();
      i18n.addResourceBundle(language, 'translation', strings);
      loaded.set(language, packOf(language, translations, authors));
    } catch (error) {
      report(error);
    }
  }
  return loaded.get(language) ?? ENGLISH_PACK;
}
