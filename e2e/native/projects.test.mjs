// What can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';
import plist from '@expo/plist';
import { loadModuleSync } from '@expo/require-utils';
import configPlugins from 'expo/config-plugins.js';
import { parses } from './parse.mjs';

const { AndroidConfig, IOSConfig, XML } = configPlugins;
const load = (path) => loadModuleSync(resolve(path));
const { WIDGET_SIZES } = load('widgets/sizes.ts');
const LANGUAGES = Object.entries(load('constants/languages.ts').LANGUAGES).map(
  ([code, { locale }]) => ({
    code,
    locale,
    ...load('data/system-strings.json')[code],
    invitation: load(`data/strings/${code}.json`).widget.invitation,
  }),
);
const [ENGLISH] = LANGUAGES;

const scratch = mkdtempSync(join(tmpdir(), 'daily-quotes-'));
const read = (path) => readFileSync(join(scratch, path), 'utf8');
const npx = (args, cwd) =>
  execFileSync('npx', args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  });
const namesOf = (nodes) => nodes.map(({ $ }) => $['android:name']);
const readPlist = (path) => plist.default.parse(read(path));
const readXml = (path) => XML.parseXMLAsync(read(path));
const linked = (platform) =>
  JSON.parse(npx(['expo-modules-autolinking', 'resolve', '--platform', platform, '--json']));
const MAIN = 'android/app/src/main';
const APP = 'ios/DailyQuotes';
const EXTENSION = 'ios/ExpoWidgetsTarget';
const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'assets',
  'constants',
  'data',
  'modules',
  'plugins',
  'widgets',
];

/** The files that Xcode copies into a target's bundle, by their path in the project. */
function resourcesOf(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(scratch);
  return project
    .pbxResourcesBuildPhaseObj(project.findTargetKey(targetName))
    .files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
    .map((reference) => project.pbxFileReferenceSection()[reference].path.replaceAll('"', ''));
}

let manifest;

before(async () => {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(scratch, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
  npx(['expo', 'prebuild', '--no-install'], scratch);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(scratch, MAIN, 'AndroidManifest.xml'),
  ));
});

after(() => rmSync(scratch, { recursive: true }));

test('both projects have the version in package.json', () => {
  const { version } = load('package.json');
  assert.ok(read('android/app/build.gradle').includes(`versionName "${version}"`));
  for (const target of [APP, EXTENSION])
    assert.equal(readPlist(`${target}/Info.plist`).CFBundleShortVersionString, version);
});

