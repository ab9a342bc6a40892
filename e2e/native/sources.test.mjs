// Our native lines cannot be compiled here, so they are parsed, and checked against the libraries' source.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { parses } from './parse.mjs';

const WIDGET_LIBRARY =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';
const NOTIFICATIONS =
  'node_modules/expo-notifications/android/src/main/java/expo/modules/notifications';
const HOUSEKEEPING = 'modules/housekeeping/android/src/main/java/app/dailyquotes/housekeeping';

const read = (file) => readFileSync(file, 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => ending.test(file))
    .map((file) => join(folder, file));

const ours = ['modules', 'plugins'].flatMap((folder) => filesIn(folder, /\.(kt|swift|xml)$/));
const patched = filesIn('patches', /\.patch$/).flatMap((patch) =>
  [...read(patch).matchAll(/^\+\+\+ b\/(.+)$/gm)].map(([, file]) => file),
);

test('our sources and the patched ones parse, as a broken one would not', async () => {
  assert.ok(ours.length > 0 && patched.length > 0);
  for (const file of [...ours, ...patched]) {
    const extension = file.split('.').pop();
    const source = read(file);
    if (extension === 'xml') {
      await configPlugins.XML.parseXMLAsync(source);
      await assert.rejects(configPlugins.XML.parseXMLAsync(source.replace(' />', ' <')), file);
    } else {
      assert.ok(parses(source, extension), file);
      assert.ok(!parses(source.replace('{', '('), extension), file);
    }
  }
});

test('each widget library method that we call is public, with as many parameters', () => {
  const calls = [
    ...ours
      .map(read)
      .join('\n')
      .matchAll(/\b(RNWidget\w+)\.(\w+)\((.*)\)/g),
  ];
  assert.ok(calls.length > 0);
  for (const [, owner, method, given] of calls) {
    const [, declared] =
      new RegExp(`public static \\w+ ${method}\\((.*)\\)`).exec(
        read(`${WIDGET_LIBRARY}/${owner}.java`),
      ) ?? [];
    assert.equal(declared?.split(',').length, given.split(',').length, method);
  }
});

