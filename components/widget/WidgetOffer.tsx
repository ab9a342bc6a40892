import type { ReactElement } from 'react';

export function WidgetOffer(): ReactElement | null {
  return null;
}
