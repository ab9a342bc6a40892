import type { ReactElement } from 'react';
import { Screen, Scrolling } from '@/components/layout/Screen';
import { TopicGrid } from '@/components/settings/TopicGrid';
import { Words } from '@/components/ui/Words';
import { useText } from '@/hooks/useText';

export default function Topics(): ReactElement {
  const t = useText();
  return (
    <Screen title={t('settings.topics')} back="back">
      <Scrolling>
        <Words tone="muted" centered style={{ marginBottom: 8 }}>
          {t('onboarding.topicsHint')}
        </Words>
        <TopicGrid />
      </Scrolling>
    </Screen>
  );
}
