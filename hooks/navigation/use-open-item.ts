import type { ItemRef } from '@/domain/records/kinds';

import { useNavigator } from './use-navigator';

export const ITEM_ROUTES = {
  day: { tab: 'DaysTab', detail: 'Day', editor: 'EditDay' },
  moment: { tab: 'MomentsTab', detail: 'Moment', editor: 'EditMoment' },
  entry: { tab: 'TimelineTab', detail: 'Entry', editor: 'EditEntry' },
  goal: { tab: 'GoalsTab', detail: 'Goal', editor: 'EditGoal' },
} as const;

/** Opens an item's detail so that Back returns to the calling screen. */
export function useOpenItem() {
  const navigator = useNavigator();
  return ({ kind, id }: ItemRef) => {
    const { detail } = ITEM_ROUTES[kind];
    const { routeNames, routes, index } = navigator.getState();
    const isItemScreen = routes[index]?.name === 'Item';
    if (routeNames.includes(detail)) navigator.navigate(detail, { id });
    // On an `Item` screen, `navigate` would replace the item instead of opening another over it.
    else if (isItemScreen) navigator.push('Item', { kind, id });
    else navigator.navigate('Item', { kind, id });
  };
}
