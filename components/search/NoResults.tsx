import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type Props = {
  message: string;
  /** Names what narrowed the search. */
  detail?: string;
  onAllTopics?: () => void;
  onClear: () => void;
};

const ROOM_FOR_ICON = 340;

/** Above a keyboard there is little room, so the rest gives way to "Clear filters". */
export function NoResults({ message, detail, onAllTopics, onClear }: Props): ReactElement {
  const t = useText();
  const { gold } = usePalette();
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.box} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {height >= ROOM_FOR_ICON && <Icon name="magnify" size={40} color={gold} />}
        <Text variant="listQuote" centered>
          {message}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" centered>
            {detail}
          </Text>
        ) : null}
        {onAllTopics && (
          <Button
            kind="plain"
            label={t('browse.allTopics')}
            style={styles.allTopics}
            onPress={onAllTopics}
          />
        )}
      </ScrollView>
      <Button label={t('browse.clear')} style={styles.clear} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 16, paddingBottom: 4 },
  scroll: { flexGrow: 0 },
  content: { alignItems: 'center', gap: 4 },
  allTopics: { marginTop: 12 },
  clear: { alignSelf: 'center' },
});
