import type { ReactElement } from 'react';

export default function Import(): ReactElement | null {
  return null;
}
