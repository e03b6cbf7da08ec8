import { useState } from 'react';

import type { Loadable } from '@/stores/query';

/** Returns the previous result while `result` is loading, so that the screen does not flicker. */
export function useLastLoaded<Data>(result: Loadable<Data>): Loadable<Data> {
  const [lastResult, setLastResult] = useState(result);
  if (result.status === 'loading') return lastResult;
  if (result !== lastResult) setLastResult(result);
  return result;
}
