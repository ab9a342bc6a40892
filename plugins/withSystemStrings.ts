import { join } from 'node:path';
import {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withInfoPlist,
  withXcodeProject,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { SystemStrings } from './types';

/** Android's resource folders for a locale, where they are not just `values-<language>`. */
const ANDROID_FOLDERS: Record<string, string[]> = {
  en: ['values'],
  // Android looks Indonesian up under its former code.
  id: ['values-id', 'values-in'],
};

const withAndroidStrings: ConfigPlugin<SystemStrings> = (config, strings) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      for (const [locale, text] of Object.entries(strings)) {
        const string = Object.entries({
          widget_name: text.widgetName,
          widget_description: text.widgetDescription,
          widget_invitation: text.widgetInvitation,
        }).map(([name, value]) => AndroidConfig.Resources.buildResourceItem({ name, value }));
        for (const folder of ANDROID_FOLDERS[locale] ?? [`values-${locale.split('-')[0]}`]) {
          const path = join(resources, folder, 'widget_strings.xml');
          await XML.writeXMLAsync({ path, xml: { resources: { string } } });
        }
      }
      return mod;
    },
  ]);

const withIosStrings: ConfigPlugin<SystemStrings> = (config, strings) => {
  config = withInfoPlist(config, (mod) => {
    // Without this list iOS reports English to the app, and draws its pickers in it.
    mod.modResults.CFBundleLocalizations = Object.keys(strings);
    // Asked for by "Save Image" in the share dialog.
    mod.modResults.NSPhotoLibraryAddUsageDescription = strings.en.saveImage;
    return mod;
  });
  return withXcodeProject(config, async (mod) => {
    const locales = Object.fromEntries(
      Object.entries(strings).map(([locale, { saveImage }]) => [
        locale,
        { NSPhotoLibraryAddUsageDescription: saveImage },
      ]),
    );
    await IOSConfig.Locales.setLocalesAsync(
      { locales },
      { projectRoot: mod.modRequest.projectRoot, project: mod.modResults },
    );
    for (const locale of Object.keys(strings)) mod.modResults.addKnownRegion(locale);
    return mod;
  });
};

/** Expo's `locales` setting would also put every language's text in the web bundle. */
const withSystemStrings: ConfigPlugin<SystemStrings> = (config, strings) =>
  withIosStrings(withAndroidStrings(config, strings), strings);

export default withSystemStrings;
