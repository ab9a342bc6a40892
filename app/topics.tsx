import type { ReactElement } from 'react';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { TopicGrid } from '@/components/settings/TopicGrid';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';

export default function Topics(): ReactElement {
  const t = useText();
  return (
    <Screen title={t('settings.topics')} back="back">
      <ScrollBody>
        <Text tone="muted" centered style={{ marginBottom: 8 }}>
          {t('onboarding.topicsHint')}
        </Text>
        <TopicGrid />
      </ScrollBody>
    </Screen>
  );
}
