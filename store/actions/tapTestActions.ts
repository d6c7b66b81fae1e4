import { removeById } from '@/domain/arrays';
import { createId } from '@/domain/ids';

import type { ActionContext } from '../createActionContext';

export function createTapTestActions({
  getLogbook,
  getToday,
  createTimestamp,
  commitChange,
}: ActionContext) {
  return {
    addTapTest(racketId: string, frequencyHz: number): void {
      const logbook = getLogbook();
      const tapTest = {
        id: createId(),
        racketId,
        date: getToday(),
        frequencyHz,
        createdAt: createTimestamp(),
      };
      commitChange({ ...logbook, tapTests: [...logbook.tapTests, tapTest] });
    },

    deleteTapTest(tapTestId: string): void {
      const logbook = getLogbook();
      commitChange({ ...logbook, tapTests: removeById(logbook.tapTests, tapTestId) });
    },
  };
}
