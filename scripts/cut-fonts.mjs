// Cuts the text fonts down to Latin script and the icon font down to constants/icons.json.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const output = new URL('../assets/generated/', import.meta.url);
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const TEXT_FONTS = {
  DancingScript_600SemiBold: 'dancing-script/600SemiBold',
  Inter_400Regular: 'inter/400Regular',
  Inter_600SemiBold: 'inter/600SemiBold',
  Oswald_400Regular: 'oswald/400Regular',
  PlayfairDisplay_400Regular: 'playfair-display/400Regular',
  PlayfairDisplay_400Regular_Italic: 'playfair-display/400Regular_Italic',
  Quicksand_600SemiBold: 'quicksand/600SemiBold',
  RobotoSlab_400Regular: 'roboto-slab/400Regular',
  SpaceMono_400Regular: 'space-mono/400Regular',
};

/** The OpenType features that apply without being asked for. */
const SPACING = ['kern', 'mark', 'mkmk'];
const LIGATURES = ['liga', 'clig', 'rlig', 'calt', 'ccmp', 'locl'];

/** With Vietnamese, and the usual punctuation. */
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

async function cut(source, name, codePoints, keepFeatures = []) {
  const font = readFileSync(require.resolve(source));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), {
    keepFeatures,
    noHinting: true,
  });
  writeFileSync(new URL(name, output), subset);
}

mkdirSync(output, { recursive: true });
for (const [name, folder] of Object.entries(TEXT_FONTS)) {
  // Inter has no ligatures, and its many alternate shapes would delay the first quote.
  const features = name.startsWith('Inter') ? SPACING : [...SPACING, ...LIGATURES];
  await cut(`@expo-google-fonts/${folder}/${name}.ttf`, `${name}.ttf`, latin, features);
}

const allGlyphs = require(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`);
const glyphs = Object.fromEntries(
  require('../constants/icons.json').map((name) => [name, allGlyphs[name]]),
);
writeFileSync(new URL('glyphs.json', output), JSON.stringify(glyphs));
await cut(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`, 'Icons.ttf', Object.values(glyphs));
