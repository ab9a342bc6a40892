import { useEffect } from 'react';
import { create } from 'zustand';
import { loadAllFonts } from '@/lib/fonts';
import { report } from '@/lib/report';

type Parts = typeof import('./deferredParts');

// Not React.lazy, which holds a part back for 300 ms even when it has already loaded.
const useLoaded = create<{ parts?: Parts }>(() => ({}));

/** They load just after the first screen, so that a sheet or toast opens without a wait. */
const PRELOAD_AFTER_MS = 150;

function loadDeferredParts(): void {
  Promise.all([import('./deferredParts'), loadAllFonts()]).then(
    ([parts]) => useLoaded.setState({ parts }),
    report,
  );
}

/** Undefined until loaded. With `needed`, loading starts at once. */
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
