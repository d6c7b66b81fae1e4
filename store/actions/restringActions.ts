import { findById, updateById } from '@/domain/arrays';
import { addRestring, deleteRestring, updateRestring } from '@/domain/changes/restringChanges';
import type { RestringFormOutput } from '@/domain/forms/restringForm';
import { createId } from '@/domain/ids';
import type { Logbook } from '@/domain/logbook';
import type { Restring } from '@/domain/schemas';

import type { ActionContext } from '../createActionContext';

function setMinTension(logbook: Logbook, racketId: string, minTensionLbs?: number): Logbook {
  if (minTensionLbs === undefined) return logbook;
  return { ...logbook, rackets: updateById(logbook.rackets, racketId, { minTensionLbs }) };
}

export function createRestringActions({
  getLogbook,
  createTimestamp,
  commitChange,
}: ActionContext) {
  function changeRestring(
    restringId: string,
    change: (logbook: Logbook, restring: Restring) => Logbook,
  ): void {
    const restring = findById(getLogbook().restrings, restringId);
    if (restring) commitChange(change(getLogbook(), restring), [restring.racketId]);
  }

  return {
    addRestring(racketId: string, { stringing, minTensionLbs }: RestringFormOutput): void {
      const restring = { id: createId(), racketId, ...stringing, createdAt: createTimestamp() };
      commitChange(setMinTension(addRestring(getLogbook(), restring), racketId, minTensionLbs), [
        racketId,
      ]);
    },

    updateRestring(restringId: string, { stringing, minTensionLbs }: RestringFormOutput): void {
      changeRestring(restringId, (logbook, restring) =>
        setMinTension(
          updateRestring(logbook, restring, stringing),
          restring.racketId,
          minTensionLbs,
        ),
      );
    },

    deleteRestring(restringId: string): void {
      changeRestring(restringId, deleteRestring);
    },

    /** An undefined `brokeOn` undoes the break. */
    setBreakDate(restringId: string, brokeOn: string | undefined): void {
      changeRestring(restringId, (logbook, restring) =>
        updateRestring(logbook, restring, { brokeOn }),
      );
    },
  };
}
