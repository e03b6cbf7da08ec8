import { VERSION_1 } from './version-1';

/** The nth script brings `user_version` to n. A released script never changes. */
export const MIGRATIONS: readonly string[] = [VERSION_1];
