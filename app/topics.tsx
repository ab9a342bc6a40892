import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Scrolling } from '@/components/layout/Screen';
import { TopicGrid } from '@/components/settings/TopicGrid';
import { Words } from '@/components/ui/Words';

export default function Topics(): ReactElement {
  const { t } = useTranslation();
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
