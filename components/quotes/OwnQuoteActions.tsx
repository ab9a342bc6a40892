import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/hooks/useText';
import { removeOwnQuote } from '@/store/ownQuotes';
import { goBack } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function OwnQuoteActions({ id }: { id: string }): ReactElement {
  const t = useText();
  const [confirming, setConfirming] = useState(false);

  async function remove(): Promise<void> {
    setConfirming(false);
    if (await removeOwnQuote(id)) goBack();
  }

  return (
    <View style={styles.row}>
      <Button
        kind="plain"
        label={t('common.edit')}
        style={styles.button}
        onPress={() => router.navigate({ pathname: '/editor', params: { id } })}
      />
      <Button
        kind="danger"
        label={t('common.delete')}
        style={styles.button}
        onPress={() => setConfirming(true)}
      />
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
  row: { flexDirection: 'row', gap: 12 },
  button: { flex: 1, paddingHorizontal: 8 },
});
