import type { Scheme } from './colors';
import type { FontName } from './typography';

type Hex = `#${string}`;

/** A gradient from top to bottom, with the colours drawn on it. */
export type CardColors = { from: Hex; to: Hex; text: Hex; accent: Hex };

export type CardStyle = Record<Scheme, CardColors> & {
  id: number;
  fontFamily: FontName;
  align: 'center' | 'left';
};

const colors = (from: Hex, to: Hex, text: Hex, accent: Hex): CardColors => ({
  from,
  to,
  text,
  accent,
});

/** Ids are stored in the reader's settings: never renumber them. Names are in data/strings. */
export const CARD_STYLES: readonly [CardStyle, ...CardStyle[]] = [
  {
    id: 1,
    fontFamily: 'PlayfairDisplay_400Regular',
    align: 'center',
    light: colors('#FBF8F1', '#EDE8DC', '#2C2417', '#7A5C1E'),
    dark: colors('#1C1A18', '#141210', '#E8E0D0', '#B8975A'),
  },
  {
    id: 2,
    fontFamily: 'PlayfairDisplay_400Regular_Italic',
    align: 'center',
    light: colors('#FFE3BD', '#FBAE96', '#3D1608', '#722510'),
    dark: colors('#35152E', '#7A2E14', '#FFEEDD', '#FFC79B'),
  },
  {
    id: 3,
    fontFamily: 'Quicksand_600SemiBold',
    align: 'center',
    light: colors('#D3F6EE', '#8AD6DE', '#06323A', '#0A4F5A'),
    dark: colors('#04262E', '#0A5258', '#E2FAF6', '#8FE3D8'),
  },
  {
    id: 4,
    fontFamily: 'RobotoSlab_400Regular',
    align: 'left',
    light: colors('#E6EFCF', '#B9D19F', '#1B2B12', '#34501F'),
    dark: colors('#101F10', '#2B421C', '#E9F2D9', '#B9D88F'),
  },
  {
    id: 5,
    fontFamily: 'SpaceMono_400Regular',
    align: 'left',
    light: colors('#FFFFFF', '#FFFFFF', '#111111', '#B0201A'),
    dark: colors('#000000', '#000000', '#F2F2F2', '#FF8A7A'),
  },
  {
    id: 6,
    fontFamily: 'DancingScript_600SemiBold',
    align: 'center',
    light: colors('#FFEBF1', '#F8BBD2', '#4A0F29', '#821C48'),
    dark: colors('#2E0B1C', '#66173D', '#FFE6EF', '#F9A9C8'),
  },
  {
    id: 7,
    fontFamily: 'Inter_600SemiBold',
    align: 'left',
    light: colors('#2557D6', '#173BA3', '#FFFFFF', '#E3ECFF'),
    dark: colors('#0A1647', '#132C80', '#EDF2FF', '#A9C1FF'),
  },
  {
    id: 8,
    fontFamily: 'RobotoSlab_400Regular',
    align: 'center',
    light: colors('#FFEE9E', '#F7C548', '#332300', '#5A3D00'),
    dark: colors('#140900', '#753500', '#FFE08A', '#FFC53D'),
  },
  {
    id: 9,
    fontFamily: 'PlayfairDisplay_400Regular',
    align: 'left',
    light: colors('#EDE4FF', '#C9B6F5', '#26134D', '#4A2A8C'),
    dark: colors('#1C1038', '#432678', '#F1E9FF', '#CDB6FF'),
  },
  {
    id: 10,
    fontFamily: 'Inter_400Regular',
    align: 'center',
    light: colors('#DDE3EA', '#B7C2CE', '#16202B', '#34465A'),
    dark: colors('#2F3944', '#232B34', '#EAF0F6', '#AFC0D2'),
  },
  {
    id: 11,
    fontFamily: 'Oswald_400Regular',
    align: 'left',
    light: colors('#BE2F1C', '#A02012', '#FFFFFF', '#FFEFE0'),
    dark: colors('#6E130B', '#3F0A06', '#FFF1E8', '#FFBFA3'),
  },
  {
    id: 12,
    fontFamily: 'Quicksand_600SemiBold',
    align: 'left',
    light: colors('#B3DDFF', '#FFCFEF', '#1C1F45', '#413A86'),
    dark: colors('#0B3A63', '#5A1857', '#F5F1FF', '#C5DCFF'),
  },
];

export function cardStyleOf(id: number): CardStyle {
  return CARD_STYLES.find((style) => style.id === id) ?? CARD_STYLES[0];
}
