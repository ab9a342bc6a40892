import type { TFunction } from 'i18next';
import { useSettings } from '@/store/settings';

/** Looks up the interface's text in the reader's language. */
export function useText(): TFunction {
  return useSettings((settings) => settings.pack.t);
}
