import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCardStyle } from '@/hooks/useCardStyle';
import { hasAdNetwork } from '@/lib/ads/adBanner';
import { AD_CAPTION_HEIGHT, AD_CLEARANCE, AD_SIZE } from '@/lib/ads/types';
import { AdSlot } from './AdSlot';

export const AD_ROOM = 2 * AD_CLEARANCE + (hasAdNetwork ? AD_CAPTION_HEIGHT + AD_SIZE.height : 0);

/** The foot of Today. It is as high with a banner as without, so a banner moves nothing. */
export function AdRoom(): ReactElement {
  const { colors } = useCardStyle();
  return (
    <View style={{ minHeight: AD_ROOM, paddingVertical: AD_CLEARANCE }}>
      <AdSlot placement="today" captionColor={colors.accent} />
    </View>
  );
}
