import { lazy } from 'react';
import { loadAllFonts } from '@/lib/fonts';
import { report } from '@/lib/report';

const loadParts = (): Promise<typeof import('./deferredParts')> => import('./deferredParts');

export const ToastHost = lazy(async () => ({ default: (await loadParts()).ToastHost }));
export const SwipeToRemove = lazy(async () => ({ default: (await loadParts()).SwipeToRemove }));
export const ShareSheet = lazy(async () => ({ default: (await loadParts()).ShareSheet }));
export const StylePicker = lazy(async () => {
  const [parts] = await Promise.all([loadParts(), loadAllFonts()]);
  return { default: parts.StylePicker };
});

/** Called once the first quote is up, so that the rest opens at once, and offline in a browser. */
export function preloadDeferred(): void {
  Promise.all([loadParts(), loadAllFonts()]).catch(report);
}
