import pLimit from 'p-limit';
import { report } from '@/lib/report';
import { showMessage } from './overlays';

const inTurn = pLimit(1);

/**
 * Runs a change, which writes first and then updates its store, after those before it. If it
 * fails, the reader is told and the screen stays as the database is. True if it was saved.
 */
export function saving(change: () => Promise<boolean | void>): Promise<boolean> {
  return inTurn(change).then(
    (saved) => saved !== false,
    (error: unknown) => {
      report(error);
      showMessage('problem.saveFailed');
      return false;
    },
  );
}
