import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={40} color={usePalette().gold} />
      {title ? (
        <Text variant="heading" centered>
          {title}
        </Text>
      ) : null}
      <Text variant={title ? 'body' : 'listQuote'} tone="muted" centered>
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
});
