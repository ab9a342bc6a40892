import { useEffect } from 'react';
import { LANGUAGES } from '@/constants/languages';
import { useSettings } from '@/store/settings';
import { useScheme } from './usePalette';

/** Tells the browser the page's language and theme, for its fonts, fields and scroll bars. */
export function useSystemChrome(): void {
  const language = useSettings((settings) => settings.language);
  const scheme = useScheme();
  useEffect(() => {
    document.documentElement.lang = LANGUAGES[language].locale;
    document.documentElement.style.colorScheme = scheme;
  }, [language, scheme]);
}
