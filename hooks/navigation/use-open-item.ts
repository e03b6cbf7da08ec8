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
    if (navigator.getState().routeNames.includes(detail)) navigator.navigate(detail, { id });
    else navigator.navigate('Item', { kind, id });
  };
}
