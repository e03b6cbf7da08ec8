import { photoIdsOf } from '@/domain/records/items';
import { ITEM_KINDS, KINDS } from '@/domain/records/kinds';
import { photoPath } from '@/services/photos/paths';

/** Every record of a device by kind, and the content of each referenced photo file by id. */
export async function readSnapshot({ library, ports: { files } }) {
  const records = {};
  for (const kind of KINDS) records[kind] = await library.select(kind, 'ORDER BY id');
  const items = ITEM_KINDS.flatMap((kind) => records[kind]);
  const photoIds = items.flatMap(photoIdsOf);
  // Unreferenced photo records are local, and remain until the next launch.
  records.photo = records.photo.filter(({ id }) => photoIds.includes(id));

  const photoFiles = {};
  for (const id of photoIds) {
    if (await files.exists(photoPath(id))) {
      photoFiles[id] = Buffer.from(await files.read(photoPath(id))).toString();
    }
  }
  return { records, items, photoFiles };
}
