import { useEffect } from 'react';
import { create } from 'zustand';
import type { Language } from '@/constants/languages';
import { loadCredits, type Credits } from '@/lib/library/credits';
import { useSettings } from '@/store/settings';

const useLoaded = create<Partial<Record<Language, Credits>>>(() => ({}));

/** Titles in the reader's language and facts about authors. Undefined until they have loaded. */
export function useCredits(): Credits | undefined {
  const language = useSettings(({ pack }) => pack.language);
  useEffect(() => {
    void loadCredits(language).then((credits) => useLoaded.setState({ [language]: credits }));
  }, [language]);
  return useLoaded((loaded) => loaded[language]);
}
