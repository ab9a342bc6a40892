import type { ReactElement } from 'react';
import { usePoolInput } from '@/hooks/usePoolInput';
import { useText } from '@/hooks/useText';
import { isEmptySource, sourceInUse } from '@/lib/picks/pool';
import { PICK_SOURCES } from '@/lib/settings';
import { changeSettings } from '@/store/settings';
import { Chip, ChipGroup } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const WHY_EMPTY = { mine: 'daily.noMine', favorites: 'daily.noFavorites' } as const;

export function DrawFromChoices(): ReactElement {
  const t = useText();
  const input = usePoolInput();
  const chosen = sourceInUse(input);
  const empty = (['mine', 'favorites'] as const).filter((source) => isEmptySource(source, input));
  return (
    <Panel>
      <Text>{t('daily.drawFrom')}</Text>
      <ChipGroup role="radiogroup" aria-label={t('daily.drawFrom')}>
        {PICK_SOURCES.map((drawFrom) => (
          <Chip
            key={drawFrom}
            role="radio"
            label={t(`daily.${drawFrom}`)}
            chosen={drawFrom === chosen}
            disabled={empty.some((source) => source === drawFrom)}
            onPress={() => void changeSettings({ drawFrom })}
          />
        ))}
      </ChipGroup>
      {empty.map((source) => (
        <Text key={source} variant="small" tone="muted">
          {t(WHY_EMPTY[source])}
        </Text>
      ))}
    </Panel>
  );
}
