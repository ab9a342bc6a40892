import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { widgetHost } from '@/widgets/host';
import { Row } from '../ui/Row';

export function WidgetHelp(): ReactElement {
  const { t } = useTranslation();
  const help = Platform.OS === 'ios' ? 'widget.helpIos' : 'widget.helpAndroid';
  return (
    <Row icon="widgets-outline" label={t(widgetHost.isAvailable ? help : 'widget.needsApp')} />
  );
}
