import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { i18n } from '../i18n';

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

let latest = ENGLISH_PACK;

/** The pack that was last asked for, which is the reader's even in a task with no screen. */
export const latestPack = (): LanguagePack => latest;

async function readPack(language: Language): Promise<LanguagePack> {
  if (language === 'en') return ENGLISH_PACK;
  const { translations, authors, strings } = await PACK_FILES[language]();
  i18n.addResourceBundle(language, 'translation', strings);
  return packOf(language, translations, authors);
}

/** Loads one language's quotes, author names and interface text. English is always there. */
export async function loadLanguagePack(language: Language): Promise<LanguagePack> {
  if (latest.language !== language) latest = await readPack(language);
  return latest;
}
