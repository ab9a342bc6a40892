import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackupHint } from '@/components/backup/BackupHint';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { useOwnQuotes } from '@/store/ownQuotes';
import { changeSettings, useSettings } from '@/store/settings';

const openImport = (): void => router.navigate('/import');

export default function Mine(): ReactElement {
  const t = useText();
  const { button, onButton } = usePalette();
  const ownQuotes = useOwnQuotes();
  const included = useSettings((settings) => settings.includeUserQuotes);

  return (
    <Screen
      inTabs
      title={t('mine.title')}
      action={
        <View style={styles.actions}>
          <IconButton
            testID="import-open"
            icon="import"
            label={t('import.title')}
            onPress={openImport}
          />
          <IconButton
            testID="editor-open"
            icon="plus"
            label={t('mine.add')}
            color={onButton}
            style={{ backgroundColor: button, borderRadius: 22 }}
            onPress={() => router.navigate('/editor')}
          />
        </View>
      }
    >
      <BackupHint />
      <QuoteList
        keys={[...ownQuotes.keys()]}
        ListHeaderComponent={
          <Row label={t('mine.include')}>
            <Toggle
              label={t('mine.include')}
              on={included}
              onChange={(includeUserQuotes) => void changeSettings({ includeUserQuotes })}
            />
          </Row>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState icon="feather" message={t('mine.empty')} />
            <Button kind="plain" label={t('import.title')} onPress={openImport} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  empty: { flexGrow: 1 },
});
