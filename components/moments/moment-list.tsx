import { KIND_ICONS } from '@/components/ui/kind-icons';
import AddButton from '@/components/ui/list/add-button';
import EmptyState from '@/components/ui/list/empty-state';
import ImportLink from '@/components/ui/list/import-link';
import SwipeArea from '@/components/ui/list/swipe-area';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import SearchButton from '@/components/ui/screen/search-button';
import TabHeader from '@/components/ui/screen/tab-header';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { momentListStore } from '@/stores/moment-list-store';

import MomentRows from './moment-rows';
import QuickTimers from './quick-timers';

export default function MomentList() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const momentList = useAppStore(momentListStore, (state) => state);
  return (
    <Screen>
      <TabHeader title={t('screens.moments')}>
        <SearchButton />
      </TabHeader>
      <QuickTimers />
      <Loaded from={momentList}>
        {(moments) =>
          moments.length > 0 ? (
            <SwipeArea>
              <MomentRows moments={moments} />
            </SwipeArea>
          ) : (
            <EmptyState
              icon={KIND_ICONS.moment}
              title={t('moments.emptyTitle')}
              message={t('moments.emptyMessage')}
            >
              <ImportLink />
            </EmptyState>
          )
        }
      </Loaded>
      <AddButton label={t('moments.add')} onPress={() => navigator.navigate('NewMoment')} />
    </Screen>
  );
}
