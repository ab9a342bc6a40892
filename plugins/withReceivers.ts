import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PACKAGE = 'app.dailyquotes.housekeeping';

const ACTIONS_BY_RECEIVER = {
  // Sent by the patched widget library.
  MidnightReceiver: ['com.reactnativeandroidwidget.PLACEMENT_CHANGED'],
  SystemEventReceiver: [
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
  ],
};

/** Declares the broadcast receivers of modules/housekeeping. */
const withReceivers: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => !$['android:name'].startsWith(PACKAGE)),
      ...Object.entries(ACTIONS_BY_RECEIVER).map(([receiver, actions]) => ({
        $: { 'android:name': `${PACKAGE}.${receiver}`, 'android:exported': 'false' as const },
        'intent-filter': [{ action: actions.map((name) => ({ $: { 'android:name': name } })) }],
      })),
    ];
    return mod;
  });

export default withReceivers;
