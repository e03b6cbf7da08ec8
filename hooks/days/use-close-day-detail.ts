import { StackActions } from '@react-navigation/native';

import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useIsWideWindow } from '@/hooks/navigation/use-split-pane';

/**
 * Closes the Days tab's detail under the editor, so that Save returns to the list. A wide window
 * keeps the detail, because the list is beside it.
 */
export function useCloseDayDetail(): () => void {
  const navigator = useNavigator();
  const isWideWindow = useIsWideWindow();
  return () => {
    const tabs = navigator.getState().routes.at(-2)?.state;
    const daysStack = tabs?.routes.find(({ name }) => name === 'DaysTab')?.state;
    if (!isWideWindow && daysStack?.key && daysStack.routes.length > 1) {
      navigator.dispatch({ ...StackActions.popToTop(), target: daysStack.key });
    }
  };
}
