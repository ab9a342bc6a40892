import type { ReactElement, ReactNode } from 'react';
import { useLaunch } from '@/store/launch';

/** Today and the ways to it, which need none of the reader's lists. */
const SHOWN_AT_ONCE = ['(tabs)', 'index', 'today'];

function OnceLoaded({ children }: { children: ReactNode }): ReactNode {
  return useLaunch((stage) => stage === 'ready') && children;
}

type Props = { route: { name: string }; children: ReactElement };

/** A navigator's `screenLayout`: no screen opens on a list that is still being read. */
export function awaitLists({ route, children }: Props): ReactElement {
  return SHOWN_AT_ONCE.includes(route.name) ? children : <OnceLoaded>{children}</OnceLoaded>;
}
