import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { refresh } from '../refresh';
import { report } from '../report';
import { rearmAtNextRefresh } from './sync';

/** Android 12 brought the "Alarms & reminders" permission. */
export const HAS_EXACT_ALARM_PAGE = Platform.OS === 'android' && Platform.Version >= 31;

export function openAppSettings(): void {
  openSettings().catch(report);
}

export async function openExactAlarmPage(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  }).catch(report);
  // Alarms that were set before the grant would stay inexact.
  rearmAtNextRefresh();
  await refresh();
}
