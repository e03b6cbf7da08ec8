import { DAY_MS } from '@/constants/time';
import { toCanonicalJson } from '@/domain/canonical-json';
import { pickFieldGroup } from '@/domain/records/field-groups';
import {
  EDIT_SOURCES,
  getStamp,
  hasSeenEdit,
  hasSeenVersion,
  isSameStamp,
  type Stamped,
} from '@/domain/records/history';

/** More than a wrong time zone can explain. */
const MAX_CLOCK_SKEW_MS = 2 * DAY_MS;

/** Omits each version all of whose edits another version includes, along with further ones. */
export function omitAncestors<Value extends Stamped>(versions: readonly Value[]): Value[] {
  return versions.filter(
    (version) =>
      !versions.some((other) => hasSeenVersion(other, version) && !hasSeenVersion(version, other)),
  );
}

function isReplaced(version: Stamped, group: string, versions: readonly Stamped[]): boolean {
  const stamp = getStamp(version, group);
  return versions.some(
    (other) => hasSeenEdit(other, stamp) && !isSameStamp(getStamp(other, group), stamp),
  );
}

/** Orders by source, then by time. The rest only makes every device choose the same. */
function getSortKey(version: Stamped, group: string, now: number): string {
  const { source, at, writer, sequence } = getStamp(version, group);
  const isTimePlausible = Date.parse(at) <= now + MAX_CLOCK_SKEW_MS;
  const values = toCanonicalJson(pickFieldGroup({ ...version }, group));
  const priority = EDIT_SOURCES.indexOf(source);
  return [priority, Number(isTimePlausible), at, writer, sequence, values].join(' ');
}

/**
 * The versions whose last edit to `group` no other version has replaced, the winner first. An edit
 * dated after `now` came from a wrong clock, and loses to one that did not.
 */
export function rankEdits<Value extends Stamped>(
  versions: readonly Value[],
  group: string,
  now: number,
): [Value, ...Value[]] {
  const concurrent = versions.filter((version) => !isReplaced(version, group, versions));
  // None remains when two devices resolved one conflict differently. They agree if both ignore `now`.
  const [candidates, comparedAt] = concurrent.length > 0 ? [concurrent, now] : [versions, Infinity];
  return candidates
    .map((version) => ({ version, key: getSortKey(version, group, comparedAt) }))
    .sort((a, b) => (a.key < b.key ? 1 : -1))
    .map(({ version }) => version) as [Value, ...Value[]];
}
