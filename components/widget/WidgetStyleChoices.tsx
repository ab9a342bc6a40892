import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_STYLES } from '@/constants/cardStyles';
import { usePalette, useScheme } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { selectionHaptic } from '@/lib/haptics';
import { changeSettings, useSettings } from '@/store/settings';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The widget's style by name, over a swatch for each style. */
export function WidgetStyleChoices(): ReactElement {
  const t = useText();
  const scheme = useScheme();
  const { gold, border } = usePalette();
  const chosenId = useSettings((settings) => settings.widgetStyleId);
  const nameOf = (id: number): string => t(`style.names.${id}` as 'style.names.1');
  const title = t('widget.style', { name: nameOf(chosenId) });

  function choose(widgetStyleId: number): void {
    selectionHaptic();
    void changeSettings({ widgetStyleId });
  }

  return (
    <View style={styles.choices}>
      <Text>{title}</Text>
      <View role="radiogroup" aria-label={title} style={styles.swatches}>
        {CARD_STYLES.map(({ id, fontFamily, [scheme]: colors }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={nameOf(id)}
            aria-checked={id === chosenId}
            style={styles.cell}
            onPress={() => choose(id)}
          >
            <LinearGradient
              colors={[colors.from, colors.to]}
              style={[
                styles.swatch,
                id === chosenId ? { borderColor: gold, borderWidth: 2 } : { borderColor: border },
              ]}
            >
              {id === chosenId ? (
                <Icon name="check" size={18} color={colors.text} />
              ) : (
                <Text aria-hidden font={fontFamily} scale={1} style={{ color: colors.text }}>
                  Aa
                </Text>
              )}
            </LinearGradient>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 4 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
  cell: { width: '16.6%', alignItems: 'center' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
