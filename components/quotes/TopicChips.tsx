import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { TOPIC_IDS, type TopicId } from '@/constants/topics';
import { useText } from '@/hooks/useText';
import { Chip, ChipGroup } from '../ui/Chip';

type Props = Pick<ViewProps, 'style'> & {
  chosen: readonly (TopicId | null)[];
  onPress: (topicId: TopicId) => void;
};

export function TopicChips({ chosen, onPress, style }: Props): ReactElement {
  const t = useText();
  return (
    <ChipGroup aria-label={t('settings.topics')} style={style}>
      {TOPIC_IDS.map((id) => (
        <Chip
          key={id}
          testID={`topic-${id}`}
          label={t(`topics.${id}`)}
          chosen={chosen.includes(id)}
          onPress={() => onPress(id)}
        />
      ))}
    </ChipGroup>
  );
}
