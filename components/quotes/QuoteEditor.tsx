import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useDraft } from '@/hooks/useDraft';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useText } from '@/hooks/useText';
import { DRAFT_LIMITS } from '@/lib/library/draft';
import type { OwnQuote } from '@/lib/library/quotes';
import { Screen, ScrollBody } from '../layout/Screen';
import { TopicOffNote } from '../steering/TopicOffNote';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { DiscardDialog } from './DiscardDialog';
import { DraftField } from './DraftField';
import { TopicChips } from './TopicChips';

export function QuoteEditor({ existing }: { existing?: OwnQuote }): ReactElement {
  const t = useText();
  const { draft, faults, lengths, isList, unsaved, stage, edit, save, moveToImport } =
    useDraft(existing);
  const guard = useLeaveGuard(unsaved);

  // Leaves in an effect, so that the guard has already seen that nothing is unsaved.
  useEffect(() => {
    if (stage === 'saved') router.dismissTo('/mine');
    if (stage === 'movedToImport') router.replace('/import');
  }, [stage]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        title={t(existing ? 'editor.editTitle' : 'editor.newTitle')}
        back="cancel"
        action={
          <Button
            testID="editor-save"
            label={t('common.save')}
            maxScale={1.15}
            style={styles.save}
            onPress={() => void save()}
          />
        }
      >
        <ScrollBody>
          <DraftField
            multiline
            autoFocus={!existing}
            testID="editor-text"
            label={t('editor.text')}
            value={draft.text}
            fault={faults.text}
            length={lengths.text}
            limit={DRAFT_LIMITS.text.max}
            onChangeText={(text) => edit({ text })}
          />
          {isList && !existing && (
            <Row
              icon="import"
              label={t('editor.openImport')}
              detail={t('editor.listHint')}
              onPress={moveToImport}
            />
          )}
          <DraftField
            autoCapitalize="words"
            label={t('editor.author')}
            placeholder={t('quote.me')}
            value={draft.author}
            fault={faults.author}
            length={lengths.author}
            limit={DRAFT_LIMITS.author.max}
            onChangeText={(author) => edit({ author })}
          />
          <Text variant="small" tone="muted">
            {t('editor.topic')}
          </Text>
          <TopicOffNote topicId={draft.topicId} />
          <TopicChips
            chosen={[draft.topicId]}
            onPress={(id) => edit({ topicId: id === draft.topicId ? null : id })}
          />
        </ScrollBody>
      </Screen>
      {guard.asking && <DiscardDialog {...guard} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  save: { minHeight: 44, paddingHorizontal: 16 },
});
