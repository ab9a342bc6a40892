import { create } from 'zustand';
import { transaction } from '@/lib/db/connection';
import { deleteOwnQuote, writeOwnQuote } from '@/lib/db/ownQuotes';
import type { Draft } from '@/lib/library/draft';
import { ownRef, type OwnQuote, type OwnQuotes } from '@/lib/library/quotes';
import { forgetFavorite } from './favorites';
import { save } from './save';

/** Newest first. */
export const useOwnQuotes = create<OwnQuotes>(() => new Map());

/** Adds or edits. The caller chooses the id, so saving twice still makes one quote. */
export function saveOwnQuote(id: string, { text, author, topicId }: Draft): Promise<boolean> {
  return save(async () => {
    const quote: OwnQuote = { id, text, author: author || null, topicId };
    await transaction((db) => writeOwnQuote(db, quote, Date.now()));
    const before = useOwnQuotes.getState();
    const ref = ownRef(id);
    useOwnQuotes.setState(
      before.has(ref) ? new Map(before).set(ref, quote) : new Map([[ref, quote], ...before]),
      true,
    );
  });
}

export function removeOwnQuote(id: string): Promise<boolean> {
  return save(async () => {
    await transaction((db) => deleteOwnQuote(db, id));
    const quotes = new Map(useOwnQuotes.getState());
    quotes.delete(ownRef(id));
    useOwnQuotes.setState(quotes, true);
    forgetFavorite(ownRef(id));
  });
}
