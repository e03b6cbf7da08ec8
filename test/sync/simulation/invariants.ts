import { toCanonicalJson } from '@/domain/canonical-json';
import { belongsToArchive, photoIdsOf, wordsOf } from '@/domain/records/items';
import { KINDS } from '@/domain/records/kinds';
import { getParentId } from '@/domain/sync/change';

function indexRecords({ records }) {
  return new Map(
    KINDS.flatMap((kind) => records[kind].map((record) => [`${kind} ${record.id}`, record])),
  );
}

function findDivergentKeys(maps) {
  const keys = new Set(maps.flatMap((map) => [...map.keys()]));
  return [...keys].filter(
    (key) => new Set(maps.map((map) => toCanonicalJson(map.get(key)))).size > 1,
  );
}

/** Records that are absent although neither they nor their item were erased. */
function findLostRecords(records, { lastPlacements, lastErasures }) {
  const erasedIds = new Set([...lastErasures.keys()].map((key) => key.split(' ')[1]));
  return [...lastPlacements]
    .filter(([key, { stamp }]) => !records.has(key) && stamp > (lastErasures.get(key) ?? ''))
    .filter(([key]) => !erasedIds.has(getParentId(...key.split(' '))))
    .map(([key]) => key);
}

/** Returns the violations of each invariant that does not hold, by the invariant's name. */
export function findViolations(snapshots, history) {
  const [{ items, photoFiles }] = snapshots;
  const records = indexRecords(snapshots[0]);
  const texts = new Set(items.map(wordsOf));
  const { writtenTexts, discardedTexts, lastPlacements, lastErasures } = history;

  const violations = {
    divergentRecords: findDivergentKeys(snapshots.map(indexRecords)),
    divergentPhotos: findDivergentKeys(
      snapshots.map((snapshot) => new Map(Object.entries(snapshot.photoFiles))),
    ),
    resurrectedRecords: [...lastErasures]
      .filter(([key, stamp]) => records.has(key) && stamp > (lastPlacements.get(key)?.stamp ?? ''))
      .map(([key]) => key),
    unarchivedItems: [...records]
      .filter(([key, record]) => lastPlacements.get(key)?.isArchived && !belongsToArchive(record))
      .map(([key]) => key),
    lostTexts: [...writtenTexts].filter((text) => !discardedTexts.has(text) && !texts.has(text)),
    lostPhotos: items
      .filter((item) => !discardedTexts.has(wordsOf(item)))
      .flatMap(photoIdsOf)
      .filter((id) => photoFiles[id] !== `photo ${id}` || !records.has(`photo ${id}`)),
    lostRecords: findLostRecords(records, history),
  };
  return Object.fromEntries(Object.entries(violations).filter(([, keys]) => keys.length > 0));
}
