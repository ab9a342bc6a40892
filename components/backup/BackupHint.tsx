import type { ReactElement } from 'react';

export function BackupHint(): ReactElement | null {
  return null;
}
