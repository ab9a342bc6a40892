import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAd } from '@/hooks/useAd';
import { useText } from '@/hooks/useText';
import { AD_SIZE, type AdPlacement } from '@/lib/ads/types';
import { SilentErrorBoundary } from '../ui/SilentErrorBoundary';
import { Text } from '../ui/Text';

/** With no banner it is an empty view: no height, and nothing for a screen reader. */
export function AdSlot({ placement }: { placement: AdPlacement }): ReactElement {
  const t = useText();
  const banner = useAd(placement);
  return (
    <View testID="ad-slot">
      {banner && (
        <SilentErrorBoundary>
          <View style={styles.slot}>
            <Text variant="tiny" tone="muted">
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
  // The margin below keeps the banner clear of the tabs; the card's own gutter does so above.
  slot: { alignItems: 'center', gap: 2, paddingBottom: 16 },
  banner: { ...AD_SIZE, overflow: 'hidden' },
});
