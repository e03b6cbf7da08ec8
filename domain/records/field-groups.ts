/** Each group has its own stamp, so merging a change to one group never reverts another. */
export type FieldGroup = 'position' | 'state' | 'content' | 'details';

const GROUP_FIELDS: Record<Exclude<FieldGroup, 'details'>, readonly string[]> = {
  position: ['id', 'updatedAt', 'updatedBy', 'pinned', 'sortIndex'],
  state: ['state', 'trashedAt', 'trashedFrom', 'stateAt', 'stateBy'],
  content: ['title', 'note', 'text', 'coverImageId', 'photoIds', 'contentSeen'],
};

const GROUP_BY_FIELD = new Map(
  Object.entries(GROUP_FIELDS).flatMap(([group, names]) => names.map((name) => [name, group])),
);

/** Every unlisted field is in `details`, including fields from a newer app version. */
export function pickFieldGroup(item: object, group: FieldGroup): object {
  return Object.fromEntries(
    Object.entries(item).filter(([name]) => (GROUP_BY_FIELD.get(name) ?? 'details') === group),
  );
}
