import { sumSequences, type SequenceSums, type Stamped } from '@/domain/records/history';
import { checkInId } from '@/domain/records/ids';

import { decodeTombstone, selectValues, type Reader, type TombstoneRow } from './reader';

/** The edits that this device has seen to the check-ins of a Goal, undone ones included. */
export async function readCheckInsSeen(reader: Reader, goalId: string): Promise<SequenceSums> {
  const checkIns = await selectValues<Stamped>(
    reader,
    `json_object('updatedAt', updatedAt, 'updatedBy', updatedBy, 'history', json(history))`,
    'check_ins WHERE goalId = ?',
    [goalId],
  );
  const tombstoneRows = await reader.all<TombstoneRow>(
    "SELECT id, updatedAt, updatedBy, details FROM tombstones WHERE kind = 'checkIn' AND id GLOB ?",
    [checkInId(goalId, '????-??-??')],
  );
  return sumSequences([...checkIns, ...tombstoneRows.map(decodeTombstone)]);
}
