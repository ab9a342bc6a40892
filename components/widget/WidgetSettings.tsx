import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useText } from '@/hooks/useText';
import { widgetHost } from '@/widgets/host';
import { Row } from '../ui/Row';

export function WidgetSettings(): ReactElement {
  const t = useText();
  const help = Platform.OS === 'ios' ? 'widget.helpIos' : 'widget.helpAndroid';
  return (
    <Row icon="widgets-outline" label={t(widgetHost.isAvailable ? help : 'widget.needsApp')} />
  );
}
