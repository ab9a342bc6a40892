import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOPIC_IDS, type TopicId } from '@/constants/topics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { changeSettings, toggleTopic, useSettings } from '@/store/settings';
import { TopicChips } from '../quotes/TopicChips';
import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';

/** The topics of the daily quote. "Just one" clears the grid on screen, and saves with the next tap. */
export function TopicGrid(): ReactElement {
  const t = useText();
  const selected = useSettings((settings) => settings.selectedTopicIds);
  const [pickingOne, setPickingOne] = useState(false);
  const status = pickingOne
    ? t('settings.pickOneTopic')
    : t('settings.topicCount', { count: selected.length });
  useAnnouncement(status);

  async function select(selectedTopicIds: TopicId[]): Promise<void> {
    await changeSettings({ selectedTopicIds });
    setPickingOne(false);
  }

  return (
    <View style={styles.grid}>
      <View style={[styles.shortcuts, { borderColor: usePalette().border }]}>
        <ChipGroup style={styles.centered}>
          <Chip
            label={t('settings.allTopics')}
            chosen={!pickingOne && selected.length === TOPIC_IDS.length}
            onPress={() => void select([...TOPIC_IDS])}
          />
          <Chip
            label={t('settings.justOneTopic')}
            chosen={pickingOne}
            onPress={() => setPickingOne(!pickingOne)}
          />
        </ChipGroup>
        <Text variant="small" tone={pickingOne ? 'gold' : 'muted'} centered>
          {status}
        </Text>
      </View>
      <TopicChips
        chosen={pickingOne ? [] : selected}
        style={styles.centered}
        onPress={(id) => void (pickingOne ? select([id]) : toggleTopic(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 12 },
  shortcuts: { gap: 4, paddingBottom: 12, borderBottomWidth: 1 },
  centered: { justifyContent: 'center' },
});