test('each part of the Expo Modules API that we use exists', () => {
  const core = (folder, ending) =>
    filesIn(`node_modules/expo-modules-core/${folder}`, ending).map(read).join('\n');
  const kotlin = core('android/src/main', /\.kt$/);
  for (const part of [
    /fun (Module\.)?ModuleDefinition\(/,
    /fun Name\(/,
    /fun OnActivityEntersForeground\(/,
    /val reactContext: Context\?/,
  ])
    assert.match(kotlin, part);
  const swift = core('ios', /\.swift$/);
  for (const part of [
    /public func Name\(/,
    /public func OnCreate\(/,
    /public func AsyncFunction</,
    /public func resolve\(_ value: Any\?/,
    /public func reject\(_ error: Error\)/,
    /typealias Module\b/,
  ])
    assert.match(swift, part);
});

test('the installed image provider asks for the secret before it opens a file', () => {
  const provider = read(`${WIDGET_LIBRARY}/RNWidgetImageProvider.java`);
  assert.match(
    provider,
    /getQueryParameter\("secret"\)[^]+Access denied[^]+ParcelFileDescriptor\.open\(/,
  );
  assert.match(provider, /appendQueryParameter\("secret", getSecret\(context\)\)/);
});

test('iOS: the module answers the call that the widget host makes', () => {
  const [, name, method] = /\('(\w+)'\)\s*\.(\w+)\(\)/.exec(read('widgets/host.ios.ts'));
  const module = read('modules/housekeeping/ios/HousekeepingModule.swift');
  assert.ok(module.includes(`Name("${name}")`) && module.includes(`AsyncFunction("${method}")`));
});

test('iOS: under the scene life cycle, links and notification taps are still passed on', () => {
  const [scene] = filesIn('node_modules/expo/ios', /\bExpoAppSceneDelegate\.swift$/).map(read);
  assert.match(scene, /connectionOptions\.urlContexts\.forEach \{\s+forwarder\.open/);
  assert.match(scene, /openURLContexts[^}]+forwarder\.open/);
  // Taps reach the notification center's delegate, which is set at launch and keeps early ones.
  const notifications = filesIn('node_modules/expo-notifications/ios', /\.swift$/)
    .map(read)
    .join();
  assert.match(
    notifications,
    /ExpoAppDelegateSubscriber \{\s+let \w+ = NotificationCenterManager\.shared/,
  );
  assert.match(notifications, /UNUserNotificationCenter\.current\(\)\.delegate = self/);
  assert.match(notifications, /pendingResponses\.append\(response\)/);
});

test('Android: the installed widget library draws the portrait size, scaled to fit, at our line height', () => {
  const sizes = read(`${WIDGET_LIBRARY}/RNWidgetUtil.java`).match(/OPTION_APPWIDGET_\w+/g);
  assert.deepEqual(sizes, ['OPTION_APPWIDGET_MIN_WIDTH', 'OPTION_APPWIDGET_MAX_HEIGHT']);
  for (const folder of ['layout', 'layout-night']) {
    const layout = read(`${WIDGET_LIBRARY}/../../../res/${folder}/rn_widget.xml`);
    assert.deepEqual(layout.match(/(?<=scaleType=")\w+/g), ['fitCenter', 'fitCenter']);
  }
  assert.match(
    read(`${WIDGET_LIBRARY}/builder/widget/TextWidget.java`),
    /VERSION_CODES\.P\) \{\s+view\.setFallbackLineSpacing\(false\)/,
  );
});

test('Android: a tap on the widget, drawn or not, opens our app and no other', () => {
  const provider = read(`${WIDGET_LIBRARY}/RNWidgetProvider.java`);
  assert.match(
    provider,
    /ACTION_VIEW[^}]+intent\.setPackage\(context\.getPackageName\(\)\);\s+context\.startActivity/,
  );
  assert.match(provider, /if \(isWidgetNew\(context, widgetId\)\) \{\s+showInitialLayout/);
  assert.match(
    provider,
    /info\.initialLayout\);\s+views\.setOnClickPendingIntent\(android\.R\.id\.background/,
  );
});

test('Android: midnight is armed only while a widget is placed, and starts only the widgets', () => {
  const provider = read(`${WIDGET_LIBRARY}/RNWidgetProvider.java`);
  for (const event of ['onEnabled', 'onDisabled'])
    assert.match(provider.split(`void ${event}(`)[1].split('\n    }')[0], /announcePlacement/);
  const receiver = read(`${HOUSEKEEPING}/MidnightReceiver.kt`);
  assert.match(receiver, /placedWidgetNames\(context\)\.isEmpty\(\)\) \{\s+alarms\.cancel/);
  assert.doesNotMatch(receiver, /requestTaskWithoutWidget/);
});

test('Android: the daily job waits for no network, on the one WorkManager version', () => {
  const worker = read(`${HOUSEKEEPING}/DailyWorker.kt`);
  assert.match(worker, /requestTaskWithoutWidget/);
  assert.doesNotMatch(worker, /Constraints/);
  const workManager = (folder) =>
    /androidx\.work:[^']+/.exec(read(`${folder}/android/build.gradle`))[0];
  assert.equal(
    workManager('modules/housekeeping'),
    workManager('node_modules/react-native-android-widget'),
  );
});

test('Android: at boot the installed notifications library shows a missed reminder of today', () => {
  assert.match(
    read(`${NOTIFICATIONS}/service/delegates/ExpoSchedulingDelegate.kt`),
    /DateUtils\.isToday\(trigger\.timestamp\)\) \{\s+NotificationsService\.receive/,
  );
  assert.match(
    read(`${NOTIFICATIONS}/notifications/triggers/NotificationTriggers.kt`),
    /class DateTrigger\(.*, val timestamp: Long\)/,
  );
});
