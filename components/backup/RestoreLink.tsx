import type { ReactElement } from 'react';

export function RestoreLink(): ReactElement | null {
  return null;
}
