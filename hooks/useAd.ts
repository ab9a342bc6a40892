import { useEffect, useState, type ReactElement } from 'react';
import { requestAd } from '@/lib/ads/requestAd';
import type { AdPlacement } from '@/lib/ads/types';
import { useVisiting } from './useVisiting';

/** One request per visit. A visit ends when the reader leaves the screen or the app. */
export function useAd(placement: AdPlacement): ReactElement | null {
  const [banner, setBanner] = useState<ReactElement | null>(null);
  const visiting = useVisiting();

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
