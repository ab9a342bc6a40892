import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_SCALES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { changeSettings, useSettings } from '@/store/settings';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const LAST_STEP = TEXT_SCALES.length - 1;

/** The buttons beside the slider serve a keyboard, which the slider ignores in a browser. */
export function TextSizeSlider(): ReactElement {
  const t = useText();
  const { gold, muted } = usePalette();
  const scale = useSettings((settings) => settings.textScale);
  const step = TEXT_SCALES.findIndex((choice) => choice === scale);
  // The thumb moves by itself, so after a failed save it has to be put back.
  const [failures, setFailures] = useState(0);

  async function choose(next: number): Promise<void> {
    if (!(await changeSettings({ textScale: TEXT_SCALES[next] ?? scale })))
      setFailures((count) => count + 1);
  }

  return (
    <Panel>
      <View style={styles.line}>
        <Text style={styles.fill}>{t('settings.textSize')}</Text>
        <Text variant="listQuote" tone="muted">{`${Math.round(scale * 100)}%`}</Text>
      </View>
      <View style={styles.line}>
        <IconButton
          repeatable
          icon="format-font-size-decrease"
          label={t('settings.smaller')}
          disabled={step === 0}
          onPress={() => void choose(step - 1)}
        />
        <Slider
          key={failures}
          aria-label={t('settings.textSize')}
          aria-valuemin={0}
          aria-valuemax={LAST_STEP}
          aria-valuenow={step}
          style={[styles.fill, styles.slider]}
          minimumValue={0}
          maximumValue={LAST_STEP}
          step={1}
          value={step}
          thumbTintColor={gold}
          minimumTrackTintColor={gold}
          maximumTrackTintColor={muted}
          onValueChange={(next) => void choose(next)}
        />
        <IconButton
          repeatable
          icon="format-font-size-increase"
          label={t('settings.larger')}
          disabled={step === LAST_STEP}
          onPress={() => void choose(step + 1)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  slider: { height: 44 },
});
