import type { PoolInput } from '@/lib/picks/pool';
import { useFavorites } from '@/store/favorites';
import { useHidden } from '@/store/hidden';
import { useOwnQuotes } from '@/store/ownQuotes';
import { useSettings } from '@/store/settings';

export function usePoolInput(): PoolInput {
  return {
    settings: useSettings(),
    ownQuotes: useOwnQuotes(),
    favorites: useFavorites(),
    hidden: useHidden(),
  };
}
