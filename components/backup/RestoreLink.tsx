import type { ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import { RestoreButton } from './RestoreButton';

export function RestoreLink(): ReactElement {
  return <RestoreButton testID="onboarding-restore" label={useText()('backup.restoreLink')} />;
}
