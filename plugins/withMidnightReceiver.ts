import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const RECEIVER = 'app.dailyquotes.housekeeping.MidnightReceiver';

/** Each of these either wipes the alarm or moves midnight. */
const ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

const withMidnightReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER),
      {
        $: { 'android:name': RECEIVER, 'android:exported': 'false' },
        'intent-filter': [{ action: ACTIONS.map((name) => ({ $: { 'android:name': name } })) }],
      },
    ];
    return mod;
  });

export default withMidnightReceiver;
