import { DancingScript_600SemiBold } from '@expo-google-fonts/dancing-script/600SemiBold';
import { Oswald_400Regular } from '@expo-google-fonts/oswald/400Regular';
import { PlayfairDisplay_400Regular } from '@expo-google-fonts/playfair-display/400Regular';
import { PlayfairDisplay_400Regular_Italic } from '@expo-google-fonts/playfair-display/400Regular_Italic';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { RobotoSlab_400Regular } from '@expo-google-fonts/roboto-slab/400Regular';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import type { FontName } from './typography';

export const FONT_FILES: Record<FontName | 'Icons', number> = {
  Icons: require('@/assets/generated/Icons.ttf'),
  Inter_400Regular: require('@/assets/generated/Inter_400Regular.ttf'),
  Inter_600SemiBold: require('@/assets/generated/Inter_600SemiBold.ttf'),
  DancingScript_600SemiBold,
  Oswald_400Regular,
  PlayfairDisplay_400Regular,
  PlayfairDisplay_400Regular_Italic,
  Quicksand_600SemiBold,
  RobotoSlab_400Regular,
  SpaceMono_400Regular,
};
