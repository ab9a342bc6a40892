import type { ReactElement } from 'react';
import type { ThemeChoice } from '@/constants/colors';
import { useText } from '@/hooks/useText';
import { changeSettings, useSettings } from '@/store/settings';
import { Chip, ChipGroup } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { Words } from '../ui/Words';

const CHOICES: ThemeChoice[] = ['light', 'dark', 'system'];

export function ThemeChoices(): ReactElement {
  const t = useText();
  const chosen = useSettings((settings) => settings.theme);
  return (
    <Panel>
      <Words>{t('settings.theme')}</Words>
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
