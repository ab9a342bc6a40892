import type { ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import type { SkippedRow } from '@/lib/import/types';
import type { Draft } from '@/lib/library/draft';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** A quote that will be imported, or a row that will not, with the reason. */
export function PreviewRow({ row }: { row: Draft | SkippedRow }): ReactElement {
  const t = useText();

  if ('reason' in row) {
    const fault = 'fault' in row ? t(row.fault.key, { limit: row.fault.limit }) : '';
    return (
      <Panel accessible testID="import-skipped" style={{ gap: 4 }}>
        <Text variant="strong">{t('import.line', { line: row.line })}</Text>
        <Text tone="muted" numberOfLines={2}>
          {row.text}
        </Text>
        <Text variant="small" tone={row.reason === 'heading' ? 'muted' : 'danger'}>
          {t(`import.reason.${row.reason}`, { fault })}
        </Text>
      </Panel>
    );
  }
  return (
    <Panel accessible testID="import-quote">
      <Text variant="listQuote">{row.text}</Text>
      <Text variant="author" tone="muted">
        {row.author || t('quote.me')}
      </Text>
      {row.topicId && (
        <Text variant="small" tone="gold">
          {t(`topics.${row.topicId}`)}
        </Text>
      )}
    </Panel>
  );
}
