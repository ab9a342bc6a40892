import { useEffect } from 'react';
import { create } from 'zustand';
import { loadAllFonts } from '@/lib/fonts';
import { report } from '@/lib/report';

type Parts = typeof import('./deferredParts');

// Not React.lazy, which holds a part back for 300 ms even when it has already loaded.
const useLoaded = create<{ parts?: Parts }>(() => ({}));

/** Once the first screen is up, so that the rest opens at once, and offline in a browser. */
const PRELOAD_AFTER_MS = 150;

function loadDeferredParts(): void {
  Promise.all([import('./deferredParts'), loadAllFonts()]).then(
    ([parts]) => useLoaded.setState({ parts }),
    report,
  );
}

/** Undefined until they have loaded, which `needed` brings forward. */
export function useDeferredParts(needed: boolean): Parts | undefined {
  const { parts } = useLoaded();
  useEffect(() => {
    if (parts) return;
    if (needed) return loadDeferredParts();
    const timer = setTimeout(loadDeferredParts, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [needed, parts]);
  return parts;
}
