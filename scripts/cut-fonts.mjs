// Cuts Inter down to Latin script and the icon font down to constants/icons.json: 2 MB less to ship.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const output = new URL('../assets/generated/', import.meta.url);
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const LATIN_RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x300, 0x323],
  [0x1e9e, 0x1ef9],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
];
const latin = LATIN_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);

async function cut(source, name, codePoints) {
  const font = readFileSync(require.resolve(source));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), {
    noLayoutClosure: true,
  });
  writeFileSync(new URL(name, output), subset);
}

mkdirSync(output, { recursive: true });
for (const weight of ['400Regular', '600SemiBold']) {
  await cut(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, `Inter_${weight}.ttf`, latin);
}

const allGlyphs = require(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`);
const glyphs = Object.fromEntries(
  require('../constants/icons.json').map((name) => [name, allGlyphs[name]]),
);
writeFileSync(new URL('glyphs.json', output), JSON.stringify(glyphs));
await cut(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`, 'Icons.ttf', Object.values(glyphs));
