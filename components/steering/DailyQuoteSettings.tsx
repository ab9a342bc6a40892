import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import { useHidden } from '@/store/hidden';
import { useSettings } from '@/store/settings';
import { Row } from '../ui/Row';
import { DrawFromChoices } from './DrawFromChoices';

export function DailyQuoteSettings(): ReactElement {
  const t = useText();
  const topics = useSettings((settings) => settings.selectedTopicIds.length);
  const hidden = useHidden(({ size }) => size);
  return (
    <>
      <Row
        icon="shape-outline"
        label={t('settings.topics')}
        detail={t('settings.topicCount', { count: topics })}
        onPress={() => router.navigate('/topics')}
      />
      <DrawFromChoices />
      <Row
        icon="eye-off-outline"
        label={t('hidden.title')}
        detail={hidden > 0 ? t('hidden.count', { count: hidden }) : t('hidden.none')}
        onPress={() => router.navigate('/hidden')}
      />
    </>
  );
}
