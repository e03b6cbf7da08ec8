import { canOfferMemory, hasMemory, type DayArrival } from '@/domain/days/arrival';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useAction } from '@/hooks/use-action';
import { useAppStore } from '@/hooks/use-services';
import { arrivalFlagsStore, getArrivalFlag } from '@/stores/arrival-flags-store';
import { recentEntryLinksStore } from '@/stores/today-queries';

/** Those of `arrivals` whose memory is still offered. Undefined while loading. */
export function useOpenOffers(arrivals: readonly DayArrival[]): DayArrival[] | undefined {
  const links = useAppStore(recentEntryLinksStore, (result) => result);
  const flags = useAppStore(arrivalFlagsStore, (state) => state.flags);
  if (links.status === 'loading' || flags === null) return undefined;
  if (links.status === 'failed') return [];
  return arrivals.filter(
    (arrival) =>
      canOfferMemory(arrival) &&
      !hasMemory(arrival, links.data) &&
      !flags.includes(getArrivalFlag(arrival, 'dismissed')),
  );
}

export function useOfferActions(arrival: DayArrival) {
  const navigator = useNavigator();
  const runAction = useAction();
  const addFlag = useAppStore(arrivalFlagsStore, (state) => state.addFlag);
  return {
    addMemory: () => navigator.navigate('NewEntry', { date: arrival.date, dayId: arrival.day.id }),
    dismissOffer: () => runAction(() => addFlag(getArrivalFlag(arrival, 'dismissed')), 'tap'),
  };
}
