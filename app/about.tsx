import type { ReactElement } from 'react';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { AboutSections } from '@/components/settings/AboutSections';
import { useText } from '@/hooks/useText';

export default function About(): ReactElement {
  const t = useText();
  return (
    <Screen title={t('about.title')} back="back">
      <ScrollBody textOnly>
        <AboutSections />
      </ScrollBody>
    </Screen>
  );
}
