import { CommonActions, getFocusedRouteNameFromRoute, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { ItemKind } from '@/domain/records/kinds';
import { useServices } from '@/hooks/use-services';
import type { ChangeSet } from '@/services/library/changes';

import { useNavigator } from './use-navigator';
import { ITEM_ROUTES } from './use-open-item';
import { useIsWideWindow } from './use-split-pane';

/**
 * Prepares the tabs under the editor of a new item when it saves. An editor that a link opened
 * selects the tab of `kind`, and a wide window opens the item in that tab's detail pane.
 */
export function useRevealCreatedItem(kind: ItemKind): void {
  const { events } = useServices();
  const navigator = useNavigator();
  const isOpenedByLink = useRoute().path !== undefined;
  const isWideWindow = useIsWideWindow();

  const revealItem = useEffectEvent(({ origin, records }: ChangeSet) => {
    const [id] = records[kind]?.keys() ?? [];
    const tabsRoute = navigator.getState().routes.at(-2);
    if (origin !== 'owner' || !id || !navigator.isFocused() || tabsRoute?.name !== 'Tabs') return;

    const { tab, detail } = ITEM_ROUTES[kind];
    const isTabSelected = (getFocusedRouteNameFromRoute(tabsRoute) ?? 'DaysTab') === tab;
    if (!isOpenedByLink && !(isWideWindow && isTabSelected)) return;

    // `navigate` would remove the editor, whose leave guard still reports unsaved edits.
    const params = isWideWindow ? { screen: detail, params: { id }, initial: false } : undefined;
    navigator.dispatch({
      ...CommonActions.replaceParams({ screen: tab, params }),
      source: tabsRoute.key,
    });
  });

  useEffect(() => events.on('changed', (changes) => revealItem(changes)), [events]);
}