test('Android: our receivers hear of boot, update, clock, zone, the alarm grant and placement', () => {
  const actionsOf = (name) => {
    const path = `app/dailyquotes/housekeeping/${name}`;
    assert.ok(existsSync(`modules/housekeeping/android/src/main/java/${path}.kt`));
    const receiver = manifest.application[0].receiver.find(
      ({ $ }) => $['android:name'] === path.replaceAll('/', '.'),
    );
    assert.equal(receiver.$['android:exported'], 'false');
    return namesOf(receiver['intent-filter'][0].action);
  };
  assert.deepEqual(
    actionsOf('SystemEventReceiver').map((name) => name.split('.').pop()),
    [
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
      'TIME_SET',
      'TIMEZONE_CHANGED',
      'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ],
  );
  const provider = read(
    'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetProvider.java',
  );
  assert.deepEqual(actionsOf('MidnightReceiver'), [
    /ACTION_PLACEMENT_CHANGED = "(.+)"/.exec(provider)[1],
  ]);
});

test('Android: each size in the table is declared, with its preview and a visible initial layout', async () => {
  const sizes = Object.entries(WIDGET_SIZES).filter(([, { android }]) => android);
  const widgets = manifest.application[0].receiver.filter((receiver) => receiver['meta-data']);
  assert.deepEqual(
    widgets.map(({ $ }) => [$['android:name'], $['android:label']]),
    sizes.map(([, { android }]) => [`.widget.${android.name}`, '@string/widget_name']),
  );
  for (const [size, { android }] of sizes) {
    const xml = await readXml(`${MAIN}/res/xml/widgetprovider_${android.name.toLowerCase()}.xml`);
    const attribute = (name) => xml['appwidget-provider'].$[`android:${name}`];
    const fileOf = (name) => `${MAIN}/res/${attribute(name).slice(1)}`;
    assert.deepEqual(
      ['targetCellWidth', 'targetCellHeight', 'updatePeriodMillis', 'description'].map(attribute),
      [`${android.columns}`, `${android.rows}`, '1800000', '@string/widget_description'],
    );
    assert.ok(read(`${fileOf('previewImage')}.png`) === read(`assets/images/widget-${size}.png`));
    const { $: initial } = (await readXml(`${fileOf('initialLayout')}.xml`)).TextView;
    assert.equal(initial['android:id'], '@android:id/background');
    assert.equal(initial['android:text'], '@string/widget_invitation');
    assert.match(initial['android:background'], /^#\w{6}$/);
  }
});

test('Android: the widget has the font of every card style', () => {
  assert.deepEqual(
    readdirSync(join(scratch, MAIN, 'assets/fonts')).sort(),
    Object.keys(load('constants/typography.ts').TYPEFACES)
      .map((name) => `${name}.ttf`)
      .sort(),
  );
});

test('Android: the picker and the initial layout speak all 11 languages', async () => {
  assert.equal(new Set(LANGUAGES.map(({ widgetDescription }) => widgetDescription)).size, 11);
  for (const { code, widgetName, widgetDescription, invitation } of LANGUAGES) {
    const folder = { en: 'values', id: 'values-in' }[code] ?? `values-${code}`;
    const { resources } = await readXml(`${MAIN}/res/${folder}/widget_strings.xml`);
    assert.deepEqual(Object.fromEntries(resources.string.map(({ $, _ }) => [$.name, _])), {
      widget_name: widgetName,
      widget_description: widgetDescription,
      widget_invitation: invitation,
    });
  }
});

test('Android: no system scrim hides the theme behind the navigation bar', () => {
  assert.match(
    read(`${MAIN}/res/values/styles.xml`),
    /"android:enforceNavigationBarContrast"[^>]*>false</,
  );
});

test('Android: cloud backup is off, and no rule stops a phone-to-phone transfer', () => {
  const { $ } = manifest.application[0];
  assert.equal($['android:allowBackup'], 'false');
  assert.equal($['android:dataExtractionRules'], undefined);
});

test('iOS alone links the background task and expo-widgets, and Android compiles our patches', () => {
  const [android, apple] = [linked('android'), linked('apple')];
  const links = ({ modules }, name) => modules.some(({ packageName }) => packageName === name);
  for (const name of [
    'expo-background-task',
    'expo-task-manager',
    'unimodules-app-loader',
    'expo-widgets',
  ])
    assert.equal(links(android, name), false, name);
  for (const name of ['expo-background-task', 'expo-task-manager', 'expo-widgets', 'housekeeping'])
    assert.ok(links(apple, name), name);
  assert.ok(links(android, 'housekeeping'));

  const patched = readdirSync('patches').map((file) => file.split('+')[0]);
  const prebuilt = android.modules.filter(({ packageName }) => patched.includes(packageName));
  assert.deepEqual(
    android.configuration.buildFromSource,
    prebuilt.flatMap(({ projects }) => projects.map(({ name }) => name)),
  );
});

test('Android: no network in a release, and only the permissions in use', () => {
  const asked = namesOf(
    manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove'),
  );
  assert.deepEqual(asked.map((name) => name.split('.').pop()).sort(), [
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  assert.match(
    read('android/app/src/release/AndroidManifest.xml'),
    /INTERNET" tools:node="remove"/,
  );
  assert.ok(existsSync(join(scratch, MAIN, 'res/drawable-xxhdpi/notification_icon.png')));
  assert.match(read(`${MAIN}/AndroidManifest.xml`), /android:scheme="dailyquotes"/);
});

test('iOS: the app starts from a scene', () => {
  const { UISceneConfigurations } = readPlist(`${APP}/Info.plist`).UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  const delegate = read(`${APP}/AppDelegate.swift`);
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
  assert.match(delegate, /RCTLinkingManager\.application\(app, open: url/);
});

test('iOS: "Save Image" is the one usage description, in all 11 languages', () => {
  const KEY = 'NSPhotoLibraryAddUsageDescription';
  const info = readPlist(`${APP}/Info.plist`);
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    [KEY],
  );
  assert.equal(info[KEY], ENGLISH.saveImage);
  assert.deepEqual(
    info.CFBundleLocalizations,
    LANGUAGES.map(({ locale }) => locale),
  );
  const resources = resourcesOf('DailyQuotes');
  for (const { locale, saveImage } of LANGUAGES) {
    const file = `${locale}.lproj/InfoPlist.strings`;
    assert.match(saveImage, /^[^"\\]+$/);
    assert.equal(read(`${APP}/Supporting/${file}`), `${KEY} = "${saveImage}";`);
    assert.ok(resources.includes(file), file);
  }
});

test('iOS: the app and the extension share an app group, and each gives its privacy reason', () => {
  for (const [target, resource] of [
    ['DailyQuotes', 'DailyQuotes/PrivacyInfo.xcprivacy'],
    ['ExpoWidgetsTarget', 'PrivacyInfo.xcprivacy'],
  ]) {
    assert.deepEqual(
      { ...readPlist(`ios/${target}/${target}.entitlements`) },
      {
        'com.apple.security.application-groups': ['group.app.dailyquotes'],
      },
    );
    const userDefaults = readPlist(
      `ios/${target}/PrivacyInfo.xcprivacy`,
    ).NSPrivacyAccessedAPITypes.find(
      ({ NSPrivacyAccessedAPIType: type }) => type === 'NSPrivacyAccessedAPICategoryUserDefaults',
    );
    assert.ok(userDefaults.NSPrivacyAccessedAPITypeReasons.includes('1C8F.1'));
    assert.ok(resourcesOf(target).includes(resource), target);
  }
});

test('iOS: one background mode, and no Live Activities', () => {
  const info = readPlist(`${APP}/Info.plist`);
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.equal(info.BGTaskSchedulerPermittedIdentifiers.length, 1);
  for (const file of [`${APP}/Info.plist`, `${EXTENSION}/index.swift`])
    assert.doesNotMatch(read(file), /LiveActivit/);
});

test('iOS: the widget has each size in the table, and the invitation until a layout is stored', () => {
  const [, name] = /createWidget\('(\w+)'/.exec(read('widgets/ios/widget.ts'));
  const widget = read(`${EXTENSION}/${name}.swift`);
  const families = Object.values(WIDGET_SIZES).map(({ iosFamily }) => `.${iosFamily}`);
  assert.ok(widget.includes(`.supportedFamilies([${families.join(', ')}])`));

  const library = (file) => read(`node_modules/expo-widgets/ios/${file}.swift`);
  const [key] = /"__expo_widgets_\\\(name\)_layout"/.exec(library('WidgetObject'));
  assert.ok(widget.includes(`getString(forKey: ${key.replace('\\(name)', name)}) == nil`));
  assert.match(library('WidgetsStorage'), /public static func getString\(forKey/);
  assert.match(widget, /== nil \{\s+InvitationView\([^]+struct InvitationView/);
  for (const source of [widget, read(`${EXTENSION}/index.swift`)])
    assert.ok(parses(source, 'swift'));
});

test('iOS: the gallery and the invitation speak all 11 languages', () => {
  assert.ok(resourcesOf('ExpoWidgetsTarget').includes('Localizable.xcstrings'));
  const { strings } = JSON.parse(read(`${EXTENSION}/Localizable.xcstrings`));
  const literals = [
    ...read(`${EXTENSION}/DailyQuote.swift`).matchAll(
      /(?:\(text: |DisplayName\(|description\()"(.+)"/g,
    ),
  ];
  for (const { locale, invitation, widgetName, widgetDescription } of LANGUAGES) {
    assert.deepEqual(
      literals.map(([, key]) => strings[key].localizations[locale].stringUnit.value),
      [invitation, widgetName, widgetDescription],
    );
  }
});

for (const platform of ['android', 'ios']) {
  test(`${platform}: the bundle exports under 8 MB, with no stand-in and no unlinked module`, (t) => {
    const output = join(scratch, `export-${platform}`);
    // Hermes's compiler ships for x64 only.
    npx([
      'expo',
      'export',
      '--platform',
      platform,
      '--output-dir',
      output,
      ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
    ]);
    const files = readdirSync(output, { recursive: true })
      .map((file) => join(output, file))
      .filter((file) => statSync(file).isFile());
    const bytes = files.reduce((sum, file) => sum + statSync(file).size, 0);
    t.diagnostic(`${platform} export: ${(bytes / 1e6).toFixed(2)} MB`);
    assert.ok(bytes <= 8e6, `${bytes} bytes`);
    const bundle = readFileSync(
      files.find((file) => /\.(hbc|js)$/.test(file)),
      'latin1',
    );
    assert.ok(bundle.includes('daily-quotes.db'));
    assert.ok(!/standIn|Stand-in/.test(bundle));
    for (const name of ['ExpoBackgroundTask', 'ExpoTaskManager', 'ExpoWidgets'])
      assert.equal(bundle.includes(name), platform === 'ios', name);
  });
}
