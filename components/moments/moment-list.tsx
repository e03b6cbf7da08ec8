import { KIND_ICONS } from '@/components/ui/kind-icons';
import AddButton from '@/components/ui/list/add-button';
import EmptyState from '@/components/ui/list/empty-state';
import ImportLink from '@/components/ui/list/import-link';
import PageList from '@/components/ui/list/page-list';
import ShortPageList, { MAX_SHORT_LIST_LENGTH } from '@/components/ui/list/short-page-list';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import SearchButton from '@/components/ui/screen/search-button';
import TabHeader from '@/components/ui/screen/tab-header';
import { countPastMoments, orderMoments, type MomentSummary } from '@/domain/moments/list-order';
import { useTick } from '@/hooks/moments/use-tick';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useDefaultDetail } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { momentListStore } from '@/stores/moment-list-store';

import MomentRow from './moment-row';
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
            <MomentRows moments={moments} />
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

/** A restarted timer or a moved Moment gets a new key, so the list scrolls to its new position. */
function getRowKey({ id, startedAt }: MomentSummary): string {
  return `${id} ${startedAt}`;
}

function MomentRows({ moments }: { readonly moments: readonly MomentSummary[] }) {
  const pastCount = useTick((now) => countPastMoments(moments, now));
  const orderedMoments = orderMoments(moments, pastCount);
  const upcomingCount = moments.length - pastCount;
  useDefaultDetail(orderedMoments[0]?.id);
  const listProps = {
    items: orderedMoments,
    getKey: getRowKey,
    renderItem: ({ item, index }: { item: MomentSummary; index: number }) => (
      <MomentRow moment={item} isPast={index >= upcomingCount} />
    ),
  };
  const isShort = moments.length <= MAX_SHORT_LIST_LENGTH;
  return isShort ? <ShortPageList {...listProps} /> : <PageList {...listProps} />;
}
