import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { icon: IconName; label: string; color?: string };

export function IconButton({ icon, label, color, style, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={[{ alignItems: 'center' }, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
