import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useRefreshState } from '@/hooks/useRefreshState';
import { useText } from '@/hooks/useText';
import { useVisiting } from '@/hooks/useVisiting';
import { promptToAddWidget, WIDGET_STEPS } from '@/lib/widget/add';
import { changeSettings, useSettings } from '@/store/settings';
import { updateWidgetOffer } from '@/store/widgetOffer';
import { widgetHost } from '@/widgets/host';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { usePanelStyle } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const dismiss = (): void => void changeSettings({ widgetOfferDismissed: true });

/** On its own surface, so that it reads on any card style. */
function OfferLine(): ReactElement {
  const t = useText();
  const { gold } = usePalette();
  const [showsSteps, setShowsSteps] = useState(false);
  const add = async (): Promise<void> => setShowsSteps(!(await promptToAddWidget('medium')));
  return (
    <View testID="widget-offer" style={[usePanelStyle(), styles.line]}>
      <Touchable style={styles.offer} onPress={() => void add()}>
        <Icon name="widgets-outline" size={20} color={gold} />
        <Text variant="small" maxScale={1.15} style={styles.words}>
          {t('widget.offer')}
        </Text>
      </Touchable>
      <IconButton icon="close" label={t('widget.offerDismiss')} onPress={dismiss} />
      {showsSteps && (
        <Dialog
          title={t('widget.add')}
          message={t(WIDGET_STEPS)}
          confirm={{ label: t('widget.done'), onPress: dismiss }}
          cancel={{ label: t('common.back'), onPress: () => setShowsSteps(false) }}
        />
      )}
    </View>
  );
}

/** Today's one mention of the widget. */
export function WidgetOffer(): ReactElement | null {
  const today = useRefreshState('daily')?.today;
  const placed = useRefreshState('widgetPlaced');
  const visiting = useVisiting();
  const isDue = useSettings(
    ({ widgetOfferDate, widgetOfferDismissed }) =>
      widgetOfferDate === today && !widgetOfferDismissed,
  );

  useEffect(() => {
    if (widgetHost.isAvailable && visiting && today && placed !== null)
      void updateWidgetOffer(today, placed);
  }, [visiting, today, placed]);

  return widgetHost.isAvailable && isDue && !placed ? <OfferLine /> : null;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    marginHorizontal: 16,
    marginBottom: 4,
    paddingRight: 2,
    borderRadius: 24,
  },
  offer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 14 },
  words: { flex: 1 },
});
