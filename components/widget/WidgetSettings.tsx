import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useCredits } from '@/hooks/useCredits';
import { useQuote } from '@/hooks/useQuote';
import { useRefreshState } from '@/hooks/useRefreshState';
import { useText } from '@/hooks/useText';
import { promptToAddWidget, WIDGET_STEPS } from '@/lib/widget/add';
import { widgetFace } from '@/lib/widget/face';
import { useSettings } from '@/store/settings';
import { widgetHost } from '@/widgets/host';
import { HOME_SIZES, type HomeSize } from '@/widgets/sizes';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { WidgetPreview } from './WidgetPreview';
import { WidgetStyleChoices } from './WidgetStyleChoices';

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" tone="muted" aria-live="polite">
      {children}
    </Text>
  );
}

/** The launcher's prompt where there is one, else the steps. */
function HowToAdd({ size }: { size: HomeSize }): ReactElement {
  const t = useText();
  const [canPrompt, setCanPrompt] = useState(Boolean(widgetHost.requestPin));
  if (!widgetHost.isAvailable) return <Note>{t('widget.needsApp')}</Note>;
  if (canPrompt) {
    const add = (): void => void promptToAddWidget(size).then(setCanPrompt);
    return <Button testID="widget-add" label={t('widget.add')} onPress={add} />;
  }
  return (
    <>
      <Note>{t(WIDGET_STEPS)}</Note>
      {Platform.OS === 'ios' && <Note>{t('widget.helpLockScreen')}</Note>}
    </>
  );
}

export function WidgetSettings(): ReactElement {
  const t = useText();
  const [size, setSize] = useState<HomeSize>('medium');
  const quote = useQuote(useRefreshState('daily')?.todayPick?.ref);
  const face = widgetFace(quote, useSettings(), t, useCredits());
  return (
    <Panel style={styles.panel}>
      <ChipGroup role="radiogroup" aria-label={t('widget.size')}>
        {HOME_SIZES.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={t(`widget.sizeNames.${choice}`)}
            chosen={choice === size}
            onPress={() => setSize(choice)}
          />
        ))}
      </ChipGroup>
      <WidgetPreview face={face} size={size} />
      <WidgetStyleChoices />
      <HowToAdd size={size} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 12 } });
