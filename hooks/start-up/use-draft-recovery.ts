import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { useOpenDraft } from '@/hooks/timeline/use-open-draft';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { readDrafts, recoverDrafts } from '@/services/timeline/drafts';
import { noticeStore } from '@/stores/notice-store';

/** After launch, offers to continue the entry that was being edited when the app was killed. */
export function useDraftRecovery(): void {
  const { t } = useLanguage();
  const services = useServices();
  const navigationContainer = use(NavigationContainerRefContext);
  const openDraft = useOpenDraft();

  function isEditorOpen() {
    const routeName = navigationContainer?.getCurrentRoute()?.name;
    return routeName === 'NewEntry' || routeName === 'EditEntry';
  }

  const offerDraft = useEffectEvent((draftKey: string) => {
    if (isEditorOpen()) return;
    const { show, dismiss } = noticeStore(services).getState();
    const notice = {
      message: t('timeline.draftFound'),
      action: { label: t('timeline.continueDraft'), onPress: () => openDraft(draftKey) },
    };
    show(notice);
    // The editor can save or delete the draft, after which the notice would be stale.
    const unsubscribe = navigationContainer?.addListener('state', () => {
      if (!isEditorOpen()) return;
      dismiss(notice);
      unsubscribe?.();
    });
  });

  useEffect(() => {
    async function checkDrafts() {
      await recoverDrafts(services);
      const [latestKey] = (await readDrafts(services)).keys();
      if (latestKey) offerDraft(latestKey);
    }
    checkDrafts().catch((error: unknown) =>
      services.events.emit('problem', { title: 'timeline.draftFailed', error }),
    );
  }, [services]);
}
