import pLimit from 'p-limit';
import { refresh } from '@/lib/refresh';
import { report } from '@/lib/report';
import { showMessage } from './overlays';

const inTurn = pLimit(1);

/**
 * Runs a change after those before it, then asks for a refresh. A change writes first and updates
 * its store second, so if it fails the screen stays as the database is, and the reader is told.
 * It returns false to refuse. The result is true if it was saved.
 */
export async function save(change: () => Promise<boolean | void>): Promise<boolean> {
  try {
    if ((await inTurn(change)) === false) return false;
  } catch (error) {
    report(error);
    showMessage('problem.saveFailed');
    return false;
  }
  void refresh();
  return true;
}
