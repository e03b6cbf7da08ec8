import { useState } from 'react';

import type { Loadable } from '@/stores/query';

/** Returns the previous result while `result` is loading, so that the screen does not flicker. */
export function useLastLoaded<Data>(result: Loadable<Data>): Loadable<Data> {
  const [lastResult, setLastResult] = useState(result);
  if (result.status === 'loading') return lastResult;
  if (result !== lastResult) setLastResult(result);
  return result;
}

/** Returns the value that `selection` had when `result`, which is read for it, was last loaded. */
export function useLoadedSelection<Value>(selection: Value, result: Loadable<unknown>): Value {
  const [lastSelection, setLastSelection] = useState(selection);
  if (result.status === 'loading') return lastSelection;
  if (selection !== lastSelection) setLastSelection(selection);
  return selection;
}
