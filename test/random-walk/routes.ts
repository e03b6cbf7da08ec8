import { LINKS } from '@/app/links';

const PARAMETER = /:[^/]+/g;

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
