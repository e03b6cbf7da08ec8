import { StackActions } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';

/**
 * Closes the Days tab's detail under the editor, so that Save returns to the list. A wide window
 * keeps the detail, because the list is beside it.
 */
export function useCloseDayDetail(): () => void {
  const navigator = useNavigator();
  const { width } = useWindowDimensions();
  return () => {
    const tabs = navigator.getState().routes.at(-2)?.state;
    const daysStack = tabs?.routes.find(({ name }) => name === 'DaysTab')?.state;
    if (width < SIZE.spreadFrom && daysStack?.key && daysStack.routes.length > 1) {
      navigator.dispatch({ ...StackActions.popToTop(), target: daysStack.key });
    }
  };
}
