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
import configPlugins from 'expo/config-plugins.js';

const scratch = mkdtempSync(join(tmpdir(), 'daily-quotes-'));
const read = (path) => readFileSync(join(scratch, path), 'utf8');
const npx = (args, cwd) =>
  execFileSync('npx', args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  });
const namesOf = (nodes) => nodes.map(({ $ }) => $['android:name']);
const MAIN = 'android/app/src/main';

let manifest;

before(async () => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'plugins', 'modules'])
    cpSync(path, join(scratch, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
  npx(['expo', 'prebuild', '--no-install'], scratch);
  ({ manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
    join(scratch, MAIN, 'AndroidManifest.xml'),
  ));
});

after(() => rmSync(scratch, { recursive: true }));

test('Android: the midnight receiver hears of boot, update, clock and zone', () => {
  const receiver = manifest.application[0].receiver.find(({ $ }) =>
    $['android:name'].endsWith('.MidnightReceiver'),
  );
  assert.ok(
    existsSync(
      `modules/housekeeping/android/src/main/java/${receiver.$['android:name'].replaceAll('.', '/')}.kt`,
    ),
  );
  assert.equal(receiver.$['android:exported'], 'false');
  assert.deepEqual(
    namesOf(receiver['intent-filter'][0].action).map((name) => name.split('.').pop()),
    [
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
      'TIME_SET',
      'TIMEZONE_CHANGED',
      'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ],
  );
});

test('Android: both widgets are declared, under the names that our code asks for', () => {
  const asking = [
    'widgets/host.android.ts',
    'modules/housekeeping/android/src/main/java/app/dailyquotes/housekeeping/MidnightReceiver.kt',
  ];
  for (const [name, cells] of [
    ['DailyQuoteSmall', 2],
    ['DailyQuoteMedium', 4],
  ]) {
    assert.ok(namesOf(manifest.application[0].receiver).includes(`.widget.${name}`));
    const xml = read(`${MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    for (const part of [
      'updatePeriodMillis="1800000"',
      `targetCellWidth="${cells}"`,
      'description="@string/',
      'previewImage="@drawable/',
    ]) {
      assert.ok(xml.includes(part), part);
    }
    for (const file of asking)
      assert.match(readFileSync(file, 'utf8'), new RegExp(`["']${name}["']`));
  }
  assert.equal(readdirSync(join(scratch, MAIN, 'assets/fonts')).length, 9);
});

test('Android: no backup, no network in a release, and only the permissions in use', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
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

test('iOS: the extension target shares an app group with the app, and neither has push', () => {
  assert.match(
    read('ios/DailyQuotes.xcodeproj/project.pbxproj'),
    /com\.apple\.product-type\.app-extension/,
  );
  assert.match(
    read('ios/ExpoWidgetsTarget/DailyQuote.swift'),
    /\.supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
  );
  for (const target of ['DailyQuotes', 'ExpoWidgetsTarget']) {
    const entitlements = read(`ios/${target}/${target}.entitlements`);
    assert.match(entitlements, /<string>group\.app\.dailyquotes<\/string>/);
    assert.doesNotMatch(entitlements, /aps-environment/);
  }
  const info = read('ios/DailyQuotes/Info.plist');
  assert.match(info, /ExpoWidgetsAppGroupIdentifier/);
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers/);
  assert.doesNotMatch(info, /UsageDescription|remote-notification/);
});

for (const [platform, linkAs] of [
  ['android', 'android'],
  ['ios', 'apple'],
]) {
  test(`${platform}: our native module is linked, and the bundle exports under 8 MB with no stand-in`, (t) => {
    assert.match(
      npx(['expo-modules-autolinking', 'resolve', '--platform', linkAs, '--json']),
      /HousekeepingModule/,
    );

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
  });
}
