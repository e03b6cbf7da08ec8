import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import type { ItemRef } from '@/domain/records/kinds';
import { ITEM_ROUTES } from '@/hooks/navigation/use-open-item';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { playCue } from '@/services/feedback';
import type { NotificationResponse } from '@/services/ports/notifier';
import { applyCheckInAction } from '@/services/reminders/presented';

/** Opens the item of a tapped reminder and applies its "Check in" action. */
export function useReminderTaps(): void {
  const navigation = use(NavigationContainerRefContext);
  const { notifier } = useServices().ports;
  const isOnboarded = useSetting('onboarded');
  const { t, format } = useLanguage();
  const runAction = useAction();
  const showNotice = useNotice();

  function openItem(item: ItemRef) {
    if (!navigation) return;
    const isAboveTabs = (navigation.getRootState()?.index ?? 0) > 0;
    if (isAboveTabs) {
      // The screen above the tabs may hold unsaved edits, so it stays on the stack.
      navigation.dispatch(StackActions.push('Item', item));
      return;
    }
    const { tab, detail } = ITEM_ROUTES[item.kind];
    navigation.navigate('Tabs', {
      screen: tab,
      params: { screen: detail, params: { id: item.id }, initial: false },
    });
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const { payload } = response.notification.options;
    if (!payload) return;
    openItem(payload.item);
    void runAction(async (services) => {
      const checkedDay = await applyCheckInAction(services, response);
      if (!checkedDay) return;
      playCue(services, 'check');
      showNotice({
        message: t('reminders.checkedIn', { date: format.date(checkedDay, 'heading') }),
      });
    });
  });

  useEffect(() => {
    if (isOnboarded) return notifier.onResponse((response) => handleResponse(response));
  }, [notifier, isOnboarded]);
}
