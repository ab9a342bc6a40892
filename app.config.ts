import type { ExpoConfig } from 'expo/config';
import type { Widget } from 'react-native-android-widget';

const APP_ID = 'app.dailyquotes';
const NAME = 'Daily Quotes';
const WIDGET_DESCRIPTION = 'Today’s quote, new every midnight.';
const INK = '#0D0D0D';

const WIDGET_FONTS = [
  './assets/generated/Inter_400Regular.ttf',
  './assets/generated/Inter_600SemiBold.ttf',
  ...[
    'dancing-script/600SemiBold/DancingScript_600SemiBold',
    'oswald/400Regular/Oswald_400Regular',
    'playfair-display/400Regular/PlayfairDisplay_400Regular',
    'playfair-display/400Regular_Italic/PlayfairDisplay_400Regular_Italic',
    'quicksand/600SemiBold/Quicksand_600SemiBold',
    'roboto-slab/400Regular/RobotoSlab_400Regular',
    'space-mono/400Regular/SpaceMono_400Regular',
  ].map((font) => `./node_modules/@expo-google-fonts/${font}.ttf`),
];

/** expo-notifications brings these for icon badges, which the app never sets. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const androidWidget = (size: 'Small' | 'Medium', cells: number): Widget => ({
  name: `DailyQuote${size}`,
  label: `${NAME} (${size.toLowerCase()})`,
  description: WIDGET_DESCRIPTION,
  previewImage: `./assets/images/widget-${size.toLowerCase()}.png`,
  minWidth: `${cells * 70 - 30}dp`,
  minHeight: '110dp',
  targetCellWidth: cells,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The backstop for the midnight alarm.
  updatePeriodMillis: 30 * 60_000,
});

const config: ExpoConfig = {
  name: NAME,
  slug: 'daily-quotes',
  version: '1.0.0',
  scheme: 'dailyquotes',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  web: { output: 'single', favicon: './assets/images/icon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    // Without this list iOS reports English to the app, and draws its pickers in it.
    infoPlist: {
      CFBundleLocalizations: [
        'en',
        'vi',
        'es',
        'pt-BR',
        'fr',
        'de',
        'id',
        'hi',
        'ja',
        'ko',
        'zh-Hans',
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/mark.png',
      monochromeImage: './assets/images/mark.png',
      backgroundColor: INK,
    },
    permissions: [
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ],
    blockedPermissions: [
      ...BADGE_PERMISSIONS,
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // First, because the first plugin has the last word.
    './plugins/withoutPush.ts',
    './plugins/withMidnightReceiver.ts',
    './plugins/withOfflineRelease.ts',
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/images/notification.png', color: '#B8975A' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/mark.png',
        imageWidth: 200,
        backgroundColor: '#F5F0E8',
        dark: { backgroundColor: INK },
      },
    ],
    [
      'react-native-android-widget',
      { fonts: WIDGET_FONTS, widgets: [androidWidget('Small', 2), androidWidget('Medium', 4)] },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widget`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'DailyQuote',
            displayName: NAME,
            description: WIDGET_DESCRIPTION,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium'],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
  ],
};

export default config;
