import { router } from 'expo-router';
import { useEffect } from 'react';

/** Guards the browser's own ways out: closing, reloading and its back button. */
export function useBrowserExits(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const here = location.href;

    // The router would obey at once, so the step is undone and then asked for in the usual way.
    function askFirst(event: PopStateEvent): void {
      event.stopImmediatePropagation();
      if (location.href === here) router.back();
      else history.forward();
    }

    addEventListener('beforeunload', (event) => event.preventDefault(), options);
    addEventListener('popstate', askFirst, options);
    return () => listening.abort();
  }, [unsaved]);
}
