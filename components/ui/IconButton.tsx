import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Props = TappableProps & { icon: IconName; label: string; color?: string };

export function IconButton({ icon, label, color, style, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} style={[{ alignItems: 'center' }, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
