import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAd } from '@/hooks/useAd';
import { useText } from '@/hooks/useText';
import { AD_CAPTION_HEIGHT, AD_SIZE, type AdPlacement } from '@/lib/ads/types';
import { SilentErrorBoundary } from '../ui/SilentErrorBoundary';
import { Text } from '../ui/Text';

type Props = { placement: AdPlacement; captionColor: string };

/** With no banner it is an empty view: no height, and nothing for a screen reader. */
export function AdSlot({ placement, captionColor }: Props): ReactElement {
  const t = useText();
  const banner = useAd(placement);
  return (
    <View testID="ad-slot">
      {banner && (
        <SilentErrorBoundary>
          <View style={styles.slot}>
            <Text variant="tiny" scale={1} style={[styles.caption, { color: captionColor }]}>
              {t('ad.label')}
            </Text>
            <View style={styles.banner}>{banner}</View>
          </View>
        </SilentErrorBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center' },
  caption: { height: AD_CAPTION_HEIGHT },
  banner: { ...AD_SIZE, overflow: 'hidden' },
});
