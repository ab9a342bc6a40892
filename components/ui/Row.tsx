import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useRoomForText } from '@/hooks/useRoomForText';
import { Icon, type IconName } from './Icon';
import { usePanelStyle } from './Panel';
import { Touchable } from './Touchable';
import { Text } from './Text';

type Props = {
  label: string;
  icon?: IconName;
  detail?: string;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
  /** A control at the row's end. */
  children?: ReactNode;
};

export function Row({ label, icon, detail, onPress, children }: Props): ReactElement {
  const { gold } = usePalette();
  const roomy = useRoomForText() !== 'tight';
  const style = [usePanelStyle(), styles.row];
  const content = (
    <>
      {icon && roomy && <Icon name={icon} size={22} color={gold} />}
      <View style={styles.text}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress ? <Icon name="chevron-right" size={22} /> : children}
    </>
  );
  return onPress ? (
    <Touchable style={style} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
