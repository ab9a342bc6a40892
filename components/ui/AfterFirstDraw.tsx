import { useDeferredValue, type ReactNode } from 'react';

/** For controls that the quote need not wait for. Keep their room, so that nothing moves. */
export function AfterFirstDraw({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
