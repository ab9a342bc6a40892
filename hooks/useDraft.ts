import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { findFaults, tidyDraft, type Draft, type DraftFaults } from '@/lib/library/draft';
import type { OwnQuote } from '@/lib/library/quotes';
import { saveOwnQuote } from '@/store/ownQuotes';

type DraftState = {
  draft: Draft;
  faults: DraftFaults;
  unsaved: boolean;
  saved: boolean;
  edit: (change: Partial<Draft>) => void;
  save: () => Promise<void>;
};

export function useDraft(existing: OwnQuote | undefined): DraftState {
  const [{ id, ...initial }] = useState(() => ({
    id: existing?.id ?? randomUUID(),
    text: existing?.text ?? '',
    author: existing?.author ?? '',
    topicId: existing?.topicId ?? null,
  }));
  const [draft, setDraft] = useState<Draft>(initial);
  const [stage, setStage] = useState<'writing' | 'refused' | 'saved'>('writing');
  const tidied = tidyDraft(draft);
  const faults = findFaults(tidied);
  const changed =
    tidied.text !== initial.text ||
    tidied.author !== initial.author ||
    tidied.topicId !== initial.topicId;
  // Too few characters is no fault until the reader tries to save.
  const stillWriting = stage === 'writing' && faults.text?.key === 'editor.tooShort';

  return {
    draft,
    faults: stillWriting ? { author: faults.author } : faults,
    unsaved: changed && stage !== 'saved',
    saved: stage === 'saved',
    edit: (change) => setDraft((before) => ({ ...before, ...change })),
    async save() {
      if (faults.text || faults.author) setStage('refused');
      else if (await saveOwnQuote(id, tidied)) setStage('saved');
    },
  };
}
