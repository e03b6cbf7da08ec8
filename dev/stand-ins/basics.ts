import type { Ports } from '@/services/ports';

/** The ports that other stand-ins are built on. */
export type Basics = Pick<
  Ports,
  'clock' | 'device' | 'files' | 'keyValue' | 'lifecycle' | 'speaker'
>;
