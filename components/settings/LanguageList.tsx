import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_CODES, LANGUAGES } from '@/constants/languages';
import { usePalette } from '@/hooks/usePalette';
import { useRoomForText } from '@/hooks/useRoomForText';
import { useText } from '@/hooks/useText';
import { selectionHaptic } from '@/lib/haptics';
import { changeSettings, useSettings } from '@/store/settings';
import { Icon } from '../ui/Icon';
import { usePanelStyle } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';
import { Text } from '../ui/Text';

export function LanguageList(): ReactElement {
  const t = useText();
  const chosen = useSettings((settings) => settings.language);
  const { gold, goldTint } = usePalette();
  const panel = usePanelStyle();
  const width = useRoomForText() === 'ample' ? '48.8%' : '100%';
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.grid}>
      {LANGUAGE_CODES.map((language) => (
        <Touchable
          key={language}
          role="radio"
          aria-checked={language === chosen}
          testID={`language-${language}`}
          style={[
            panel,
            styles.option,
            { width },
            language === chosen && { borderColor: gold, backgroundColor: goldTint },
          ]}
          onPress={() => {
            selectionHaptic();
            void changeSettings({ language });
          }}
        >
          <Text style={styles.name}>{LANGUAGES[language].name}</Text>
          {language === chosen && <Icon name="check" size={18} color={gold} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    paddingHorizontal: 14,
    paddingVertical: 1,
  },
  name: { flex: 1 },
});
