import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '@/hooks/useCardStyle';
import { useText } from '@/hooks/useText';
import { removeOwnQuote } from '@/store/ownQuotes';
import { goBack } from '../layout/Screen';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { pillOn } from './QuoteActions';

export const OWN_ACTIONS_HEIGHT = 60;
/** "Bearbeiten" still fits half of a small screen. */
const MAX_SCALE = 1.45;

type Props = { id: string; onDeleting: () => void };

export function OwnQuoteActions({ id, onDeleting }: Props): ReactElement {
  const t = useText();
  const { colors } = useCardStyle();
  const [confirming, setConfirming] = useState(false);

  async function remove(): Promise<void> {
    setConfirming(false);
    onDeleting();
    if (await removeOwnQuote(id)) goBack();
  }

  const button = (label: string, onPress: () => void): ReactElement => (
    <Touchable style={[styles.button, pillOn(colors)]} onPress={onPress}>
      <Text variant="strong" maxScale={MAX_SCALE} centered style={{ color: colors.text }}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.row}>
      {button(t('common.edit'), () => router.navigate({ pathname: '/editor', params: { id } }))}
      {button(t('common.delete'), () => setConfirming(true))}
      {confirming && (
        <Dialog
          destructive
          title={t('quote.deleteTitle')}
          message={t('quote.deleteHint')}
          confirm={{ label: t('common.delete'), onPress: () => void remove() }}
          cancel={{ label: t('common.cancel'), onPress: () => setConfirming(false) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: OWN_ACTIONS_HEIGHT,
    flexDirection: 'row',
    gap: 12,
    paddingTop: 12,
    paddingHorizontal: 16,
  },
  button: { flex: 1 },
});
