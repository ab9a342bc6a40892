import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={{ gap: 8, marginBottom: 16 }}>
      <Text role="heading" aria-level={2} variant="author" tone="muted" style={{ marginLeft: 4 }}>
        {title}
      </Text>
      {children}
    </View>
  );
}
