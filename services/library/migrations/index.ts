import { VERSION_1 } from './version-1';
import { VERSION_2 } from './version-2';

/** The nth script gives the tables of version n. A released script never changes. */
export const MIGRATIONS: readonly string[] = [VERSION_1, VERSION_2];
