import type { ReactElement } from 'react';

export default function About(): ReactElement | null {
  return null;
}
