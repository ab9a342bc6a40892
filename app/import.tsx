import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ImportFooter } from '@/components/import/ImportFooter';
import { PreviewRow } from '@/components/import/PreviewRow';
import { PreviewSummary } from '@/components/import/PreviewSummary';
import { SourceInput } from '@/components/import/SourceInput';
import { Screen } from '@/components/layout/Screen';
import { DiscardDialog } from '@/components/quotes/DiscardDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { useImport } from '@/hooks/useImport';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useText } from '@/hooks/useText';
import { MAX_IMPORT_MB, MAX_IMPORT_QUOTES } from '@/lib/import/types';
import { useSettings } from '@/store/settings';

export default function Import(): ReactElement {
  const t = useText();
  const language = useSettings((settings) => settings.language);
  const state = useImport();
  const { source, preview, refusal, stage, setSource } = state;
  const guard = useLeaveGuard(!source.name && source.text.trim() !== '' && stage !== 'saved');
  const limits = { megabytes: MAX_IMPORT_MB, quotes: MAX_IMPORT_QUOTES.toLocaleString(language) };

  // Leaves in an effect, so that the guard has already seen that nothing is unsaved.
  useEffect(() => {
    if (stage === 'saved') router.dismissTo('/mine');
  }, [stage]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen title={t('import.title')} back="cancel">
        <FlatList
          data={preview && [...preview.skipped, ...preview.quotes]}
          renderItem={({ item }) => <PreviewRow row={item} />}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          // On Android, clipping the header would take the focus from its field.
          removeClippedSubviews={false}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.header}>
              <SourceInput {...state} />
              {refusal && <ErrorText>{t(`import.refused.${refusal.refused}`, limits)}</ErrorText>}
              {preview && (
                <PreviewSummary
                  preview={preview}
                  onJoinLines={(joinLines) => setSource({ ...source, joinLines })}
                />
              )}
            </View>
          }
        />
        <ImportFooter {...state} />
      </Screen>
      {guard.asking && <DiscardDialog {...guard} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { gap: 12, padding: 16, paddingTop: 4 },
  header: { gap: 8 },
});
