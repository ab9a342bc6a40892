export type Scheme = 'light' | 'dark';
export type ThemeChoice = Scheme | 'system';

const MAIN_BUTTON = { button: '#C4A35A', onButton: '#1A1208' };

const light = {
  ...MAIN_BUTTON,
  background: '#F5F0E8',
  surface: '#EDE8DC',
  border: '#D4C9B4',
  text: '#2C2417',
  muted: '#6B5C45',
  gold: '#7A5C1E',
  goldTint: 'rgba(122, 92, 30, 0.12)',
  danger: '#A32A1C',
  scrim: 'rgba(26, 18, 8, 0.5)',
};

export type Palette = typeof light;

const dark: Palette = {
  ...MAIN_BUTTON,
  background: '#0D0D0D',
  surface: '#1C1A18',
  border: '#2A2520',
  text: '#E8E0D0',
  muted: '#A39A8E',
  gold: '#B8975A',
  goldTint: 'rgba(184, 151, 90, 0.12)',
  danger: '#F0917F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };
