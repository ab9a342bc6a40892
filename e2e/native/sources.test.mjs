// Our native lines cannot be compiled here, so they are parsed, and checked against the libraries' source.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Parser from 'web-tree-sitter';

const WIDGET_LIBRARY =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';
const GRAMMARS = { kt: 'kotlin', swift: 'swift', java: 'java' };

const read = (file) => readFileSync(file, 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => ending.test(file))
    .map((file) => join(folder, file));

const ours = filesIn('modules', /\.(kt|swift)$/);
const patched = filesIn('patches', /\.patch$/).flatMap((patch) =>
  [...read(patch).matchAll(/^\+\+\+ b\/(.+)$/gm)].map(([, file]) => file),
);

test('our sources and the patched ones parse, as a broken one would not', async () => {
  assert.equal(ours.length + patched.length, 6);
  await Parser.init();
  const parser = new Parser();
  for (const file of [...ours, ...patched]) {
    parser.setLanguage(
      await Parser.Language.load(
        `node_modules/tree-sitter-wasms/out/tree-sitter-${GRAMMARS[file.split('.').pop()]}.wasm`,
      ),
    );
    assert.equal(parser.parse(read(file)).rootNode.hasError, false, file);
    assert.equal(parser.parse(read(file).replace('{', '(')).rootNode.hasError, true, file);
  }
});

test('each widget library method that we call is public, with as many parameters', () => {
  const calls = [
    ...ours
      .map(read)
      .join('\n')
      .matchAll(/\b(RNWidget\w+)\.(\w+)\((.*)\)/g),
  ];
  assert.equal(calls.length, 3);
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
    /fun OnCreate\(/,
    /val reactContext: Context\?/,
  ])
    assert.match(kotlin, part);
  const swift = core('ios', /\.swift$/);
  for (const part of [/public func Name\(/, /public func OnCreate\(/, /typealias Module\b/])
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
