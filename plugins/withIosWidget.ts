import { appendFileSync, copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  withFinalizedMod,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { SystemStrings, WidgetPluginProps } from './types';

const TARGET = 'ExpoWidgetsTarget';
/** As in widgets/ios/widget.ts. */
const WIDGET = 'DailyQuote';
const CATALOG = 'Localizable.xcstrings';
const PRIVACY_MANIFEST = 'PrivacyInfo.xcprivacy';

/** SwiftUI looks each English literal up in this catalog. */
function stringCatalog(strings: SystemStrings): string {
  const entries = (['widgetName', 'widgetDescription', 'widgetInvitation'] as const).map((key) => {
    const translations = Object.entries(strings).map(([locale, text]) => [
      locale,
      { stringUnit: { state: 'translated', value: text[key] } },
    ]);
    return [
      strings.en[key],
      { extractionState: 'manual', localizations: Object.fromEntries(translations) },
    ];
  });
  const catalog = { sourceLanguage: 'en', version: '1.0', strings: Object.fromEntries(entries) };
  return JSON.stringify(catalog, null, 2);
}

function replaceInFile(path: string, before: string, after: string): void {
  const source = readFileSync(path, 'utf8');
  if (!source.includes(before))
    throw new Error(`expo-widgets no longer writes ${before} in ${path}`);
  writeFileSync(path, source.replace(before, after));
}

/** expo-widgets gives its target no resources. */
const withExtensionResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    if (project.hasFile(CATALOG)) return mod;
    const target = project.findTargetKey(TARGET);
    const group = project.findPBXGroupKey({ name: TARGET });
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
    for (const [name, lastKnownFileType] of [
      [CATALOG, 'text.json.xcstrings'],
      [PRIVACY_MANIFEST, 'text.xml'],
    ]) {
      const file = project.addFile(name, group, { lastKnownFileType });
      Object.assign(file, { uuid: project.generateUuid(), target });
      project.addToPbxBuildFileSection(file);
      project.addToPbxResourcesBuildPhase(file);
    }
    return mod;
  });

/** Runs after every other mod, since expo-widgets empties the folder. */
const withExtensionFiles: ConfigPlugin<SystemStrings> = (config, strings) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
      const inTarget = (file: string): string => join(platformProjectRoot, TARGET, file);
      writeFileSync(inTarget(CATALOG), stringCatalog(strings));
      copyFileSync(
        join(platformProjectRoot, projectName!, PRIVACY_MANIFEST),
        inTarget(PRIVACY_MANIFEST),
      );
      replaceInFile(inTarget('index.swift'), 'WidgetLiveActivity()', '');

      const widget = inTarget(`${WIDGET}.swift`);
      replaceInFile(
        widget,
        'WidgetsEntryView(entry: entry)',
        `if WidgetsStorage.getString(forKey: "__expo_widgets_${WIDGET}_layout") == nil {
        InvitationView(text: ${JSON.stringify(strings.en.widgetInvitation)})
      } else {
        WidgetsEntryView(entry: entry)
      }`,
      );
      appendFileSync(
        widget,
        readFileSync(join(projectRoot, 'plugins/templates/InvitationView.swift')),
      );
      return mod;
    },
  ]);

const withIosWidget: ConfigPlugin<WidgetPluginProps> = (config, { sizes, strings }) => {
  const appId = config.ios?.bundleIdentifier;
  // Mods run last to first, so ours find the library's target.
  return withPlugins(config, [
    [withExtensionFiles, strings],
    withExtensionResources,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widget`,
        groupIdentifier: `group.${appId}`,
        widgets: [
          {
            name: WIDGET,
            displayName: strings.en.widgetName,
            description: strings.en.widgetDescription,
            ios: {
              supportedFamilies: Object.values(sizes).map(({ iosFamily }) => iosFamily),
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
  ]);
};

export default withIosWidget;
