import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/hooks/useText';
import type { ImportPreview } from '@/lib/import/types';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

type Props = { preview: ImportPreview; onJoinLines: (joinLines: boolean) => void };

export function PreviewSummary({ preview, onJoinLines }: Props): ReactElement {
  const t = useText();
  const { quotes, duplicates, skipped, unknownTopics, unusedColumns, joinLines } = preview;
  const notes = [
    duplicates > 0 && t('import.duplicates', { count: duplicates }),
    skipped.length > 0 && t('import.skipped', { count: skipped.length }),
    unknownTopics > 0 && t('import.unknownTopics', { count: unknownTopics }),
    unusedColumns.length > 0 && t('import.unusedColumns', { names: unusedColumns.join(', ') }),
  ].filter((note) => note !== false);
  return (
    <>
      <View style={styles.summary}>
        <Text role="heading" aria-level={2} variant="heading">
          {quotes.length > 0 ? t('import.found', { count: quotes.length }) : t('import.none')}
        </Text>
        {notes.map((note) => (
          <Text key={note} variant="small" tone="muted">
            {note}
          </Text>
        ))}
      </View>
      {joinLines !== undefined && (
        <Row label={t('import.joinLines')}>
          <Toggle label={t('import.joinLines')} on={joinLines} onChange={onJoinLines} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: 4, marginTop: 8 } });
