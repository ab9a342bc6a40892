import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { requestAd } from '@/lib/ads/requestAd';
import type { AdPlacement } from '@/lib/ads/types';
import { useInForeground } from './useInForeground';

/** One request per visit. A visit ends when the reader leaves the screen or the app. */
export function useAd(placement: AdPlacement): ReactElement | null {
  const [banner, setBanner] = useState<ReactElement | null>(null);
  const focused = useIsFocused();
  const visiting = useInForeground() && focused;

  useEffect(() => {
    if (!visiting) return;
    const dropAnswer = requestAd(placement, setBanner);
    return () => {
      dropAnswer();
      setBanner(null);
    };
  }, [placement, visiting]);

  return banner;
}
