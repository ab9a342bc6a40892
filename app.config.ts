import { loadModuleSync } from '@expo/require-utils';
import type { ExpoConfig } from 'expo/config';
import systemStrings from './data/system-strings.json';
import { version } from './package.json';
import type { SystemStrings, WidgetPluginProps } from './plugins/types';

// Node 20 cannot import TypeScript, so these go through the loader that Expo reads this file with.
const { LANGUAGES }: typeof import('./constants/languages') = loadModuleSync(
  require.resolve('./constants/languages.ts'),
);
const { WIDGET_SIZES }: typeof import('./widgets/sizes') = loadModuleSync(
  require.resolve('./widgets/sizes.ts'),
);

const APP_ID = 'app.dailyquotes';
const INK = '#0D0D0D';

const strings = Object.fromEntries(
  Object.entries(LANGUAGES).map(([language, { locale }]) => [
    locale,
    {
      ...systemStrings[language as keyof typeof LANGUAGES],
      widgetInvitation: loadModuleSync(require.resolve(`./data/strings/${language}.json`)).widget
        .invitation,
    },
  ]),
) as SystemStrings;

const widget: WidgetPluginProps = { sizes: WIDGET_SIZES, strings };

const config: ExpoConfig = {
  name: 'Daily Quotes',
  slug: 'daily-quotes',
  version,
  scheme: 'dailyquotes',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  web: { output: 'single', favicon: './assets/images/icon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    privacyManifests: {
      // 1C8F.1 covers the widget's app group. The others are React Native's own.
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: ['1C8F.1', 'CA92.1'],
        FileTimestamp: ['C617.1'],
        SystemBootTime: ['35F9.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    // From Android 12 this stops cloud backup only, not a direct phone-to-phone transfer.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/mark.png',
      monochromeImage: './assets/images/mark.png',
      backgroundColor: INK,
    },
  },
  plugins: [
    // First, because the first plugin has the last word.
    './plugins/withoutUnusedCapabilities.ts',
    './plugins/withAndroidPermissions.ts',
    './plugins/withOfflineRelease.ts',
    './plugins/withReceivers.ts',
    ['./plugins/withSystemStrings.ts', strings],
    ['./plugins/withAndroidWidget.ts', widget],
    ['./plugins/withIosWidget.ts', widget],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // With contrast enforced, Android lays its own scrim over the theme's colour.
    ['expo-navigation-bar', { enforceContrast: false }],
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
  ],
};

export default config;
