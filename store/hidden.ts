import { create } from 'zustand';
import { transaction } from '@/lib/db/connection';
import {
  deleteHidden,
  insertHidden,
  readHidden,
  type Hidden,
  type HiddenRef,
} from '@/lib/db/hidden';
import { overridePicks } from '@/lib/db/picks';
import { isHidden } from '@/lib/picks/pool';
import type { DayPick } from '@/lib/picks/types';
import { refreshState } from '@/lib/refresh';
import { showMessage } from './overlays';
import { save } from './save';

export const useHidden = create<Hidden>(() => new Set());

/** `formerPick` gets its day back, as an undo needs. */
export function unhide(ref: HiddenRef, formerPick?: DayPick): Promise<boolean> {
  return save(async () => {
    const hidden = await transaction(async (db) => {
      await deleteHidden(db, ref);
      if (formerPick) await overridePicks(db, [formerPick], Date.now());
      return readHidden(db);
    });
    useHidden.setState(hidden, true);
  });
}

/** Takes a library quote or an author out of the daily pick, today's included. */
export function hide(ref: HiddenRef): Promise<boolean> {
  return save(async () => {
    const pick = refreshState.getState().daily?.todayPick;
    const hidden = await transaction(async (db) => {
      await insertHidden(db, ref, Date.now());
      return readHidden(db);
    });
    useHidden.setState(hidden, true);
    const formerPick = pick && isHidden(pick.ref, hidden) ? pick : undefined;
    showMessage('hidden.done', () => void unhide(ref, formerPick));
  });
}
