import { create } from 'zustand';
import { transaction } from '@/lib/db/connection';
import { deleteOwnQuote, writeOwnQuote } from '@/lib/db/ownQuotes';
import type { Draft } from '@/lib/library/draft';
import { ownRef, type OwnQuote, type OwnQuotes } from '@/lib/library/quotes';
import { refresh } from '@/lib/refresh';
import { forgetFavorite } from './favorites';
import { saving } from './saving';

/** Newest first. */
export const useOwnQuotes = create<OwnQuotes>(() => new Map());

/** Adds or edits. The caller chooses the id, so saving twice still makes one quote. */
export function saveOwnQuote(id: string, { text, author, topicId }: Draft): Promise<boolean> {
  return saving(async () => {
    const quote: OwnQuote = { id, text, author: author || null, topicId };
    await transaction((db) => writeOwnQuote(db, quote, Date.now()));
    const before = useOwnQuotes.getState();
    const ref = ownRef(id);
    useOwnQuotes.setState(
      before.has(ref) ? new Map(before).set(ref, quote) : new Map([[ref, quote], ...before]),
      true,
    );
    void refresh();
  });
}

export function removeOwnQuote(id: string): Promise<boolean> {
  return saving(async () => {
    await transaction((db) => deleteOwnQuote(db, id));
    const quotes = new Map(useOwnQuotes.getState());
    quotes.delete(ownRef(id));
    useOwnQuotes.setState(quotes, true);
    forgetFavorite(ownRef(id));
    void refresh();
  });
}
