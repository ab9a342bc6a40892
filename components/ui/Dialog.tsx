import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { Button } from './Button';
import { Modal } from './Modal';
import { Panel } from './Panel';
import { Text } from './Text';

/** Larger, a long German word would break on a small phone. */
const MAX_TITLE_SCALE = 1.25;

type Choice = { label: string; onPress: () => void };

type Props = {
  title: string;
  message?: string;
  confirm: Choice;
  alternative?: Choice;
  cancel: Choice;
  destructive?: boolean;
  children?: ReactNode;
};

export function Dialog({
  title,
  message,
  confirm,
  alternative,
  cancel,
  destructive,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const clear = { paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 };
  return (
    <Modal label={title} onDismiss={cancel.onPress}>
      <ScrollView
        style={{ backgroundColor: usePalette().scrim }}
        contentContainerStyle={[styles.scrim, clear]}
        keyboardShouldPersistTaps="handled"
      >
        <Panel style={styles.panel}>
          <Text role="heading" variant="heading" maxScale={MAX_TITLE_SCALE} centered>
            {title}
          </Text>
          {message ? (
            <Text tone="muted" centered>
              {message}
            </Text>
          ) : null}
          {children}
          <Button kind={destructive ? 'danger' : 'main'} {...confirm} />
          {alternative && <Button kind="plain" {...alternative} />}
          <Button kind="plain" {...cancel} />
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  panel: { width: '100%', maxWidth: 360, padding: 20, gap: 12 },
});
