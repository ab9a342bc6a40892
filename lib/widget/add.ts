import { Platform } from 'react-native';
import { widgetHost } from '@/widgets/host';
import type { HomeSize } from '@/widgets/sizes';
import { report } from '../report';

/** The steps to add a widget by hand. */
export const WIDGET_STEPS = Platform.OS === 'ios' ? 'widget.helpIos' : 'widget.helpAndroid';

/** Opens the launcher's prompt. False where there is none, and the reader needs the steps. */
export async function promptToAddWidget(size: HomeSize): Promise<boolean> {
  return (await widgetHost.requestPin?.(size).catch(report)) ?? false;
}
