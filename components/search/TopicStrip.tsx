import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { TOPIC_IDS, type TopicId } from '@/constants/topics';
import { useText } from '@/hooks/useText';
import { Chip, ChipGroup } from '../ui/Chip';

type Props = {
  chosen: TopicId | null;
  /** When this changes, the chosen chip comes back into view. */
  resultsKey: string;
  onChange: (topicId: TopicId | null) => void;
};

const GUTTER = 16;

export function TopicStrip({ chosen, resultsKey, onChange }: Props): ReactElement {
  const t = useText();
  const strip = useRef<ScrollView>(null);
  const view = useRef({ x: 0, width: 0 });
  const chips = useRef(new Map<TopicId, LayoutRectangle>());

  // No further than needed, so that the other chips stay near the finger.
  useEffect(() => {
    const chip = chosen && chips.current.get(chosen);
    if (!chip) return;
    const showsEnd = chip.x + chip.width + GUTTER - view.current.width;
    const x = Math.min(Math.max(view.current.x, showsEnd), chip.x - GUTTER);
    strip.current?.scrollTo({ x, animated: false });
  }, [chosen, resultsKey]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      style={styles.strip}
      onLayout={({ nativeEvent }) => (view.current.width = nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => (view.current.x = nativeEvent.contentOffset.x)}
    >
      <ChipGroup aria-label={t('settings.topics')} style={styles.chips}>
        {TOPIC_IDS.map((id) => (
          <View key={id} onLayout={({ nativeEvent }) => chips.current.set(id, nativeEvent.layout)}>
            <Chip
              testID={`topic-${id}`}
              label={t(`topics.${id}`)}
              chosen={id === chosen}
              onPress={() => onChange(id === chosen ? null : id)}
            />
          </View>
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginVertical: 6 },
  chips: { flexWrap: 'nowrap', paddingHorizontal: GUTTER },
});
