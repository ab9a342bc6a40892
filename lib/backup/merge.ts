import { byDate, type DayPick, type Showing } from '../picks/types';
import type { DatedQuote, History } from './types';

/**
 * Both sides' quotes, each in its newer edit, or null if the phone has them all. Each side keeps
 * its order, and the two interleave by when their quotes were written.
 */
export function mergeOwnQuotes(phone: DatedQuote[], file: DatedQuote[]): DatedQuote[] | null {
  const onPhone = new Map(phone.map((quote) => [quote.id, quote]));
  const winners = file.filter(
    ({ id, updatedAt }) => updatedAt > (onPhone.get(id)?.updatedAt ?? -Infinity),
  );
  if (winners.length === 0) return null;

  const edits = new Map(winners.map((quote) => [quote.id, quote]));
  const added = winners.filter(({ id }) => !onPhone.has(id));
  const merged: DatedQuote[] = [];
  let next = 0;
  for (const quote of phone) {
    while ((added[next]?.createdAt ?? Infinity) < quote.createdAt) merged.push(added[next++]!);
    merged.push(edits.get(quote.id) ?? quote);
  }
  return merged.concat(added.slice(next));
}

const keyOf = ({ date, ref }: Showing): string => `${date} ${ref}`;

const showingsOf = ({ alsoSeen, seenDays }: History): Showing[] =>
  [...alsoSeen, ...seenDays].sort(byDate);

/**
 * Each phone numbers its cycles from 1. Moving a showing up to the cycle that the other side had
 * reached by its date lets that cycle carry on, where a lower number would start a new one.
 */
function alignCycles(history: History, other: History): History {
  const others = showingsOf(other);
  const shared = new Map(others.map((showing) => [keyOf(showing), showing.cycle]));

  function align<Item extends Showing>(showings: Item[]): Item[] {
    let passed = 0;
    return [...showings].sort(byDate).map((showing) => {
      while (passed < others.length && others[passed]!.date <= showing.date) passed++;
      const cycle = shared.get(keyOf(showing)) ?? others[passed - 1]?.cycle ?? 1;
      return cycle > showing.cycle ? { ...showing, cycle } : showing;
    });
  }
  return { seenDays: align(history.seenDays), alsoSeen: align(history.alsoSeen) };
}

/**
 * What must be written for the phone to hold both histories. The file's pick wins a date, unless
 * `mayTakeDate` refuses it; either way the loser still counts as seen.
 */
export function historyChanges(
  phone: History,
  file: History,
  mayTakeDate: (pick: DayPick) => boolean,
): History {
  const [ours, theirs] = [alignCycles(phone, file), alignCycles(file, phone)];
  const days = new Map(ours.seenDays.map((pick) => [pick.date, pick]));
  const dateless = [...ours.alsoSeen, ...theirs.alsoSeen];
  for (const pick of theirs.seenDays) {
    const before = days.get(pick.date);
    if (before?.ref === pick.ref) continue;
    if (mayTakeDate(pick)) {
      days.set(pick.date, pick);
      if (before) dateless.push(before);
    } else dateless.push(pick);
  }

  const storedDays = new Set(phone.seenDays);
  const storedCycles = new Map(phone.alsoSeen.map((showing) => [keyOf(showing), showing.cycle]));
  return {
    seenDays: [...days.values()].filter((pick) => !storedDays.has(pick)),
    alsoSeen: dateless.filter((showing) => showing.cycle > (storedCycles.get(keyOf(showing)) ?? 0)),
  };
}
