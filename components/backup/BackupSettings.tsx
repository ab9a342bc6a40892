import type { ReactElement } from 'react';

export function BackupSettings(): ReactElement | null {
  return null;
}
