import { useState, type ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import type { HiddenRef } from '@/lib/db/hidden';
import { LIBRARY, type Quote } from '@/lib/library/quotes';
import { authorRef, isHidden } from '@/lib/picks/pool';
import { hide, useHidden } from '@/store/hidden';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

type Props = { quote: Quote; color: string };

/** For a library quote. It is disabled, not removed, once hidden, so that no control moves. */
export function NotForMeButton({ quote, color }: Props): ReactElement | null {
  const t = useText();
  const alreadyHidden = useHidden((hidden) => isHidden(quote.ref, hidden));
  const [asking, setAsking] = useState(false);
  const entry = LIBRARY.get(quote.ref);
  if (!entry) return null;

  function choose(ref: HiddenRef): void {
    setAsking(false);
    void hide(ref);
  }

  return (
    <>
      <IconButton
        icon="eye-off-outline"
        label={t('hidden.notForMe')}
        color={color}
        disabled={alreadyHidden}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('hidden.notForMe')}
          message={t('hidden.hint')}
          confirm={{ label: t('hidden.hideQuote'), onPress: () => choose(quote.ref) }}
          alternative={{
            label: t('hidden.hideAuthor', { author: quote.author }),
            onPress: () => choose(authorRef(entry.author)),
          }}
          cancel={{ label: t('common.cancel'), onPress: () => setAsking(false) }}
        />
      )}
    </>
  );
}
