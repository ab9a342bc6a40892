import type { LedgerEntry } from '../db/ledger';
import type { Notice } from './types';

/** Longer than any change of zone can bring a wall-clock time round again. */
const REMEMBER_MS = 3 * 86_400_000;

/**
 * The recent notifications that have gone out. One that left the pending list before its time
 * did so before the clock was set back, unless the whole list is gone, which is a loss.
 */
export function findDelivered(
  ledger: LedgerEntry[],
  pending: Notice[],
  instant: number,
): LedgerEntry[] {
  const pendingIds = new Set(pending.map(({ id }) => id));
  return ledger
    .filter(({ id, dueAt }) => !pendingIds.has(id) && Math.abs(instant - dueAt) < REMEMBER_MS)
    .filter(({ delivered, dueAt }) => delivered || dueAt <= instant || pending.length > 0)
    .map((entry) => ({ ...entry, delivered: true }));
}
