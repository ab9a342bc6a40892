import type { ReactElement } from 'react';
import { report } from '../report';
import { adBanner } from './adBanner';
import type { AdPlacement } from './types';

const SLOW_AFTER_MS = 2000;

/** Asks once, and passes on a banner that comes in time. Returns a function that drops the answer. */
export function requestAd(
  placement: AdPlacement,
  show: (banner: ReactElement) => void,
): () => void {
  const askedAt = performance.now();
  let wanted = true;
  Promise.resolve()
    .then(() => adBanner(placement))
    .then((banner) => {
      if (banner && wanted && performance.now() - askedAt <= SLOW_AFTER_MS) show(banner);
    })
    .catch(report);
  return () => {
    wanted = false;
  };
}
