import type { FontName } from './typography';

/** Written by scripts/cut-fonts.mjs on install. */
export const FONT_FILES: Record<FontName | 'Icons', number> = {
  Icons: require('@/assets/generated/Icons.ttf'),
  DancingScript_600SemiBold: require('@/assets/generated/DancingScript_600SemiBold.ttf'),
  Inter_400Regular: require('@/assets/generated/Inter_400Regular.ttf'),
  Inter_600SemiBold: require('@/assets/generated/Inter_600SemiBold.ttf'),
  Oswald_400Regular: require('@/assets/generated/Oswald_400Regular.ttf'),
  PlayfairDisplay_400Regular: require('@/assets/generated/PlayfairDisplay_400Regular.ttf'),
  PlayfairDisplay_400Regular_Italic: require('@/assets/generated/PlayfairDisplay_400Regular_Italic.ttf'),
  Quicksand_600SemiBold: require('@/assets/generated/Quicksand_600SemiBold.ttf'),
  RobotoSlab_400Regular: require('@/assets/generated/RobotoSlab_400Regular.ttf'),
  SpaceMono_400Regular: require('@/assets/generated/SpaceMono_400Regular.ttf'),
};
