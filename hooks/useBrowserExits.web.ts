import { router } from 'expo-router';
import { useEffect } from 'react';

let guardedUrl: string | null = null;

// The router would obey the back button at once, so this listener is added before its own. It
// undoes the step, then asks for it in the usual way.
addEventListener('popstate', (event) => {
  if (!guardedUrl) return;
  event.stopImmediatePropagation();
  if (location.href === guardedUrl) router.back();
  else history.forward();
});

/** Guards the browser's own ways out: closing, reloading and its back button. */
export function useBrowserExits(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    guardedUrl = location.href;
    addEventListener('beforeunload', warn);
    return () => {
      guardedUrl = null;
      removeEventListener('beforeunload', warn);
    };
  }, [unsaved]);
}
