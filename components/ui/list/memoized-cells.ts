/**
 * Otherwise `FlatList` renders every mounted cell whenever a scroll mounts another. Spread it,
 * because React Native's TypeScript types omit this prop.
 */
export const MEMOIZED_CELL_PROPS = { strictMode: true };
