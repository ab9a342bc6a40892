import type { Language } from '@/constants/languages';
import { report } from '../report';

/** Years before the common era are negative. A proverb or scripture has none. */
export type AuthorFacts = { born?: number; died?: number; circa?: boolean; aliases?: string[] };

/** What Today does not show, so it loads after the first quote. Both are keyed in English. */
export type Credits = { titles: Record<string, string>; authors: Record<string, AuthorFacts> };

const TITLE_FILES: Record<Language, () => Promise<{ default: Credits['titles'] }>> = {
  en: async () => ({ default: {} }),
  vi: () => import('@/data/works/vi.json'),
  es: () => import('@/data/works/es.json'),
  pt: () => import('@/data/works/pt.json'),
  fr: () => import('@/data/works/fr.json'),
  de: () => import('@/data/works/de.json'),
  id: () => import('@/data/works/id.json'),
  hi: () => import('@/data/works/hi.json'),
  ja: () => import('@/data/works/ja.json'),
  ko: () => import('@/data/works/ko.json'),
  zh: () => import('@/data/works/zh.json'),
};

export const NO_CREDITS: Credits = { titles: {}, authors: {} };

const loaded = new Map<Language, Credits>();

/** Never rejects: without them, titles stay in English. */
export async function loadCredits(language: Language): Promise<Credits> {
  if (!loaded.has(language)) {
    await Promise.all([TITLE_FILES[language](), import('@/data/authors/facts.json')]).then(
      ([titles, authors]) =>
        loaded.set(language, { titles: titles.default, authors: authors.default }),
      report,
    );
  }
  return loaded.get(language) ?? NO_CREDITS;
}

export function workTitle(work: string | undefined, { titles }: Credits): string | undefined {
  return work && (titles[work] ?? work);
}
