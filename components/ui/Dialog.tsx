import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Button } from './Button';
import { Layer } from './Layer';
import { Panel } from './Panel';
import { Words } from './Words';

type Choice = { label: string; onPress: () => void };

type Props = {
  title: string;
  message?: string;
  confirm: Choice;
  cancel: Choice;
  destructive?: boolean;
  children?: ReactNode;
};

export function Dialog({
  title,
  message,
  confirm,
  cancel,
  destructive,
  children,
}: Props): ReactElement {
  return (
    <Layer label={title} onDismiss={cancel.onPress}>
      <ScrollView
        style={{ backgroundColor: usePalette().scrim }}
        contentContainerStyle={styles.scrim}
        keyboardShouldPersistTaps="handled"
      >
        <Panel style={styles.panel}>
          <Words role="heading" variant="heading" centered>
            {title}
          </Words>
          {message ? (
            <Words tone="muted" centered>
              {message}
            </Words>
          ) : null}
          {children}
          <Button kind={destructive ? 'danger' : 'main'} {...confirm} />
          <Button kind="plain" {...cancel} />
        </Panel>
      </ScrollView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  panel: { width: '100%', maxWidth: 360, padding: 24, gap: 12 },
});
