import { LINKS } from '@/app/links';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';

const PARAMETER = /:(\w+)[^/]*/g;
/** The id to open, by the first segment of a path. */
const IDS = {
  moments: 'private-moment',
  entries: 'private-entry',
  goals: 'private-goal',
  timeline: DEFAULT_TIMELINE_ID,
};

function listPatterns(screens): string[] {
  return Object.values(screens).flatMap((route: { screens?; path? }) =>
    route.screens ? listPatterns(route.screens) : `/${route.path ?? route}`,
  );
}

const ROUTE_PATTERNS = listPatterns(LINKS.config.screens);

/** A literal pattern takes precedence: `/days/new` is not `/days/:id`. */
function findPattern(path: string): string {
  if (ROUTE_PATTERNS.includes(path)) return path;
  return (
    ROUTE_PATTERNS.find((pattern) => path.match(`^${pattern.replace(PARAMETER, '[^/]+')}$`)) ?? '/*'
  );
}

export function listUnvisitedRoutes(visitedPaths: Iterable<string>): string[] {
  const visitedPatterns = [...visitedPaths].map(findPattern);
  return ROUTE_PATTERNS.filter((pattern) => !visitedPatterns.includes(pattern));
}

export function buildRoutePath(pattern: string): string {
  const id = IDS[pattern.split('/')[1]] ?? 'private-day';
  const values = { id, kind: 'day', day: '2027-01-07', index: '0' };
  return pattern.replace(PARAMETER, (_match, name) => values[name]);
}
