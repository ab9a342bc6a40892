import type { ReactElement } from 'react';
import type { ThemeChoice } from '@/constants/colors';
import { useText } from '@/hooks/useText';
import { changeSettings, useSettings } from '@/store/settings';
import { Chip, ChipGroup } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const CHOICES: ThemeChoice[] = ['light', 'dark', 'system'];

export function ThemeChoices(): ReactElement {
  const t = useText();
  const chosen = useSettings((settings) => settings.theme);
  return (
    <Panel>
      <Text>{t('settings.theme')}</Text>
      <ChipGroup role="radiogroup" aria-label={t('settings.theme')}>
        {CHOICES.map((theme) => (
          <Chip
            key={theme}
            role="radio"
            label={t(`settings.${theme}`)}
            chosen={theme === chosen}
            onPress={() => void changeSettings({ theme })}
          />
        ))}
      </ChipGroup>
    </Panel>
  );
}
