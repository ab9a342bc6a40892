import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';

/** In place of the quote. On a panel, since the interface's colours may not read on the style. */
export function TodayMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <Panel style={styles.panel}>
        <EmptyState {...props} />
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16 },
  panel: { padding: 0 },
});
