import type { ReactElement } from 'react';
import { useQuote } from '@/hooks/useQuote';
import { useText } from '@/hooks/useText';
import type { HiddenRef } from '@/lib/db/hidden';
import { authorOfRef } from '@/lib/picks/pool';
import { unhide } from '@/store/hidden';
import { useSettings } from '@/store/settings';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** A hidden quote or author, with the way to bring it back. */
export function HiddenRow({ hiddenRef }: { hiddenRef: HiddenRef }): ReactElement {
  const t = useText();
  const names = useSettings(({ pack }) => pack.authors);
  const quote = useQuote(hiddenRef);
  const author = authorOfRef(hiddenRef);
  return (
    <Panel testID="hidden-row">
      <Text variant="listQuote">
        {author
          ? t('hidden.allBy', { author: names[author] ?? author })
          : (quote?.text ?? t('quote.deleted'))}
      </Text>
      {quote && (
        <Text variant="author" tone="muted">
          {quote.author}
        </Text>
      )}
      <Button kind="plain" label={t('hidden.bringBack')} onPress={() => void unhide(hiddenRef)} />
    </Panel>
  );
}
