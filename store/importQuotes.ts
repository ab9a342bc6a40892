import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { writeDatedQuotes } from '@/lib/db/backup';
import { transaction } from '@/lib/db/connection';
import type { Draft } from '@/lib/library/draft';
import { byOwnRef } from '@/lib/library/quotes';
import { showMessage } from './overlays';
import { useOwnQuotes } from './ownQuotes';
import { save } from './save';

/** A list that was pasted into the editor, on its way to Import. Too long and private for a URL. */
export const pastedList = createStore(() => '');

/** Adds them in one write. They come to the top of My quotes, in this order. */
export function importQuotes(drafts: Draft[]): Promise<boolean> {
  return save(async () => {
    const quotes = drafts.map((draft) => ({
      ...draft,
      id: randomUUID(),
      author: draft.author || null,
    }));
    const dates = { createdAt: Date.now(), updatedAt: Date.now() };
    const oldestFirst = quotes.map((quote) => ({ ...quote, ...dates })).reverse();
    await transaction((db) => writeDatedQuotes(db, oldestFirst));
    useOwnQuotes.setState(new Map([...byOwnRef(quotes), ...useOwnQuotes.getState()]), true);
    showMessage('import.done');
  });
}
