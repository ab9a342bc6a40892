import type { ReactElement } from 'react';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { LanguageList } from '@/components/settings/LanguageList';
import { useText } from '@/hooks/useText';

export default function Language(): ReactElement {
  const t = useText();
  return (
    <Screen title={t('settings.language')} back="back">
      <ScrollBody>
        <LanguageList />
      </ScrollBody>
    </Screen>
  );
}
