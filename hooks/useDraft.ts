import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  countCharacters,
  findFaults,
  looksLikeList,
  tidyDraft,
  type Draft,
  type DraftFaults,
} from '@/lib/library/draft';
import type { OwnQuote } from '@/lib/library/quotes';
import { pastedList } from '@/store/importQuotes';
import { saveOwnQuote } from '@/store/ownQuotes';

type DraftState = {
  draft: Draft;
  faults: DraftFaults;
  lengths: { text?: number; author?: number };
  isList: boolean;
  unsaved: boolean;
  stage: 'writing' | 'refused' | 'saved' | 'movedToImport';
  edit: (change: Partial<Draft>) => void;
  save: () => Promise<void>;
  moveToImport: () => void;
};

export function useDraft(existing: OwnQuote | undefined): DraftState {
  const [{ id, ...initial }] = useState(() => ({
    id: existing?.id ?? randomUUID(),
    text: existing?.text ?? '',
    author: existing?.author ?? '',
    topicId: existing?.topicId ?? null,
  }));
  const [draft, setDraft] = useState<Draft>(initial);
  const [stage, setStage] = useState<DraftState['stage']>('writing');
  const tidied = tidyDraft(draft);
  const faults = findFaults(tidied);
  const stored = tidyDraft(initial);
  const changed =
    tidied.text !== stored.text ||
    tidied.author !== stored.author ||
    tidied.topicId !== stored.topicId;
  // Too few characters is no fault until the reader tries to save.
  const stillWriting = stage === 'writing' && faults.text?.key === 'editor.tooShort';

  return {
    draft,
    faults: stillWriting ? { author: faults.author } : faults,
    lengths: { text: countCharacters(tidied, 'text'), author: countCharacters(tidied, 'author') },
    isList: looksLikeList(tidied, faults),
    unsaved: changed && (stage === 'writing' || stage === 'refused'),
    stage,
    edit: (change) => setDraft((before) => ({ ...before, ...change })),
    async save() {
      if (faults.text || faults.author) setStage('refused');
      else if (await saveOwnQuote(id, tidied)) setStage('saved');
    },
    moveToImport() {
      pastedList.setState(draft.text);
      setStage('movedToImport');
    },
  };
}
