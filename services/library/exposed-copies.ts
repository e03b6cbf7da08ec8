import type { Item, ItemKind } from '@/domain/records/kinds';

import type { Reader } from './reader';
import { BELONGS_TO_ARCHIVE, TABLES } from './tables';

/** The conflict copies that are outside Archive Lock while their original is behind it. */
export function selectExposedCopies(reader: Reader, kind: ItemKind): Promise<Item[]> {
  return reader.select(
    kind,
    `AS copy WHERE copyOf IS NOT NULL AND trashedFrom = 'active' AND (
       EXISTS (SELECT 1 FROM ${TABLES[kind]} WHERE id = copy.copyOf AND ${BELONGS_TO_ARCHIVE})
       OR EXISTS (SELECT 1 FROM tombstones
         WHERE kind = '${kind}' AND id = copy.copyOf AND details ->> 'wasArchived'))`,
  );
}
