import type { ReactElement } from 'react';
import { toggleTopic, useSettings } from '@/store/settings';
import { TopicChips } from '../quotes/TopicChips';

export function TopicGrid(): ReactElement {
  const chosen = useSettings((settings) => settings.selectedTopicIds);
  return (
    <TopicChips
      chosen={chosen}
      style={{ justifyContent: 'center' }}
      onPress={(id) => void toggleTopic(id)}
    />
  );
}
